import type { JoinContext } from '@daykeep/core/account';
import { completeSetup } from '@daykeep/core/database';
import { openDevice } from '@daykeep/core/device';
import { signKeyBundle, type OwnerKeys } from '@daykeep/core/keys';
import type { RecordOf, RecordType } from '@daykeep/domain/records';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { nodeCryptoService } from '../../dev/fakes/nodeCryptoService';
import { reopenTestDevice, setUpTestDevice } from '../../dev/setUpTestDevice';
import { TEST_KEY_BUNDLE, TEST_PIN } from '../../dev/testLogins';
import { SIGN_IN, type FakeAccountServer } from './FakeAccountServer';

export interface Phone extends JoinContext {
  services: FakeServices;
}

export const OTHER_KEYS: OwnerKeys = {
  syncKey: { id: '33333333-3333-4333-8333-333333333333', bytes: new Uint8Array(32).fill(3) },
  vaultKey: { id: '44444444-4444-4444-8444-444444444444', bytes: new Uint8Array(32).fill(4) },
};

/** Names `OTHER_KEYS` and is authentic, but no password opens it. */
export const OTHER_KEY_BUNDLE = signKeyBundle(nodeCryptoService, OTHER_KEYS.syncKey, {
  ...TEST_KEY_BUNDLE,
  syncKeyId: OTHER_KEYS.syncKey.id,
  vaultKeyId: OTHER_KEYS.vaultKey.id,
  revision: 3,
});

/** Signed in, with the test logins' keys. */
export async function createAccountPhone({ httpClient }: FakeAccountServer): Promise<Phone> {
  const services = createFakeServices({ httpClient });
  return { services, ...(await setUpTestDevice(services, SIGN_IN)) };
}

/** Offline only, with `OTHER_KEYS`. */
export async function createOfflinePhone({ httpClient }: FakeAccountServer): Promise<Phone> {
  const services = createFakeServices({ httpClient });
  await completeSetup(services, await openDevice(services), {
    pin: TEST_PIN,
    timeoutMin: 5,
    bundle: OTHER_KEY_BUNDLE,
    syncKey: OTHER_KEYS.syncKey,
    signIn: null,
    areKeysNew: true,
  });
  return restartPhone({ services });
}

export async function restartPhone({ services }: Pick<Phone, 'services'>): Promise<Phone> {
  return { services, ...(await reopenTestDevice(services)) };
}

export function listRecords<Type extends RecordType>(
  { database }: Phone,
  type: Type,
): RecordOf<Type>[] {
  return database.store
    .listLoadedEntries()
    .filter((entry) => entry.type === type && !entry.record.deletedAt)
    .map(({ record }) => record as RecordOf<Type>);
}
