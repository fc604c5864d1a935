import { useAppSelector, useRuntime } from '@daykeep/state/app';
import { syncRequested } from '@daykeep/state/sync';
import type { UploadFailure } from '@daykeep/state/vault';
import { Banner } from '@daykeep/ui';
import type { ReactNode } from 'react';

const MESSAGES_BY_FAILURE: Record<UploadFailure, string> = {
  storageFull: 'Your account is full, so some files are only on this phone.',
  failed: 'Some files haven’t uploaded. They’re safe on this phone, and Daykeep keeps trying.',
};

export function UploadFailureBanner(): ReactNode {
  const { store } = useRuntime();
  const failure = useAppSelector((state) => state.uploads.failure);
  if (!failure) return null;
  return (
    <Banner
      tone="warning"
      message={MESSAGES_BY_FAILURE[failure]}
      action={{ label: 'Try now', onPress: () => store.dispatch(syncRequested()) }}
    />
  );
}
