import { randomUUID } from 'node:crypto';
import type { KeyBundle } from '../../src/schemas/keys';
import type { PushEnvelope } from '../../src/schemas/sync';

export const START_TIME = '2027-03-01T12:00:00.000Z';
export const EARLIER = '2027-03-01T10:00:00.000Z';
export const LATER = '2027-03-01T11:00:00.000Z';

export const KEY_BUNDLE: KeyBundle = {
  syncKeyId: 'sync-key-1',
  vaultKeyId: 'vault-key-1',
  revision: 1,
  kdf: { salt: 'c2FsdA==', memoryKib: 65_536, passes: 5, parallelism: 1 },
  wrappedSyncKey: 'c3luYw==',
  wrappedVaultKey: 'dmF1bHQ=',
  mac: 'bWFj',
};

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createCiphertext(byteCount: number): string {
  return Buffer.alloc(byteCount, 7).toString('base64');
}

export function createEnvelope(overrides: Partial<PushEnvelope> = {}): PushEnvelope {
  return {
    id: randomUUID(),
    type: 'note',
    createdAt: '2027-03-01T09:00:00.000Z',
    updatedAt: '2027-03-01T09:00:00.000Z',
    deletedAt: null,
    versionId: randomUUID(),
    baseVersionId: null,
    ciphertext: btoa(randomUUID()),
    ...overrides,
  };
}

/** A new version of `base`. */
export function createEdit(
  base: PushEnvelope,
  overrides: Partial<PushEnvelope> = {},
): PushEnvelope {
  return {
    ...base,
    updatedAt: EARLIER,
    versionId: randomUUID(),
    baseVersionId: base.versionId,
    ciphertext: btoa(randomUUID()),
    ...overrides,
  };
}
