import { Simulation } from './Simulation';

const seedCount = Number(process.env.SYNC_SEED_COUNT ?? 200);
const timeoutMs = seedCount * 1000;

const getVersionIds = (phone) =>
  phone.database.store
    .listLoadedEntries()
    .map(({ record }) => `${record.id} ${record.versionId}`)
    .sort()
    .join();

function findViolations({ phones, acknowledgedEnvelopes, editLog, conflictCount }) {
  const [phone] = phones;
  const { store } = phone.database;
  const noteText = phone
    .listRecords('note')
    .map(({ body }) => body)
    .join(' ');
  return {
    diverged: phones.some((other) => getVersionIds(other) !== getVersionIds(phone)),
    stillPending: phones.some((other) => other.database.store.getPendingCount() > 0),
    lostEdit: acknowledgedEnvelopes.some(
      ({ id, updatedAt }) => !(store.getEntry(id)?.record.updatedAt >= updatedAt),
    ),
    lostText: [...editLog.writtenWords].some(
      (word) => !editLog.deletedWords.has(word) && !noteText.includes(word),
    ),
    hadConflict: conflictCount > 0,
  };
}

describe.each([
  { title: 'three phones', phoneCount: 3, restoresServer: false },
  { title: 'three phones and server restores', phoneCount: 3, restoresServer: true },
  { title: 'one phone', phoneCount: 1, restoresServer: false },
])(`$title, over ${seedCount} seeds`, (options) => {
  const outcomes = [];
  const getSeedsWith = (name) =>
    outcomes.filter((outcome) => outcome[name]).map(({ seed }) => seed);

  beforeAll(async () => {
    for (let seed = 1; seed <= seedCount; seed++) {
      const simulation = new Simulation(seed, options);
      await simulation.run();
      outcomes.push({ seed, ...findViolations(simulation) });
    }
  }, timeoutMs);

  test('all phones converge', () => {
    expect(getSeedsWith('diverged')).toEqual([]);
  });

  test('nothing stays pending', () => {
    expect(getSeedsWith('stillPending')).toEqual([]);
  });

  test('an acknowledged edit is lost only to a later write', () => {
    expect(getSeedsWith('lostEdit')).toEqual([]);
  });

  test('no note text is lost', () => {
    expect(getSeedsWith('lostText')).toEqual([]);
  });

  test('conflicts occur only between phones', () => {
    expect(getSeedsWith('hadConflict').length > 0).toBe(options.phoneCount > 1);
  });
});
