import { completeSetup, type SetupChoices } from '@daykeep/core/database';
import { enrollBiometrics, type Device } from '@daykeep/core/device';
import type { OwnerKeys } from '@daykeep/core/keys';
import type { PlatformServices } from '@daykeep/core/platform';

export interface FinishSetupOptions extends Omit<SetupChoices, 'syncKey'> {
  keys: OwnerKeys;
  biometricEnabled: boolean;
}

/** After `biometricsFailed` the device is still not set up, and the call can be repeated. */
export async function finishSetup(
  services: PlatformServices,
  device: Device,
  { keys, biometricEnabled, ...choices }: FinishSetupOptions,
): Promise<'completed' | 'biometricsFailed'> {
  // An earlier attempt may have enrolled another key before it was interrupted.
  device.settings.update({ biometricEnabled: false, biometricVaultKeyId: null });
  await services.biometrics.removeProtectedKey();
  if (biometricEnabled) {
    const outcome = await enrollBiometrics(services, device, keys.vaultKey);
    if (outcome !== 'succeeded') return 'biometricsFailed';
  }
  await completeSetup(services, device, { ...choices, syncKey: keys.syncKey });
  return 'completed';
}
