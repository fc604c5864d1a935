import { enrollBiometrics, openDevice } from '@daykeep/core/device';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { TEST_KEY_BUNDLE, TEST_KEYS, TEST_PIN } from '../../../../../dev/testLogins';
import { finishSetup } from './finishSetup';

const CHOICES = {
  pin: TEST_PIN,
  timeoutMin: 5,
  bundle: TEST_KEY_BUNDLE,
  keys: TEST_KEYS,
  signIn: null,
  areKeysNew: true,
} as const;

test('a cancelled biometric prompt leaves the device not set up', async () => {
  const services = createFakeServices();
  const device = await openDevice(services);
  services.biometrics.outcome = 'cancelled';

  const result = await finishSetup(services, device, { ...CHOICES, biometricEnabled: true });

  expect(result).toBe('biometricsFailed');
  expect(device.settings.get().activeInstanceId).toBeNull();
});

test('the biometric enrollment of an interrupted setup is discarded', async () => {
  const services = createFakeServices();
  const device = await openDevice(services);
  await enrollBiometrics(services, device, TEST_KEYS.vaultKey);

  await finishSetup(services, device, { ...CHOICES, biometricEnabled: false });

  expect(device.settings.get().biometricEnabled).toBe(false);
});
