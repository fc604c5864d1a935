import { runSyncCycle } from '@daykeep/core/sync';
import {
  createEventEdit,
  moveEventStart,
  toEventFormValues,
  type EventFormValues,
  type EventTarget,
  type SeriesScope,
} from '@daykeep/domain/calendar';
import {
  deleteEvent,
  saveEventEdit,
  selectEventOccurrences,
  selectEventTarget,
  selectOccurrenceTarget,
} from '@daykeep/state/calendar';
import { importFiles } from '@daykeep/state/import';
import { selectRecords, type Undo } from '@daykeep/state/records';
import { getRecordSearch } from '@daykeep/state/search';
import { listDeletedItems, restoreDeletedItem, type DeletedItem } from '@daykeep/state/settings';
import { createInMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { createCalendarText } from '../../dev/testing/createCalendarText';
import { TestCalendar } from '../../dev/testing/TestCalendar';
import { createTransport } from '../sync/SimulatedPhone';

const SERIES = ['UID:a', 'SUMMARY:Yoga', 'DTSTART:20270201T090000Z', 'RRULE:FREQ=DAILY;COUNT=3'];
const MOVED_OCCURRENCE = [
  'UID:a',
  'SUMMARY:Yoga',
  'RECURRENCE-ID:20270202T090000Z',
  'DTSTART:20270202T110000Z',
];

let first: TestCalendar;
let second: TestCalendar;
let synchronizePhones: () => Promise<void>;

function importEvents(...events: string[][]) {
  const bytes = Buffer.from(createCalendarText(...events));
  return importFiles(first.runtime, [{ name: 'file.ics', bytes }], {});
}

function getTarget({ state }: TestCalendar, date: string): EventTarget {
  return selectOccurrenceTarget(state, selectEventOccurrences(state, date, date)[0]);
}

function deleteOccurrence(phone: TestCalendar, date: string, scope: SeriesScope = 'this'): Undo {
  return deleteEvent(phone.records, phone.state, getTarget(phone, date), scope);
}

function editSeries(
  phone: TestCalendar,
  { time = '09:00', ...changes }: Partial<EventFormValues> & { time?: string },
): void {
  const target = getTarget(phone, '2027-02-01');
  const values = toEventFormValues(target);
  const times = moveEventStart(values.times, { date: '2027-02-01', time });
  const edit = createEventEdit(target, { ...values, times, ...changes });
  saveEventEdit(phone.records, phone.state, { target, edit, scope: 'all' });
}

function listOccurrences(phone: TestCalendar): string[] {
  return phone.describeOccurrences('1900-01-01', '2027-12-31');
}

function listRecentlyDeleted({ records, state }: TestCalendar): DeletedItem[] {
  return listDeletedItems(records.store.listRestorableEntries(), state.environment.now);
}

beforeEach(async () => {
  first = await TestCalendar.start('UTC');
  second = await TestCalendar.start('UTC');
  const transport = createTransport(createInMemorySyncServer(first.runtime.services));
  synchronizePhones = async () => {
    for (const { runtime } of [first, second, first]) {
      await runSyncCycle({ ...runtime.database, transport });
    }
  };
  await importEvents(SERIES);
  await synchronizePhones();
});

afterEach(() => [first, second].forEach(({ runtime }) => runtime.stop()));

describe('two offline phones', () => {
  test('keep both deletions of different occurrences', async () => {
    deleteOccurrence(first, '2027-02-02');
    deleteOccurrence(second, '2027-02-03');

    await synchronizePhones();

    expect([first, second].map(listOccurrences)).toEqual([
      ['02-01 09:00 Yoga'],
      ['02-01 09:00 Yoga'],
    ]);
  });

  test('keep a deletion and an edit of the series', async () => {
    deleteOccurrence(first, '2027-02-02');
    editSeries(second, { title: 'Swim', time: '18:00' });

    await synchronizePhones();

    expect(listOccurrences(first)).toEqual(['02-01 18:00 Swim', '02-03 18:00 Swim']);
  });

  test('keep a deletion that an earlier app version stored in the series', async () => {
    const { id } = getTarget(first, '2027-02-02').occurrence.event;
    first.records.update('event', id, { excludedStarts: ['2027-02-02T09:00:00.000Z'] });
    deleteOccurrence(second, '2027-02-03');

    await synchronizePhones();

    expect(listOccurrences(first)).toEqual(['02-01 09:00 Yoga']);
  });

  test('keep a deletion when the other phone undid its own', async () => {
    deleteOccurrence(first, '2027-02-02');
    deleteOccurrence(second, '2027-02-02')();

    await synchronizePhones();

    expect(listOccurrences(second)).toEqual(['02-01 09:00 Yoga', '02-03 09:00 Yoga']);
  });
});

test('an Undo after a sync returns the occurrence on the other phone', async () => {
  const undo = deleteOccurrence(first, '2027-02-02');
  await synchronizePhones();

  undo();
  await synchronizePhones();

  expect(listOccurrences(second)).toHaveLength(3);
});

test('a version that ignores isExclusion shows nothing on the deleted date', () => {
  deleteOccurrence(first, '2027-02-02');

  for (const { id } of selectRecords(first.state, 'event')) {
    first.records.update('event', id, { isExclusion: undefined });
  }

  expect(first.describeOccurrences('1901-01-01', '2027-12-31')).toEqual([
    '02-01 09:00 Yoga',
    '02-03 09:00 Yoga',
  ]);
});

test('a link to a deleted occurrence opens the next one', () => {
  const { event } = getTarget(first, '2027-02-01').occurrence;
  deleteOccurrence(first, '2027-02-01');

  const { occurrence } = selectEventTarget(first.state, event, '2027-02-01T09:00:00.000Z');

  expect(occurrence.firstDate).toBe('2027-02-02');
});

test('search finds a series with a deleted occurrence once', async () => {
  deleteOccurrence(first, '2027-02-02');
  editSeries(first, { location: 'Park' });
  const recordSearch = getRecordSearch(first.runtime);

  await recordSearch.build();

  expect(recordSearch.search('park')).toMatchObject([{ results: [{ record: { title: 'Yoga' } }] }]);
});

describe('Recently deleted', () => {
  test('restores a series without its deleted occurrence', async () => {
    deleteOccurrence(first, '2027-02-02');
    deleteOccurrence(first, '2027-02-01', 'all');
    const items = listRecentlyDeleted(first);

    const relatedCount = await restoreDeletedItem(first.records, items[0]);

    expect([items.length, relatedCount]).toEqual([1, 0]);
    expect(listOccurrences(first)).toEqual(['02-01 09:00 Yoga', '02-03 09:00 Yoga']);
  });

  test('restores a series with an occurrence whose deletion was undone', async () => {
    deleteOccurrence(first, '2027-02-02')();
    deleteOccurrence(first, '2027-02-01', 'all');

    await restoreDeletedItem(first.records, listRecentlyDeleted(first)[0]);

    expect(listOccurrences(first)).toHaveLength(3);
  });

  test('restores a moved occurrence', async () => {
    await importEvents(SERIES, MOVED_OCCURRENCE);
    deleteOccurrence(first, '2027-02-02');

    await restoreDeletedItem(first.records, listRecentlyDeleted(first)[0]);

    expect(listOccurrences(first)[1]).toBe('02-02 11:00 Yoga');
  });
});

describe('importing the calendar again', () => {
  test.each([
    ['regular', [SERIES]],
    ['moved', [SERIES, MOVED_OCCURRENCE]],
  ])('leaves a deleted %s occurrence deleted', async (_name, events) => {
    await importEvents(...events);
    deleteOccurrence(first, '2027-02-02');

    await importEvents(...events);

    expect(listOccurrences(first)).toEqual(['02-01 09:00 Yoga', '02-03 09:00 Yoga']);
  });

  test('after an undone import adds every occurrence', async () => {
    deleteOccurrence(first, '2027-02-01', 'all');
    const { journal } = await importEvents(SERIES);
    deleteOccurrence(first, '2027-02-02');
    await journal.undo();

    await importEvents(SERIES);

    expect(listOccurrences(first)).toHaveLength(3);
  });
});
