import { createTaskDraft } from '@daykeep/domain/tasks';
import { completeTask, createTask, skipOccurrence } from '@daykeep/state/tasks';
import { createInMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { SimulatedPhone } from '../sync/SimulatedPhone';

const DAY_MS = 86_400_000;

let clock: FakeClock;
let first: SimulatedPhone;
let second: SimulatedPhone;
let taskId: string;

async function synchronizePhones(): Promise<void> {
  for (const phone of [first, second, first]) await phone.synchronize();
}

const listOpenTasks = (phone: SimulatedPhone) =>
  phone.listRecords('task').filter(({ status }) => status !== 'done');

beforeEach(async () => {
  clock = new FakeClock();
  const server = createInMemorySyncServer({ clock });
  first = await SimulatedPhone.create(server, { clock });
  second = await SimulatedPhone.create(server, { clock });
  const draft = createTaskDraft({ title: 'Water', dueAt: '2027-01-12', repeatRule: 'FREQ=WEEKLY' });
  taskId = createTask(first.records, draft, clock.now()).id;
  await synchronizePhones();
});

test.each([0, 10])(
  'two offline completions %i days apart leave one open task',
  async (dayCount) => {
    completeTask(first.records, taskId, clock.now());
    clock.advance(dayCount * DAY_MS);
    completeTask(second.records, taskId, clock.now());

    await synchronizePhones();

    expect(listOpenTasks(first)).toHaveLength(1);
    expect(listOpenTasks(second)).toEqual(listOpenTasks(first));
  },
);

test('a late skip does not return a later occurrence that the other phone skipped', async () => {
  skipOccurrence(first.records, taskId, '2027-01-12');
  for (const { id } of listOpenTasks(first)) skipOccurrence(first.records, id, '2027-01-12');
  clock.advance(DAY_MS);
  skipOccurrence(second.records, taskId, '2027-01-13');

  await synchronizePhones();

  expect(listOpenTasks(first)).toMatchObject([{ dueAt: '2027-01-26' }]);
  expect(listOpenTasks(second)).toEqual(listOpenTasks(first));
});

test('a late completion does not undo an edit of the next occurrence', async () => {
  completeTask(first.records, taskId, clock.now());
  for (const { id } of listOpenTasks(first)) first.records.update('task', id, { title: 'Mist' });
  clock.advance(DAY_MS);
  completeTask(second.records, taskId, clock.now());

  await synchronizePhones();

  expect(listOpenTasks(second)).toMatchObject([{ title: 'Mist' }]);
});

test('an Undo on one phone does not end a series that the other phone continues', async () => {
  const undo = completeTask(first.records, taskId, clock.now());
  undo();
  clock.advance(DAY_MS);
  completeTask(second.records, taskId, clock.now());

  await synchronizePhones();

  expect(listOpenTasks(first)).toMatchObject([{ dueAt: '2027-01-19' }]);
});
