import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { TEST_KEYS } from '../../../../../dev/testLogins';
import { enrollBiometrics, openDevice } from '../device';
import { createSecretKey } from '../keys';
import { renewBiometricEnrollment, unlockWithBiometrics } from './biometricUnlock';

const { vaultKey } = TEST_KEYS;

async function setUpEnrolledDevice() {
  const services = createFakeServices();
  const device = await openDevice(services);
  await enrollBiometrics(services, device, vaultKey);
  return { services, device };
}

test('biometrics release the enrolled key', async () => {
  const context = await setUpEnrolledDevice();

  expect(await unlockWithBiometrics(context, vaultKey.id, 'Unlock')).toEqual({
    outcome: 'succeeded',
    vaultKey,
  });
});

test('biometrics that were turned off release nothing', async () => {
  const context = await setUpEnrolledDevice();
  context.device.settings.update({ biometricEnabled: false });

  expect(await unlockWithBiometrics(context, vaultKey.id, 'Unlock')).toEqual({
    outcome: 'unavailable',
  });
});

test('a replaced key is never released as the current one', async () => {
  const context = await setUpEnrolledDevice();

  expect(await unlockWithBiometrics(context, 'new-key-id', 'Unlock')).toEqual({
    outcome: 'unavailable',
  });
});

test('invalidated biometrics work again after a renewal', async () => {
  const context = await setUpEnrolledDevice();
  context.services.biometrics.changeEnrollment();
  expect((await unlockWithBiometrics(context, vaultKey.id, 'Unlock')).outcome).toBe('invalidated');

  await renewBiometricEnrollment(context, vaultKey, []);

  expect((await unlockWithBiometrics(context, vaultKey.id, 'Unlock')).outcome).toBe('succeeded');
});

test('a renewal does not turn biometrics on', async () => {
  const services = createFakeServices();

  await renewBiometricEnrollment({ services, device: await openDevice(services) }, vaultKey, []);

  expect(services.biometrics.promptTitles).toEqual([]);
});

test('a replaced key stays enrolled while records need it', async () => {
  const context = await setUpEnrolledDevice();

  await renewBiometricEnrollment(context, createSecretKey(context.services.crypto), [vaultKey.id]);

  expect(context.device.settings.get().biometricVaultKeyId).toBe(vaultKey.id);
});
