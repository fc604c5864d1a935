import type { VaultDocument } from '@daykeep/domain/vault';
import { useRuntime } from '@daykeep/state/app';
import { lockDocument, unlockDocument } from '@daykeep/state/vault';
import { Icon, SwitchRow, useSnackbar } from '@daykeep/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useVaultKeyRequest } from '../../unlock/useVaultKeyRequest';
import { getFileErrorMessage } from '../fileErrorMessages';

export function DocumentLockRow({ document }: { document: VaultDocument }): ReactNode {
  const runtime = useRuntime();
  const showSnackbar = useSnackbar();
  const { requestVaultKey, unlockSheet } = useVaultKeyRequest(`document/${document.id}`);
  const [isChanging, setChanging] = useState(false);

  async function changeLock(shouldLock: boolean): Promise<void> {
    setChanging(true);
    try {
      const vaultKey = await requestVaultKey();
      if (vaultKey && shouldLock) await lockDocument(runtime, document.id, vaultKey);
      if (vaultKey && !shouldLock) unlockDocument(runtime, document.id, vaultKey);
    } catch (error) {
      showSnackbar({ message: getFileErrorMessage(error), icon: CircleAlert });
    }
    setChanging(false);
  }

  return (
    <>
      <SwitchRow
        title="Locked"
        subtitle={isChanging ? 'Locking…' : undefined}
        leading={<Icon icon={Lock} color="secure" />}
        value={document.locked}
        isDisabled={isChanging}
        onChange={changeLock}
      />
      {unlockSheet}
    </>
  );
}
