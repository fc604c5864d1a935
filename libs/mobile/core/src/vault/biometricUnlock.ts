import { enrollBiometrics, type Device, type DeviceSettings } from '../device';
import type { SecretKey } from '../keys';
import type { PlatformServices, ProtectedKeyResult } from '../platform';

interface DeviceContext {
  services: PlatformServices;
  device: Device;
}

export type BiometricFailure = Exclude<ProtectedKeyResult['outcome'], 'succeeded'>;

export type BiometricUnlockResult =
  { outcome: 'succeeded'; vaultKey: SecretKey } | { outcome: BiometricFailure };

export function isKeyEnrolled(settings: DeviceSettings, vaultKeyId: string): boolean {
  return settings.biometricEnabled && settings.biometricVaultKeyId === vaultKeyId;
}

/** Shows no prompt unless the key with `vaultKeyId` is the enrolled one. */
export async function unlockWithBiometrics(
  { services, device }: DeviceContext,
  vaultKeyId: string,
  promptTitle: string,
): Promise<BiometricUnlockResult> {
  if (!isKeyEnrolled(device.settings.get(), vaultKeyId)) return { outcome: 'unavailable' };
  const result = await services.biometrics.readProtectedKey(promptTitle);
  if (result.outcome === 'succeeded') {
    return { outcome: 'succeeded', vaultKey: { id: vaultKeyId, bytes: result.key } };
  }
  if (result.outcome === 'invalidated') {
    try {
      device.settings.update({ biometricVaultKeyId: null });
    } catch {
      // On a full disk the next attempt reports the invalidation again.
    }
  }
  return result;
}

/**
 * Enrols `vaultKey` if biometrics are on but no longer release it. A replaced key stays enrolled
 * while it is in `keyIdsInUse`, because it may be the only way to recover what it encrypted.
 */
export async function renewBiometricEnrollment(
  { services, device }: DeviceContext,
  vaultKey: SecretKey,
  keyIdsInUse: readonly string[],
): Promise<void> {
  const { biometricEnabled, biometricVaultKeyId } = device.settings.get();
  if (!biometricEnabled || biometricVaultKeyId === vaultKey.id) return;
  if (biometricVaultKeyId && keyIdsInUse.includes(biometricVaultKeyId)) return;
  if (await services.biometrics.getSensor()) await enrollBiometrics(services, device, vaultKey);
}
