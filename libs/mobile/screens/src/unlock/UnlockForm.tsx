import { useRuntime } from '@daykeep/state/app';
import { useStoredValue } from '@daykeep/state/device';
import { Banner, Stack } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { AppPasswordForm } from '../common/AppPasswordForm';
import { BiometricButton } from './BiometricButton';
import type { VaultUnlock } from './useVaultUnlock';

interface UnlockFormProps {
  unlock: VaultUnlock;
  submitLabel: string;
}

export function UnlockForm({ unlock, submitLabel }: UnlockFormProps): ReactNode {
  const { bundle } = useStoredValue(useRuntime().database.keys);
  return (
    <Stack gap="md">
      {unlock.biometricFailure === 'invalidated' && (
        <Banner message="The fingerprints or faces on this phone have changed. Enter your app password to use them again." />
      )}
      <AppPasswordForm
        bundle={bundle}
        submitLabel={submitLabel}
        onVerified={({ vaultKey }) => unlock.acceptKey(vaultKey)}
      />
      <BiometricButton vaultKeyId={bundle.vaultKeyId} onPress={unlock.tryBiometrics} />
    </Stack>
  );
}
