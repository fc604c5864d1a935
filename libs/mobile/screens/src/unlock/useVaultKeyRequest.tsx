import type { SecretKey } from '@daykeep/core/keys';
import type { VaultScope } from '@daykeep/core/vault';
import { Sheet, Text } from '@daykeep/ui';
import { useRef, useState, type ReactNode } from 'react';
import { UnlockForm } from './UnlockForm';
import { useVaultKey } from './useVaultKey';
import { useVaultUnlock } from './useVaultUnlock';

interface VaultKeyRequest {
  /** Resolves to null when the user gives up. */
  requestVaultKey(): Promise<SecretKey | null>;
  /** Render it in the screen. */
  unlockSheet: ReactNode;
}

/** For a screen that is open to view but needs the vault key to lock something. */
export function useVaultKeyRequest(scope: VaultScope): VaultKeyRequest {
  const vaultKey = useVaultKey(scope);
  const resolveRequest = useRef<((vaultKey: SecretKey | null) => void) | null>(null);
  const [isSheetVisible, setSheetVisible] = useState(false);
  const unlock = useVaultUnlock(scope, settleRequest);

  function settleRequest(result: SecretKey | null): void {
    resolveRequest.current?.(result);
    resolveRequest.current = null;
    setSheetVisible(false);
  }

  async function requestVaultKey(): Promise<SecretKey | null> {
    if (vaultKey) return vaultKey;
    const request = new Promise<SecretKey | null>((resolve) => (resolveRequest.current = resolve));
    await unlock.tryBiometrics();
    setSheetVisible(resolveRequest.current !== null);
    return request;
  }

  const unlockSheet = (
    <Sheet
      title="Lock this document"
      isVisible={isSheetVisible}
      onClose={() => settleRequest(null)}
    >
      <Text variant="small" color="textMuted">
        Your app password protects locked documents. Enter it to continue.
      </Text>
      <UnlockForm unlock={unlock} submitLabel="Lock document" />
    </Sheet>
  );
  return { requestVaultKey, unlockSheet };
}
