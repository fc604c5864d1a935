import { createLocalDatabase, type LocalDatabase } from '@daykeep/core/database';
import { openDevice } from '@daykeep/core/device';
import { runSyncCycle, type SyncCycleResult, type SyncTransport } from '@daykeep/core/sync';
import type { RecordOf, RecordType } from '@daykeep/domain/records';
import type { InMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { reopenTestDevice } from '../../dev/setUpTestDevice';
import { TEST_KEY_BUNDLE, TEST_KEYS } from '../../dev/testLogins';

export const OWNER_ID = 'owner';

export function createTransport(server: InMemorySyncServer): SyncTransport {
  return {
    pushRecords: async (envelopes) => server.push(OWNER_ID, envelopes),
    pullRecords: async (since) => server.pull(OWNER_ID, since),
  };
}

/** The app's own storage and sync code on fake services, with a replaceable transport. */
export class SimulatedPhone {
  private constructor(
    readonly services: FakeServices,
    public database: LocalDatabase,
    public transport: SyncTransport,
  ) {}

  static async create(
    server: InMemorySyncServer,
    overrides: Partial<FakeServices> = {},
  ): Promise<SimulatedPhone> {
    const services = createFakeServices(overrides);
    const device = await openDevice(services);
    const database = await createLocalDatabase(
      services,
      device,
      TEST_KEY_BUNDLE,
      TEST_KEYS.syncKey,
    );
    device.settings.update({ activeInstanceId: database.instanceId });
    return new SimulatedPhone(services, database, createTransport(server));
  }

  get records(): LocalDatabase['records'] {
    return this.database.records;
  }

  synchronize(transport: Partial<SyncTransport> = {}): Promise<SyncCycleResult> {
    return runSyncCycle({ ...this.database, transport: { ...this.transport, ...transport } });
  }

  async restart(): Promise<void> {
    this.database = (await reopenTestDevice(this.services)).database;
  }

  listRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return this.database.store
      .listLoadedEntries()
      .filter((entry) => entry.type === type && !entry.record.deletedAt)
      .map(({ record }) => record as RecordOf<Type>);
  }
}
