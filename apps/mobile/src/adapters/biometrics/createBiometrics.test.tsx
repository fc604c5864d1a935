import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { nodeCryptoService } from '../../../../../dev/fakes/nodeCryptoService';
import { secureStore } from '../storage/secureStore';
import { createBiometrics } from './createBiometrics';

const mockItems = new Map<string, string>();
const mockLibrary = {
  isSensorAvailable: jest.fn(),
  simplePrompt: jest.fn(),
  createKeys: jest.fn(),
  deleteKeys: jest.fn(),
  biometricKeysExist: jest.fn(),
  createSignature: jest.fn(),
};

jest.mock('react-native-biometrics', () => ({
  __esModule: true,
  default: function () {
    return mockLibrary;
  },
  BiometryTypes: { FaceID: 'FaceID' },
}));
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: 'BiometryCurrentSet' },
  ACCESSIBLE: { WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly' },
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED' },
  STORAGE_TYPE: {},
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockItems.set(service, password),
  ),
  getGenericPassword: jest.fn(
    async ({ service }) => mockItems.has(service) && { password: mockItems.get(service) },
  ),
  resetGenericPassword: async ({ service }) => mockItems.delete(service),
  getAllGenericPasswordServices: async () => [...mockItems.keys()],
}));

const key = new Uint8Array(32).fill(7);
const biometrics = createBiometrics(nodeCryptoService, secureStore);

function cancelPrompts() {
  mockLibrary.simplePrompt.mockResolvedValue({ success: false });
  mockLibrary.createSignature.mockResolvedValue({ success: false });
}

beforeEach(() => {
  mockItems.clear();
  mockLibrary.simplePrompt.mockResolvedValue({ success: true });
  mockLibrary.biometricKeysExist.mockResolvedValue({ keysExist: true });
  mockLibrary.createSignature.mockResolvedValue({ success: true, signature: 'c2lnbmF0dXJl' });
});

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'face'],
  [{ available: true, biometryType: 'Biometrics' }, 'fingerprint'],
  [{ available: false }, null],
])('getSensor maps %j to %s', async (availability, expectedSensor) => {
  mockLibrary.isSensorAvailable.mockResolvedValue(availability);

  expect(await biometrics.getSensor()).toBe(expectedSensor);
});

test('a lockout makes confirmPresence unavailable', async () => {
  mockLibrary.simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.confirmPresence('Unlock')).toBe('unavailable');
});

test('readProtectedKey returns the stored key', async () => {
  await biometrics.storeProtectedKey(key, 'Turn on');

  const result = await biometrics.readProtectedKey('Unlock');

  expect([...result.key]).toEqual([...key]);
});

test('a cancelled prompt stores nothing', async () => {
  cancelPrompts();

  expect(await biometrics.storeProtectedKey(key, 'Turn on')).toBe('cancelled');
  expect(mockItems.size).toBe(0);
});

test('a removed key reads as invalidated', async () => {
  await biometrics.storeProtectedKey(key, 'Turn on');

  await biometrics.removeProtectedKey();

  expect(await biometrics.readProtectedKey('Unlock')).toEqual({ outcome: 'invalidated' });
});

test('clearing the secure store removes the protected key', async () => {
  await biometrics.storeProtectedKey(key, 'Turn on');

  await secureStore.clear();

  expect(mockItems.size).toBe(0);
});

if (Platform.OS === 'ios') {
  test('the keychain item requires the current biometrics on this device', async () => {
    await biometrics.storeProtectedKey(key, 'Turn on');

    expect(jest.mocked(Keychain.setGenericPassword).mock.lastCall[2]).toMatchObject({
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    });
  });

  test.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_BIOMETRIC_LOCKOUT', 'unavailable'],
  ])('the keychain error %s reads as %s', async (code, expectedOutcome) => {
    jest.mocked(Keychain.getGenericPassword).mockRejectedValueOnce({ code });

    expect(await biometrics.readProtectedKey('Unlock')).toEqual({ outcome: expectedOutcome });
  });
} else {
  test('another signature does not release the key', async () => {
    await biometrics.storeProtectedKey(key, 'Turn on');
    mockLibrary.createSignature.mockResolvedValue({ success: true, signature: 'b3RoZXI=' });

    expect(await biometrics.readProtectedKey('Unlock')).toEqual({ outcome: 'unavailable' });
  });

  test('a cancelled signature reads as cancelled', async () => {
    await biometrics.storeProtectedKey(key, 'Turn on');
    cancelPrompts();

    expect(await biometrics.readProtectedKey('Unlock')).toEqual({ outcome: 'cancelled' });
  });

  test('an enrolment change reads as invalidated', async () => {
    await biometrics.storeProtectedKey(key, 'Turn on');
    mockLibrary.createSignature.mockRejectedValue(
      new Error('Error generating signature: Key permanently invalidated'),
    );

    expect(await biometrics.readProtectedKey('Unlock')).toEqual({ outcome: 'invalidated' });
  });
}
