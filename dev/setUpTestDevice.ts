import {
  completeSetup,
  createSignInApi,
  openLocalDatabase,
  type LocalDatabase,
  type SignIn,
} from '@daykeep/core/database';
import { openDevice, type Device } from '@daykeep/core/device';
import type { PlatformServices } from '@daykeep/core/platform';
import { toLocalDate } from '@daykeep/domain/dates';
import { TEST_KEY_BUNDLE, TEST_KEYS, TEST_PIN } from './testLogins';

export interface TestDevice {
  device: Device;
  database: LocalDatabase;
}

/** Completes setup with the test logins: offline only, or on the account of `signIn`. */
export async function setUpTestDevice(
  services: PlatformServices,
  signIn: SignIn | null = null,
): Promise<TestDevice> {
  const api = signIn && createSignInApi(services, signIn);
  const accountBundle = await api?.getKeyBundle();
  if (!accountBundle) await api?.putKeyBundle(TEST_KEY_BUNDLE);
  await completeSetup(services, await openDevice(services), {
    pin: TEST_PIN,
    timeoutMin: 5,
    bundle: accountBundle ?? TEST_KEY_BUNDLE,
    syncKey: TEST_KEYS.syncKey,
    signIn,
    areKeysNew: !accountBundle,
  });
  return reopenTestDevice(services);
}

/** Opens the stored data as a restart does, and loads every record. */
export async function reopenTestDevice(services: PlatformServices): Promise<TestDevice> {
  const device = await openDevice(services);
  const { activeInstanceId } = device.settings.get();
  if (!activeInstanceId) throw new Error('device has no active database');
  const database = await openLocalDatabase(services, device, activeInstanceId);
  await database.store.loadInitialRecords(toLocalDate(services.clock.now()));
  await database.store.loadRemainingRecords();
  return { device, database };
}
