import { createPinHash, verifyPin } from '../keys';
import type { CryptoService } from '../platform';
import type { Device } from './Device';

/** Resolves to false for a wrong `pin`, and for any `pin` while the throttle's wait runs. */
export async function attemptPin(
  crypto: CryptoService,
  device: Device,
  pin: string,
): Promise<boolean> {
  const { pinHash } = device.settings.get();
  if (!pinHash) throw new Error('device has no pinHash');
  return (await device.pinThrottle.attempt(() => verifyPin(crypto, pinHash, pin))) !== null;
}

/** The caller must have verified the current PIN or the app password. */
export async function replacePin(
  crypto: CryptoService,
  device: Device,
  pin: string,
): Promise<void> {
  device.settings.update({ pinHash: await createPinHash(crypto, pin) });
  device.pinThrottle.reset();
}
