import {
  createEventEdit,
  createNewEventValues,
  listEditScopes,
  moveEventStart,
  toEventFormValues,
  type EventFormValues,
  type EventTarget,
  type SeriesScope,
} from '@daykeep/domain/calendar';
import { moveRepeatRule } from '@daykeep/domain/recurrence';
import {
  createEvent,
  deleteEvent,
  saveEventEdit,
  selectEventOccurrences,
  selectEventTarget,
  selectOccurrenceTarget,
} from '.';
import { TestCalendar } from '../../../../../dev/testing/TestCalendar';
import { describeInTimeZones } from '../../../../../tests/timeZones';
import { selectRecords } from '../records';

type Changes = Partial<EventFormValues> & { date?: string; time?: string; allDay?: boolean };

let calendar: TestCalendar;

const listOccurrences = () => calendar.describeOccurrences('2026-12-01', '2027-12-31');

function getTarget(date: string): EventTarget {
  return selectOccurrenceTarget(
    calendar.state,
    selectEventOccurrences(calendar.state, date, date)[0],
  );
}

/** Applies `changes` as the editor's controls do. */
function createEdit(target: EventTarget, { date, time, allDay, ...changes }: Changes) {
  const values = toEventFormValues(target);
  const previous = values.times.start;
  const start = { date: date ?? previous.date, time: time ?? previous.time };
  const times = { ...moveEventStart(values.times, start), allDay: allDay ?? values.times.allDay };
  const repeatRule =
    values.repeatRule && moveRepeatRule(values.repeatRule, previous.date, start.date);
  return createEventEdit(target, { ...values, times, repeatRule, ...changes });
}

function editOccurrence(date: string, scope: SeriesScope, changes: Changes) {
  const target = getTarget(date);
  return saveEventEdit(calendar.records, calendar.state, {
    target,
    edit: createEdit(target, changes),
    scope,
  });
}

function deleteOccurrence(date: string, scope: SeriesScope) {
  return deleteEvent(calendar.records, calendar.state, getTarget(date), scope);
}

describeInTimeZones('a series on three Tuesdays', (timeZone) => {
  beforeEach(async () => {
    calendar = await TestCalendar.start(timeZone);
    const values = createNewEventValues('2027-01-05', { date: '2027-01-01', time: '12:00' });
    createEvent(
      calendar.records,
      { ...values, title: 'Yoga', repeatRule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=3' },
      timeZone,
    );
  });
  afterEach(() => calendar.runtime.stop());

  test.each<[SeriesScope, string[]]>([
    ['this', ['01-05 09:00 Yoga', '01-14 23:00 Yoga', '01-19 09:00 Yoga']],
    ['following', ['01-05 09:00 Yoga', '01-14 23:00 Yoga', '01-21 23:00 Yoga']],
    ['all', ['01-07 23:00 Yoga', '01-14 23:00 Yoga', '01-21 23:00 Yoga']],
  ])('moving the second with scope "%s"', (scope, expectedOccurrences) => {
    editOccurrence('2027-01-12', scope, { date: '2027-01-14', time: '23:00' });
    expect(listOccurrences()).toEqual(expectedOccurrences);
  });

  test.each<[SeriesScope, string[]]>([
    ['this', ['01-05 09:00 Yoga', '01-19 09:00 Yoga']],
    ['following', ['01-05 09:00 Yoga']],
    ['all', []],
  ])('deleting the second with scope "%s"', (scope, expectedOccurrences) => {
    deleteOccurrence('2027-01-12', scope);
    expect(listOccurrences()).toEqual(expectedOccurrences);
  });

  describe.each<SeriesScope>(['this', 'following', 'all'])('with scope "%s"', (scope) => {
    const expectedOccurrences = ['01-05 09:00 Yoga', '01-12 09:00 Yoga', '01-19 09:00 Swim'];
    beforeEach(() => void editOccurrence('2027-01-19', 'this', { title: 'Swim' }));

    test('Undo reverses an edit', () => {
      editOccurrence('2027-01-12', scope, { date: '2027-01-13', title: 'Run' })();
      expect(listOccurrences()).toEqual(expectedOccurrences);
    });

    test('Undo reverses a delete', () => {
      deleteOccurrence('2027-01-12', scope)();
      expect(listOccurrences()).toEqual(expectedOccurrences);
    });
  });

  test('a deleted occurrence stays deleted when the series moves to another weekday', () => {
    deleteOccurrence('2027-01-19', 'this');
    editOccurrence('2027-01-12', 'all', { date: '2027-01-11' });
    expect(listOccurrences()).toEqual(['01-04 09:00 Yoga', '01-11 09:00 Yoga']);
  });

  test('a deleted occurrence stays deleted when the series becomes all-day', () => {
    deleteOccurrence('2027-01-19', 'this');
    editOccurrence('2027-01-12', 'following', { allDay: true });
    expect(listOccurrences()).toEqual(['01-05 09:00 Yoga', '01-12 Yoga']);
  });

  test('a moved occurrence keeps its time and takes the new title of the following ones', () => {
    editOccurrence('2027-01-19', 'this', { time: '18:00' });
    editOccurrence('2027-01-12', 'following', { title: 'Run' });
    expect(listOccurrences()).toEqual(['01-05 09:00 Yoga', '01-12 09:00 Run', '01-19 18:00 Run']);
  });

  test('deleting a moved occurrence does not bring the original back', () => {
    editOccurrence('2027-01-12', 'this', { date: '2027-01-13' });
    deleteOccurrence('2027-01-13', 'this');
    expect(listOccurrences()).toEqual(['01-05 09:00 Yoga', '01-19 09:00 Yoga']);
  });

  test('deleting all removes the moved occurrences too', () => {
    editOccurrence('2027-01-12', 'this', { date: '2027-01-13' });
    deleteOccurrence('2027-01-13', 'all');
    expect(listOccurrences()).toEqual([]);
  });

  test('a new replacement does not overwrite one that moved to another series', () => {
    editOccurrence('2027-01-19', 'this', { title: 'Swim', date: '2027-01-20' });
    editOccurrence('2027-01-12', 'following', { date: '2027-01-14' });
    editOccurrence('2027-01-05', 'all', { repeatRule: 'FREQ=WEEKLY;INTERVAL=2;COUNT=2' });
    editOccurrence('2027-01-19', 'this', { title: 'Run' });
    expect(listOccurrences().slice(2)).toEqual(['01-19 09:00 Run', '01-20 09:00 Swim']);
  });

  test('turning the repeat off for all leaves the edited occurrence', () => {
    editOccurrence('2027-01-12', 'all', { repeatRule: null });
    expect(listOccurrences()).toEqual(['01-12 09:00 Yoga']);
  });

  test('a new rule for all keeps the day that the editor showed', () => {
    editOccurrence('2027-01-12', 'all', { repeatRule: 'FREQ=MONTHLY;COUNT=2' });
    expect(listOccurrences()).toEqual(['01-12 09:00 Yoga', '02-12 09:00 Yoga']);
  });

  test.each<[string, Changes, SeriesScope[]]>([
    ['2027-01-12', { date: '2027-01-13' }, ['this', 'following', 'all']],
    ['2027-01-12', { repeatRule: 'FREQ=DAILY' }, ['following', 'all']],
    ['2027-01-05', { title: 'Run' }, ['this', 'all']],
  ])('the scopes on %s for %j are %j', (date, changes, expectedScopes) => {
    const target = getTarget(date);
    expect(listEditScopes(target, createEdit(target, changes))).toEqual(expectedScopes);
  });

  test('without a start the target is the next occurrence that exists', () => {
    deleteOccurrence('2027-01-12', 'this');
    const [event] = selectRecords(calendar.state, 'event');
    expect(selectEventTarget(calendar.state, event).occurrence.firstDate).toBe('2027-01-19');
  });

  test('an edit keeps a field that changed while the editor was open', () => {
    const target = getTarget('2027-01-12');
    const { id } = calendar.records.update('event', target.occurrence.event.id, {
      location: 'Park',
    });
    saveEventEdit(calendar.records, calendar.state, {
      target,
      edit: createEdit(target, { title: 'Run' }),
      scope: 'all',
    });
    expect(calendar.records.get('event', id)).toMatchObject({ title: 'Run', location: 'Park' });
  });
});
