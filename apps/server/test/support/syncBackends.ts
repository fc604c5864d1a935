import { createInMemorySyncServer } from '../../dev/inMemorySyncServer';
import { createInMemorySyncStorage } from '../../dev/inMemorySyncStorage';
import type { Database } from '../../src/database/connection';
import { resetSyncEpoch } from '../../src/database/syncEpoch';
import { runMaintenance } from '../../src/services/maintenance';
import type { SyncLimits } from '../../src/sync/limits';
import { createAccount, type Device } from './device';
import { createTestClock, startTestServer, type TestServer } from './testServer';

export interface SyncBackend {
  server: TestServer;
  device: Device;
  purge(): Promise<void>;
  changeEpoch(): Promise<unknown>;
}

type StartBackend = (database: Database, syncLimits?: Partial<SyncLimits>) => Promise<SyncBackend>;

const startPostgresBackend: StartBackend = async (database, syncLimits) => {
  const server = await startTestServer(database, { syncLimits });
  return {
    server,
    device: await createAccount(server),
    purge: () => runMaintenance(server.dependencies),
    changeEpoch: () => resetSyncEpoch(database),
  };
};

const startInMemoryBackend: StartBackend = async (database, syncLimits) => {
  const clock = createTestClock();
  const syncServer = createInMemorySyncServer({ clock, hasBlob: () => false, ...syncLimits });
  const server = await startTestServer(database, {
    clock,
    syncStorage: createInMemorySyncStorage(syncServer),
  });
  return {
    server,
    device: await createAccount(server),
    purge: async () => syncServer.purge(),
    changeEpoch: async () => syncServer.changeEpoch(),
  };
};

/** The storages that the sync contract runs against. */
export const SYNC_BACKENDS: [string, StartBackend][] = [
  ['PostgreSQL', startPostgresBackend],
  ['in-memory', startInMemoryBackend],
];
