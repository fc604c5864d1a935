import { TaskFixture } from '../../../../../tests/tasks/TaskFixture';
import { describeInTimeZones } from '../../../../../tests/timeZones';
import { completeTask, reopenTask } from './taskCompletion';

const WEEKLY = { dueAt: '2027-01-12', repeatRule: 'FREQ=WEEKLY;BYDAY=TU' };

describeInTimeZones('completing a repeating task', () => {
  test('monthly from 30 January is due on 28 February, then on 30 March', async () => {
    const fixture = await TaskFixture.create();
    fixture.addTask({
      dueAt: '2027-01-30',
      repeatRule: 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
    });

    fixture.completeOpenTask();
    const firstDueAt = fixture.getOpenTask().dueAt;
    fixture.completeOpenTask();

    expect([firstDueAt, fixture.getOpenTask().dueAt]).toEqual(['2027-02-28', '2027-03-30']);
  });

  test('keeps the wall-clock time across a daylight saving change', async () => {
    const fixture = await TaskFixture.create();
    fixture.addTask({ dueAt: '2027-03-12T21:00', repeatRule: 'FREQ=MONTHLY' });

    fixture.completeOpenTask();

    expect(fixture.listOpenDueDates()).toEqual(['2027-04-12T21:00']);
  });

  test('skips the dates that have passed', async () => {
    const fixture = await TaskFixture.create();
    fixture.addTask({ dueAt: '2026-12-04', repeatRule: 'FREQ=WEEKLY;BYDAY=FR' });

    fixture.completeOpenTask();

    expect(fixture.listOpenDueDates()).toEqual(['2027-01-15']);
  });
});

describe('completion', () => {
  let fixture: TaskFixture;

  beforeEach(async () => {
    fixture = await TaskFixture.create();
  });

  test('Undo returns a task to the status that it had', () => {
    fixture.addTask({ status: 'doing' });

    fixture.completeOpenTask()();

    expect(fixture.getOpenTask()).toMatchObject({ status: 'doing', doneAt: null });
  });

  test('the next occurrence has its steps unticked', () => {
    fixture.addTask({ ...WEEKLY, checklist: [{ id: 'a', title: 'Balcony', isDone: true }] });

    fixture.completeOpenTask();

    expect(fixture.getOpenTask().checklist).toEqual([{ id: 'a', title: 'Balcony', isDone: false }]);
  });

  test.each(['COUNT=2', 'UNTIL=20270125'])('a series with %s ends after two tasks', (end) => {
    fixture.addTask({ dueAt: '2027-01-12', repeatRule: `FREQ=WEEKLY;${end}` });

    fixture.completeOpenTask();
    fixture.completeOpenTask();

    expect(fixture.listOpenDueDates()).toEqual([]);
  });

  test('completing twice adds one occurrence', () => {
    const { id } = fixture.addTask(WEEKLY);

    completeTask(fixture.records, id, fixture.now);
    completeTask(fixture.records, id, fixture.now);

    expect(fixture.listOpenDueDates()).toEqual(['2027-01-19']);
  });

  test('Undo removes the next occurrence', () => {
    fixture.addTask(WEEKLY);

    fixture.completeOpenTask()();

    expect(fixture.listOpenDueDates()).toEqual(['2027-01-12']);
  });

  test('completing again after Undo brings the next occurrence back', () => {
    fixture.addTask(WEEKLY);
    fixture.completeOpenTask()();
    fixture.completeOpenTask()();

    fixture.completeOpenTask();

    expect(fixture.listOpenDueDates()).toEqual(['2027-01-19']);
  });

  test('reopening keeps a next occurrence that was edited', () => {
    const { id } = fixture.addTask(WEEKLY);
    fixture.completeOpenTask();
    fixture.records.update('task', fixture.getOpenTask().id, { notes: 'Use rain water' });

    reopenTask(fixture.records, id);

    expect(fixture.listOpenDueDates()).toEqual(['2027-01-12', '2027-01-19']);
  });

  test('reopening and completing an old occurrence does not fork the series', () => {
    const { id } = fixture.addTask(WEEKLY);
    fixture.completeOpenTask();
    fixture.completeOpenTask();

    reopenTask(fixture.records, id);
    completeTask(fixture.records, id, fixture.now);

    expect(fixture.listOpenDueDates()).toEqual(['2027-01-26']);
  });
});
