import { startTestRuntime } from '../../../../../dev/testing/startTestRuntime';
import { selectDayFacts } from './selectDayFacts';

let runtime;

beforeEach(async () => {
  runtime = await startTestRuntime();
});

const getFacts = () => selectDayFacts(runtime.store.getState());

test('a task contributes only its title and due date', () => {
  runtime.database.records.create('task', {
    title: 'Call',
    notes: 'PIN 4711',
    dueAt: '2027-01-12',
  });

  expect(getFacts().dueTasks).toEqual([{ title: 'Call', dueAt: '2027-01-12' }]);
});

test('neither a document nor its renewal task is among the facts', () => {
  const { records } = runtime.database;
  const { id } = records.create('document', {
    title: 'Passport',
    kind: 'text',
    sizeBytes: 1,
    locked: false,
    content: 'Passport number',
  });
  records.create('task', { title: 'Renew Passport', dueAt: '2027-01-12', sourceDocumentId: id });

  expect(JSON.stringify(getFacts())).not.toContain('Passport');
});

test('an event that began yesterday occupies today from midnight', () => {
  runtime.database.records.create('event', {
    title: 'Night train',
    allDay: false,
    startAt: new Date('2027-01-11T22:00').toISOString(),
    endAt: new Date('2027-01-12T10:30').toISOString(),
  });

  expect(getFacts().events[0].slot).toEqual({ startTime: '00:00', endTime: '10:30' });
});
