import type { Device, TimeoutMin } from '../device';
import { createPinHash, type KeyBundle, type SecretKey } from '../keys';
import type { PlatformServices } from '../platform';
import { createLocalDatabase, type LocalDatabase } from './LocalDatabase';
import { storeSignIn, type SignIn } from './signIn';

export interface SetupChoices {
  pin: string;
  timeoutMin: TimeoutMin;
  /** With a sign-in, the server must already hold this bundle. */
  bundle: KeyBundle;
  syncKey: SecretKey;
  signIn: SignIn | null;
  /** False when the keys came from the account, whose profile arrives by sync. */
  areKeysNew: boolean;
  /** An inactive database with `bundle`, filled from a backup, to activate in place of a new one. */
  restoredDatabase?: LocalDatabase;
}

/** Creates the first database. The last write activates it, so an interruption leaves no trace. */
export async function completeSetup(
  services: PlatformServices,
  device: Device,
  { pin, timeoutMin, bundle, syncKey, signIn, areKeysNew, restoredDatabase }: SetupChoices,
): Promise<void> {
  const pinHash = await createPinHash(services.crypto, pin);
  const database =
    restoredDatabase ?? (await createLocalDatabase(services, device, bundle, syncKey));
  if (signIn) await storeSignIn(database, signIn);
  if (areKeysNew) {
    database.records.create('profile', { currency: services.locale.getSettings().currencyCode });
  }
  device.settings.update({ pinHash, timeoutMin, activeInstanceId: database.instanceId });
}
