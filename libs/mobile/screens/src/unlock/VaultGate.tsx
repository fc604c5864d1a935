import type { SecretKey } from '@daykeep/core/keys';
import type { VaultScope } from '@daykeep/core/vault';
import type { ScreenHeader } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { UnlockScreen } from './UnlockScreen';
import { useVaultKey } from './useVaultKey';

interface VaultGateProps {
  scope: VaultScope;
  /** The locked screen's header. By default it has a back button. */
  header?: ScreenHeader;
  /** Renders a whole `Screen`. It unmounts on lock, so keep drafts in the gate's parent. */
  children: (vaultKey: SecretKey) => ReactNode;
}

/** Asks for biometrics or the app password, and renders nothing of `children` before that. */
export function VaultGate({ scope, header, children }: VaultGateProps): ReactNode {
  const vaultKey = useVaultKey(scope);
  return vaultKey ? children(vaultKey) : <UnlockScreen scope={scope} header={header} />;
}
