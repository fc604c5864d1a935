import type { KeyBundle, OwnerKeys } from '@daykeep/core/keys';

export const TEST_PIN = '1234';
export const TEST_APP_PASSWORD = 'correct horse battery staple';

export const TEST_KEYS: OwnerKeys = {
  syncKey: { id: '11111111-1111-4111-8111-111111111111', bytes: new Uint8Array(32).fill(1) },
  vaultKey: { id: '22222222-2222-4222-8222-222222222222', bytes: new Uint8Array(32).fill(2) },
};

/** `TEST_KEYS` wrapped under `TEST_APP_PASSWORD`, which spares each test the key derivation. */
export const TEST_KEY_BUNDLE: KeyBundle = {
  syncKeyId: '11111111-1111-4111-8111-111111111111',
  vaultKeyId: '22222222-2222-4222-8222-222222222222',
  revision: 1,
  kdf: { salt: 'c4Qx1xHqmjdcTOUCo7OZkQ==', memoryKib: 65536, passes: 5, parallelism: 1 },
  wrappedSyncKey:
    'PDmXL8ODttIFKIGobDuyMxvNqoSQZU2WknvhfhbFBn9y3tSdDU3HNYwcduEyrBcT04Ji9m/v4Ana12A9',
  wrappedVaultKey:
    'lSLUgbNc57PFhqfD2PqqeKO4xnr+EKxranOdi0IrXVU7ejgC5Ib0OX368Zq8UVv3aKfSbL5Akm1+Y1co',
  mac: 'AJj4+QmpWPPZaMr9PO9yL9KMzFCEdS0vpkN3ueToyqY=',
};
