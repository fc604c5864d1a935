import { TestCalendar } from '../../../../../dev/testing/TestCalendar';
import { selectRecordCount } from '../records';
import type { PlannedWrite } from './ImportPlan';
import { ImportSession } from './ImportSession';

const SOURCE = { kind: 'notes', sourceName: 'Lisbon.md' } as const;
const NOTE_WRITE: PlannedWrite = {
  title: 'Lisbon',
  action: 'add',
  write: (journal) => journal.create('note', { title: 'Lisbon' }),
};
const FAILING_WRITE: PlannedWrite = {
  ...NOTE_WRITE,
  write: (journal) => journal.create('note', { title: '' }),
};

let app: TestCalendar;
let session: ImportSession;

beforeEach(async () => {
  app = await TestCalendar.start('UTC');
  session = new ImportSession(app.runtime);
});

afterEach(() => app.runtime.stop());

test('a second start during an import does nothing', async () => {
  const plan = { writes: [NOTE_WRITE], skippedItems: [] };

  await Promise.all([session.startImport(plan, SOURCE), session.startImport(plan, SOURCE)]);

  expect(selectRecordCount(app.state, 'note')).toBe(1);
});

test('a failed write is reported with the progress so far', async () => {
  await session.startImport({ writes: [NOTE_WRITE, FAILING_WRITE], skippedItems: [] }, SOURCE);

  expect(session.getRun()).toMatchObject({ status: 'importFailed', percent: 50 });
});

test('an import that failed partway can be undone', async () => {
  await session.startImport({ writes: [NOTE_WRITE, FAILING_WRITE], skippedItems: [] }, SOURCE);

  await session.undoImport();

  expect(selectRecordCount(app.state, 'note')).toBe(0);
});
