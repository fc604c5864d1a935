import type { RecordEntry, RecordStore } from '@daykeep/core/records';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import { SeededRandom } from '../../dev/SeededRandom';
import { createEntry, getId, openPartlyLoadedStore, writeInBulk } from './storeFixtures';

const SEED_COUNT = Number(process.env.STORAGE_SEED_COUNT ?? 60);
const STEP_COUNT = 40;
const RECORD_COUNT = 300;
const DATES = ['2026-11-30', '2026-12-31', '2027-01-03'];

class WriteFault extends Error {}

/** Makes random writes, compactions and restarts on a storage whose writes can fail. */
class FaultSimulation {
  /** For each record: its last acknowledged version, then those of later writes that failed. */
  private readonly allowedVersions = Array.from({ length: RECORD_COUNT }, () => [0]);
  private remainingWriteCount = Infinity;
  private lastVersion = 0;
  private store!: RecordStore;
  private readonly storage = new MemoryKeyValueStore(() => {
    if (this.remainingWriteCount-- <= 0) throw new WriteFault();
  });
  readonly violations: string[] = [];

  constructor(private readonly random: SeededRandom) {}

  async run(): Promise<void> {
    const { random } = this;
    const actions = [
      () => this.editRecord(),
      () => this.editInBulk(),
      () => this.store.compactIfDue(),
      () => this.compactWhileEditing(),
      () => this.store.loadRemainingRecords(),
    ];
    await this.restart();
    for (let step = 0; step < STEP_COUNT; step++) {
      if (random.isTrue(0.3))
        this.remainingWriteCount = random.getInteger(random.pickItem([4, 99]));
      await ignoreWriteFault(random.pickItem(actions));
      this.remainingWriteCount = Infinity;
      this.checkVersions();
      if (random.isTrue(0.2)) await this.restart();
    }
    await this.restart();
    await this.store.loadRemainingRecords();
    this.checkVersions();
  }

  private async restart(): Promise<void> {
    this.store = await openPartlyLoadedStore(this.storage);
    this.checkVersions();
    if (this.random.isTrue(0.6)) await this.store.loadRemainingRecords();
  }

  private checkVersions(): void {
    this.allowedVersions.forEach((versions, index) => {
      const version = (this.store.getEntry(getId(index))?.record.version ?? 0) as number;
      if (!versions.includes(version)) this.violations.push(`${index}: ${version} of ${versions}`);
    });
  }

  private createVersion(index: number, moveProbability: number): RecordEntry {
    const version = ++this.lastVersion;
    const updatedAt = new Date(version).toISOString();
    const previousRecord = this.store.getEntry(getId(index))?.record;
    const { date, deletedAt } =
      previousRecord && !this.random.isTrue(moveProbability)
        ? previousRecord
        : {
            date: this.random.pickItem(DATES),
            deletedAt: this.random.isTrue(0.2) ? updatedAt : null,
          };
    this.allowedVersions[index].push(version);
    return createEntry(index, { version, updatedAt, date, deletedAt });
  }

  private acknowledge(index: number): void {
    this.allowedVersions[index] = this.allowedVersions[index].slice(-1);
  }

  private editRecord(): void {
    const index = this.random.getInteger(RECORD_COUNT);
    this.store.writeEntry(this.createVersion(index, 0.6));
    this.acknowledge(index);
  }

  private async editInBulk(): Promise<void> {
    // An edit of an unpaged record ends the page, so most bulk edits avoid them.
    const avoidedIds = new Set(this.random.isTrue(0.7) ? this.listUnpagedIds() : []);
    const indexes = Array.from({ length: 150 }, () => this.random.getInteger(RECORD_COUNT)).filter(
      (index) => !avoidedIds.has(getId(index)),
    );
    const entries = indexes.map((index) => this.createVersion(index, 0.005));
    await writeInBulk(this.store, entries);
    indexes.forEach((index) => this.acknowledge(index));
  }

  private listUnpagedIds(): string[] {
    const entryKeys = this.storage.getAllKeys().filter((key) => key.startsWith('record/'));
    return entryKeys.map((key) => key.slice(-36));
  }

  /** Each `await` lets the compaction advance to its next step. */
  private async compactWhileEditing(): Promise<void> {
    const compaction = ignoreWriteFault(() => this.store.compactIfDue());
    for (let editCount = 0; editCount < 8; editCount++) {
      await ignoreWriteFault(() =>
        this.random.isTrue(0.3) ? this.editInBulk() : this.editRecord(),
      );
    }
    await compaction;
  }
}

async function ignoreWriteFault(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (!(error instanceof WriteFault)) throw error;
  }
}

test(
  'no acknowledged version is lost to failed writes, restarts or concurrent compaction',
  async () => {
    for (let seed = 1; seed <= SEED_COUNT; seed++) {
      const simulation = new FaultSimulation(new SeededRandom(seed));

      await simulation.run();

      expect({ seed, violations: simulation.violations }).toEqual({ seed, violations: [] });
    }
  },
  SEED_COUNT * 2000,
);
