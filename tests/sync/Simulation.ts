import type { PushEnvelope } from '@daykeep/api-client';
import type { KeyValueStore } from '@daykeep/core/platform';
import { purgeDeletedRecords } from '@daykeep/core/records';
import type { SyncTransport } from '@daykeep/core/sync';
import {
  createInMemorySyncServer,
  type SyncBackup,
} from '../../apps/server/dev/inMemorySyncServer';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeKeyValueStoreProvider } from '../../dev/fakes/FakeKeyValueStoreProvider';
import type { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import { nodeCryptoService } from '../../dev/fakes/nodeCryptoService';
import { SeededRandom } from '../../dev/SeededRandom';
import { makeRandomEdit, type EditLog } from './randomEdits';
import { createTransport, SimulatedPhone } from './SimulatedPhone';

const DAY_MS = 24 * 60 * 60 * 1000;
const STEP_COUNT = 60;
const CLOCK_SKEWS_MS = [DAY_MS, 0, -DAY_MS];

class SimulatedFault extends Error {}

/** Once `remainingWriteCount` writes are used up, every write fails, as if the process had died. */
class CrashingStoreProvider extends FakeKeyValueStoreProvider {
  remainingWriteCount = Infinity;

  override open(instanceId: string, encryptionKey?: string): MemoryKeyValueStore {
    const store = super.open(instanceId, encryptionKey);
    const countWrite = (): void => {
      if (this.remainingWriteCount-- <= 0) throw new SimulatedFault();
    };
    const writeMethods: Pick<KeyValueStore, 'set' | 'remove'> = {
      set(key, value) {
        countWrite();
        store.set(key, value);
      },
      remove(key) {
        countWrite();
        store.remove(key);
      },
    };
    return Object.assign(Object.create(store), writeMethods);
  }
}

/** Drives phones through edits and faults. One seed always gives the same run. */
export class Simulation {
  readonly phones: SimulatedPhone[] = [];
  readonly editLog: EditLog = { writtenWords: new Set(), deletedWords: new Set() };
  readonly acknowledgedEnvelopes: PushEnvelope[] = [];
  conflictCount = 0;
  private readonly random: SeededRandom;
  private readonly serverClock = new FakeClock();
  private readonly server = createInMemorySyncServer({
    clock: this.serverClock,
    pageRecordCount: 4,
  });
  private readonly offlinePhones = new Set<SimulatedPhone>();
  private backup: SyncBackup | null = null;

  constructor(
    private readonly seed: number,
    private readonly options: { phoneCount: number; restoresServer: boolean },
  ) {
    this.random = new SeededRandom(seed);
  }

  async run(): Promise<void> {
    for (let index = 0; index < this.options.phoneCount; index++) await this.addPhone(index);
    for (let index = 0; index < STEP_COUNT; index++) await this.runStep();
    // Three rounds carry every edit, and every conflict copy it causes, to every phone.
    for (const phone of [...this.phones, ...this.phones, ...this.phones]) await phone.synchronize();
  }

  private async addPhone(index: number): Promise<void> {
    const skewMs = CLOCK_SKEWS_MS[(this.seed + index) % CLOCK_SKEWS_MS.length] ?? 0;
    const phone = await SimulatedPhone.create(this.server, {
      clock: new FakeClock(this.serverClock.now() + skewMs),
      keyValueStore: new CrashingStoreProvider(),
      crypto: { ...nodeCryptoService, createUuid: () => this.random.createUuid() },
    });
    phone.transport = this.createRecordingTransport();
    this.phones.push(phone);
  }

  private async runStep(): Promise<void> {
    const phone = this.random.pickItem(this.phones);
    const storeProvider = phone.services.keyValueStore as CrashingStoreProvider;
    this.advanceTime(this.random.getInteger(120_000));
    if (this.random.isTrue(0.15)) storeProvider.remainingWriteCount = this.random.getInteger(8);
    try {
      await this.runRandomAction(phone);
    } catch (error) {
      if (!(error instanceof SimulatedFault)) throw error;
    }
    const hasCrashed = storeProvider.remainingWriteCount < 0;
    storeProvider.remainingWriteCount = Infinity;
    if (hasCrashed) await phone.restart();
  }

  private async runRandomAction(phone: SimulatedPhone): Promise<void> {
    const percentile = this.random.getInteger(100);
    if (percentile < 45) {
      makeRandomEdit(phone, this.random, this.editLog);
    } else if (percentile < 88) {
      if (this.offlinePhones.has(phone)) return;
      await phone.synchronize(this.createFaultyTransport(phone));
    } else if (percentile < 95) {
      if (!this.offlinePhones.delete(phone)) this.offlinePhones.add(phone);
    } else if (this.options.restoresServer) {
      if (this.backup) this.server.restoreBackup(this.backup);
      this.backup = this.backup ? null : this.server.createBackup();
    } else {
      this.advanceTime(31 * DAY_MS);
      this.server.purge();
      const now = phone.services.clock.now();
      await purgeDeletedRecords(phone.database.store, { now, hasAccount: true });
      await phone.database.store.compactIfDue();
    }
  }

  private advanceTime(durationMs: number): void {
    this.serverClock.advance(durationMs);
    this.phones.forEach((phone) => phone.services.clock.advance(durationMs));
  }

  private createRecordingTransport(): SyncTransport {
    const transport = createTransport(this.server);
    return {
      ...transport,
      pushRecords: async (envelopes) => {
        const response = await transport.pushRecords(envelopes);
        const statuses = response.results.map(({ status }) => status);
        this.acknowledgedEnvelopes.push(
          ...envelopes.filter((_, index) => statuses[index] !== 'rejected'),
        );
        this.conflictCount += statuses.filter((status) => status === 'superseded').length;
        this.conflictCount += response.conflictCopies.length;
        return response;
      },
    };
  }

  /** Loses requests and replies, and lets the user edit while a request is in flight. */
  private createFaultyTransport(phone: SimulatedPhone): SyncTransport {
    const sendUnreliably = async <Reply>(send: () => Promise<Reply>): Promise<Reply> => {
      if (this.random.isTrue(0.1)) throw new SimulatedFault();
      const reply = await send();
      if (this.random.isTrue(0.15)) makeRandomEdit(phone, this.random, this.editLog);
      if (this.random.isTrue(0.15)) throw new SimulatedFault();
      return reply;
    };
    return {
      pushRecords: (envelopes) => sendUnreliably(() => phone.transport.pushRecords(envelopes)),
      pullRecords: (since) => sendUnreliably(() => phone.transport.pullRecords(since)),
    };
  }
}
