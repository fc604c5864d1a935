import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { setUpTestDevice } from '../../../../../dev/setUpTestDevice';
import { TEST_KEY_BUNDLE, TEST_KEYS } from '../../../../../dev/testLogins';
import { enrollBiometrics, eraseDevice, openDevice } from './Device';

describe('openDevice', () => {
  test('reads the settings of the previous launch', async () => {
    const services = createFakeServices();
    (await openDevice(services)).settings.update({ timeoutMin: 15 });

    const device = await openDevice(services);

    expect(device.settings.get().timeoutMin).toBe(15);
  });

  test('clears the keystore items of an earlier installation', async () => {
    const services = createFakeServices();
    await services.secureStore.set('database-a.refreshToken', 'stale');

    await openDevice(services);

    expect([...services.secureStore.items.keys()]).toEqual(['storeKey']);
  });

  test('changes nothing when the keystore has lost the store key', async () => {
    const services = createFakeServices();
    await setUpTestDevice(services);
    const expectedInstances = services.keyValueStore.dumpInstances();
    await services.secureStore.remove('storeKey');

    await expect(openDevice(services)).rejects.toThrow('keystore has no item storeKey');

    expect(services.keyValueStore.dumpInstances()).toEqual(expectedInstances);
  });
});

describe('eraseDevice', () => {
  test('leaves no store, key or file', async () => {
    const services = createFakeServices();
    const { fileSystem } = services;
    const { device } = await setUpTestDevice(services);
    await enrollBiometrics(services, device, TEST_KEYS.vaultKey);
    await fileSystem.createDirectory(fileSystem.dataDirectory);
    await fileSystem.append(`${fileSystem.dataDirectory}/blob`, new Uint8Array(1));

    await eraseDevice(services);

    expect(services.keyValueStore.dumpInstances()).toEqual({});
    expect(services.secureStore.items.size).toBe(0);
    expect(fileSystem.files.size).toBe(0);
    expect(await services.biometrics.readProtectedKey('')).toEqual({ outcome: 'invalidated' });
  });

  test('is completed by the next launch after an interruption', async () => {
    const services = createFakeServices();
    await setUpTestDevice(services);
    services.secureStore.isAvailable = false;
    await expect(eraseDevice(services)).rejects.toThrow();
    services.secureStore.isAvailable = true;

    await openDevice(services);

    expect([...services.secureStore.items.keys()]).toEqual(['storeKey']);
  });
});

test('opening another key bundle does not end the wait on the first', async () => {
  const device = await openDevice(createFakeServices());
  const throttle = device.getAppPasswordThrottle(TEST_KEY_BUNDLE);
  for (let count = 0; count < 5; count++) await throttle.attempt(async () => null);
  const otherBundle = { ...TEST_KEY_BUNDLE, wrappedSyncKey: 'b3RoZXI=' };

  await device.getAppPasswordThrottle(otherBundle).attempt(async () => true);

  expect(device.getAppPasswordThrottle(TEST_KEY_BUNDLE).getRemainingWaitMs()).toBe(30_000);
});
