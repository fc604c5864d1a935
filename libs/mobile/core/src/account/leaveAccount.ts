import { getApiErrorCode } from '@daykeep/api-client';
import { removeTokens, type LocalDatabase } from '../database';
import type { PlatformServices } from '../platform';

/** Succeeds too when the account is already deleted, as after a lost reply. */
export async function deleteAccount({ api }: LocalDatabase, code: string): Promise<void> {
  try {
    await api.deleteAccount(code);
  } catch (error) {
    if (getApiErrorCode(error) !== 'account_deleted') throw error;
  }
}

/** Keeps the records of a deleted account as an offline-only copy, which `joinAccount` accepts. */
export async function detachAccount(
  services: PlatformServices,
  database: LocalDatabase,
): Promise<void> {
  database.syncSettings.update({ account: null, syncEnabled: true, lastSyncAt: null });
  await removeTokens(services, database.instanceId);
}
