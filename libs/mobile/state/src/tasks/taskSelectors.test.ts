import { groupTasksByDue, type Task } from '@daykeep/domain/tasks';
import { TaskFixture } from '../../../../../tests/tasks/TaskFixture';
import { describeInTimeZones, setTimeZone } from '../../../../../tests/timeZones';
import { deleteProject, restoreProject } from './projectDeletion';
import { selectProjectProgress } from './projectSelectors';
import { searchTasks } from './taskSearch';
import {
  selectOpenTasks,
  selectTasksDoneBetween,
  selectTasksDueByToday,
  selectTasksDueOn,
} from './taskSelectors';

const listTitles = (tasks: readonly Task[]): string[] => tasks.map(({ title }) => title);

describeInTimeZones('task dates', (timeZone) => {
  test.each([
    ['2027-02-03T00:00', 'today'],
    ['2027-02-03T23:59', 'today'],
    ['2027-02-04T00:00', 'overdue'],
  ] as const)('at %s a task that was set in Tokyo for 3 February is %s', async (time, group) => {
    setTimeZone('Asia/Tokyo');
    const fixture = await TaskFixture.create();
    fixture.addTask({ title: 'Visa', dueAt: '2027-02-03' });

    setTimeZone(timeZone);
    fixture.services.clock.setTime(time);

    const tasks = selectTasksDueOn(fixture.state, '2027-02-03');
    expect(listTitles(groupTasksByDue(tasks, fixture.today)[group])).toEqual(['Visa']);
  });

  test('a done range covers whole local days at the turn of a month', async () => {
    const fixture = await TaskFixture.create();
    for (const time of ['01-30T23:59', '01-31T00:00', '02-01T23:59', '02-02T00:00']) {
      fixture.services.clock.setTime(`2027-${time}`);
      fixture.addTask({ title: time, status: 'done' });
    }

    const tasks = selectTasksDoneBetween(fixture.state, '2027-01-31', '2027-02-01');

    expect(listTitles(tasks)).toEqual(['02-01T23:59', '01-31T00:00']);
  });
});

describe('task lists', () => {
  let fixture: TaskFixture;
  let projectId: string;

  beforeEach(async () => {
    fixture = await TaskFixture.create();
    projectId = fixture.records.create('project', { name: 'Home', color: 'amber' }).id;
  });

  test('open tasks are ordered by day, time and priority', () => {
    fixture.addTask({ title: 'undated', priority: 'high' });
    fixture.addTask({ title: 'low', dueAt: '2027-01-12' });
    fixture.addTask({ title: 'tomorrow', dueAt: '2027-01-13T06:00' });
    fixture.addTask({ title: 'high', dueAt: '2027-01-12', priority: 'high' });
    fixture.addTask({ title: 'timed', dueAt: '2027-01-12T17:00' });

    expect(listTitles(selectOpenTasks(fixture.state))).toEqual([
      'timed',
      'high',
      'low',
      'tomorrow',
      'undated',
    ]);
  });

  test('an edited task moves to its new position', () => {
    const { id } = fixture.addTask({ dueAt: '2027-01-12' });
    fixture.addTask({ dueAt: '2027-01-13' });
    fixture.addTask({ dueAt: '2027-01-15' });
    selectOpenTasks(fixture.state);

    fixture.records.update('task', id, { dueAt: '2027-01-14' });

    expect(fixture.listOpenDueDates()).toEqual(['2027-01-13', '2027-01-14', '2027-01-15']);
  });

  test('only overdue tasks and those of today are due by today', () => {
    for (const dueAt of ['2027-01-10', '2027-01-12T23:00', '2027-01-13', null])
      fixture.addTask({ title: String(dueAt), dueAt });

    expect(listTitles(selectTasksDueByToday(fixture.state))).toEqual([
      '2027-01-10',
      '2027-01-12T23:00',
    ]);
  });

  test('the tasks of an archived project are not listed', () => {
    fixture.addTask({ projectId });

    fixture.records.update('project', projectId, { archived: true });

    expect(selectOpenTasks(fixture.state)).toEqual([]);
  });

  test('project progress leaves out deleted tasks', () => {
    fixture.addTask({ projectId, status: 'done' });
    fixture.addTask({ projectId, status: 'doing' });
    fixture.records.remove('task', fixture.addTask({ projectId }).id);

    expect(selectProjectProgress(fixture.state, projectId).percentage).toBe(50);
  });

  test('restoring a project restores the tasks that were deleted with it', async () => {
    const { id } = fixture.addTask({ projectId });
    await deleteProject(fixture.records, projectId, [id]);

    await restoreProject(fixture.records, projectId, [id]);

    expect(fixture.getOpenTask()).toMatchObject({ id, projectId });
  });

  test.each(['CAFE', 'beans', 'grinder café'])('a search for "%s" finds the task', (query) => {
    const checklist = [{ id: 'a', title: 'Clean the grinder', isDone: false }];
    fixture.addTask({ title: 'Café', notes: 'Order beans', checklist });
    fixture.addTask({ title: 'Other' });

    expect(listTitles(searchTasks(selectOpenTasks(fixture.state), query))).toEqual(['Café']);
  });
});
