import type { SecretKey } from '@daykeep/core/keys';
import type { VaultDocument } from '@daykeep/domain/vault';
import { canReadDocument, useIsDocumentLocked } from '@daykeep/state/vault';
import { EmptyState, Screen, ScrollBody } from '@daykeep/ui';
import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import { UnlockScreen } from '../unlock/UnlockScreen';
import { useVaultKey } from '../unlock/useVaultKey';

interface DocumentGateProps {
  document: VaultDocument;
  /** `vaultKey` can be null only for a document that is not locked. */
  children: (vaultKey: SecretKey | null) => ReactNode;
}

/** Renders `children` once the document can be read. */
export function DocumentGate({ document, children }: DocumentGateProps): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const scope = `document/${document.id}` as const;
  const vaultKey = useVaultKey(scope);
  const isLocked = useIsDocumentLocked(document);
  if (isLocked && !vaultKey) return <UnlockScreen scope={scope} />;
  if (canReadDocument(document, vaultKey)) return children(vaultKey);
  return (
    <Screen header={{ back }}>
      <ScrollBody>
        <EmptyState
          icon={FileLock}
          color="warning"
          title="This document can’t be opened"
          message="It was locked before your app password was reset."
          action={{
            label: 'Recover or delete',
            onPress: () => navigation.navigate('VaultRecovery'),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
