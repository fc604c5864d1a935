import {
  convertTaskToDraft,
  requiresSeriesScope,
  type SeriesScope,
  type TaskDraft,
} from '@daykeep/domain/tasks';
import { TaskFixture } from '../../../../../tests/tasks/TaskFixture';
import { rescheduleTask, saveTask, skipOccurrence } from './taskWrites';

const WEEKLY = { title: 'Water', dueAt: '2027-01-12', repeatRule: 'FREQ=WEEKLY;BYDAY=TU' };

let fixture: TaskFixture;

beforeEach(async () => {
  fixture = await TaskFixture.create();
});

function editOpenTask(changes: Partial<TaskDraft>, scope: SeriesScope = 'following'): void {
  const task = fixture.getOpenTask();
  const draft = { ...convertTaskToDraft(task), ...changes };
  saveTask(fixture.records, task, draft, { scope, now: fixture.now });
}

test('saving keeps a change that arrived while the editor was open', () => {
  const loadedTask = fixture.records.create('task', { title: 'Pack' });
  fixture.records.update('task', loadedTask.id, { reminderOffsetsMin: [5] });

  const draft = { ...convertTaskToDraft(loadedTask), title: 'Pack bags' };
  saveTask(fixture.records, loadedTask, draft, { scope: 'following', now: fixture.now });

  expect(fixture.getOpenTask()).toMatchObject({ title: 'Pack bags', reminderOffsetsMin: [5] });
});

test('saving a repeating task as done adds its next occurrence', () => {
  fixture.addTask(WEEKLY);

  editOpenTask({ status: 'done' });

  expect(fixture.listOpenDueDates()).toEqual(['2027-01-19']);
});

test('an edit of one occurrence is not passed on', () => {
  fixture.addTask(WEEKLY);
  editOpenTask(
    { title: 'Water twice', dueAt: '2027-01-13T08:00', repeatRule: 'FREQ=WEEKLY;BYDAY=WE' },
    'single',
  );

  fixture.completeOpenTask();

  expect(fixture.getOpenTask()).toMatchObject({ title: 'Water', dueAt: '2027-01-19' });
});

test('an edit of this and following is passed on', () => {
  fixture.addTask(WEEKLY);
  editOpenTask({ title: 'Mist', dueAt: '2027-01-13T08:00', repeatRule: 'FREQ=WEEKLY;BYDAY=WE' });

  fixture.completeOpenTask();

  expect(fixture.getOpenTask()).toMatchObject({ title: 'Mist', dueAt: '2027-01-20T08:00' });
});

test('an edit of this and following does not pass on an earlier single edit', () => {
  fixture.addTask(WEEKLY);
  editOpenTask({ notes: 'Only this week' }, 'single');
  editOpenTask({ title: 'Mist' });

  fixture.completeOpenTask();

  expect(fixture.getOpenTask()).toMatchObject({ title: 'Mist', notes: null });
});

test('a series that is moved onto a completed date continues', () => {
  fixture.addTask({ dueAt: '2027-01-12', repeatRule: 'FREQ=DAILY' });
  fixture.completeOpenTask();
  editOpenTask({ dueAt: '2027-01-12' });

  fixture.completeOpenTask();

  expect(fixture.listOpenDueDates()).toEqual(['2027-01-13']);
});

test('moving a counted series keeps the number of tasks that remain', () => {
  fixture.addTask({ dueAt: '2027-01-12', repeatRule: 'FREQ=DAILY;COUNT=3' });
  fixture.completeOpenTask();
  editOpenTask({ dueAt: '2027-01-20' });

  fixture.completeOpenTask();
  fixture.completeOpenTask();

  expect(fixture.listOpenDueDates()).toEqual([]);
});

test('removing the repeat ends the series', () => {
  fixture.addTask(WEEKLY);
  editOpenTask({ repeatRule: null });

  fixture.completeOpenTask();

  expect(fixture.listOpenDueDates()).toEqual([]);
});

test.each<[string, Partial<TaskDraft>, boolean]>([
  ['a new title', { title: 'Mist' }, true],
  ['a new date', { dueAt: '2027-01-13', repeatRule: 'FREQ=WEEKLY;BYDAY=WE' }, true],
  ['a new rule', { title: 'Mist', repeatRule: 'FREQ=DAILY' }, false],
  ['a new status', { status: 'doing' }, false],
  ['a ticked step', { checklist: [{ id: 'a', title: 'Balcony', isDone: true }] }, false],
])('whether %s requires a series scope', (_name, changes, expected) => {
  const task = fixture.addTask({
    ...WEEKLY,
    checklist: [{ id: 'a', title: 'Balcony', isDone: false }],
  });

  expect(requiresSeriesScope(task, { ...convertTaskToDraft(task), ...changes })).toBe(expected);
});

test('rescheduling keeps the time of day', () => {
  const { id } = fixture.addTask({ dueAt: '2027-01-04T17:00' });

  rescheduleTask(fixture.records, id, '2027-01-12');

  expect(fixture.listOpenDueDates()).toEqual(['2027-01-12T17:00']);
});

test('a daily task that was moved to today is next due tomorrow', () => {
  const { id } = fixture.addTask({ dueAt: '2027-01-04', repeatRule: 'FREQ=DAILY' });
  rescheduleTask(fixture.records, id, '2027-01-12');

  fixture.completeOpenTask();

  expect(fixture.listOpenDueDates()).toEqual(['2027-01-13']);
});

test('deleting one occurrence continues the series', () => {
  const { id } = fixture.addTask(WEEKLY);

  skipOccurrence(fixture.records, id, fixture.today);

  expect(fixture.listOpenDueDates()).toEqual(['2027-01-19']);
});

test('Undo of a deleted occurrence leaves it the only open one', () => {
  const { id } = fixture.addTask(WEEKLY);

  skipOccurrence(fixture.records, id, fixture.today)();

  expect(fixture.getOpenTask()).toMatchObject({ id, repeat: { rule: 'FREQ=WEEKLY;BYDAY=TU' } });
});
