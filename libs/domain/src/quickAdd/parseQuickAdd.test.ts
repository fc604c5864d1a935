import { describeInTimeZones } from '../../../../tests/timeZones';
import { parseQuickAdd, type QuickAddResult } from './parseQuickAdd';
import type { QuickAddContext } from './QuickAddTypes';

const PROJECTS = [
  { id: 'home', name: 'Home' },
  { id: 'office', name: 'Home office' },
  { id: 'trip', name: 'Lisbon trip' },
];

/** The reference time is Tuesday 12 January 2027 at 14:30. */
function parseText(text: string, context: Partial<QuickAddContext> = {}): QuickAddResult {
  return parseQuickAdd(text, {
    now: new Date('2027-01-12T14:30').getTime(),
    isDayFirst: false,
    projects: PROJECTS,
    rejectedTexts: [],
    ...context,
  });
}

describeInTimeZones('due dates', () => {
  test.each([
    ['Pay rent friday 9am', '2027-01-15T09:00'],
    ['Pay rent tomorrow', '2027-01-13'],
    ['Tomorrow Pay rent', '2027-01-13'],
    ['Pay rent by friday', '2027-01-15'],
    ['Pay rent tuesday', '2027-01-12'],
    ['Pay rent 12 jan', '2027-01-12'],
    ['Pay rent 5 jan', '2028-01-05'],
    ['Pay rent sat', '2027-01-16'],
    ['Pay rent tonight', '2027-01-12'],
    ['Pay rent 17:00', '2027-01-12T17:00'],
    ['Pay rent 8am', '2027-01-13T08:00'],
    ['Pay rent at 3', '2027-01-12T15:00'],
    ['Pay rent tomorrow 05:30', '2027-01-13T05:30'],
    ['Pay rent in 2 hours', '2027-01-12T16:30'],
    ['Pay rent in 10 hours', '2027-01-13T00:30'],
    ['Pay rent in 3 days', '2027-01-15'],
    ['Pay rent next week', '2027-01-19'],
    ['Pay rent 3/4', '2027-03-04'],
  ])('"%s" is due %s', (text, dueAt) => {
    expect(parseText(text)).toMatchObject({ title: 'Pay rent', dueAt });
  });
});

test('reads a date, a project and a priority from one line', () => {
  expect(parseText('Pay rent friday 9am #Home !high')).toMatchObject({
    title: 'Pay rent',
    dueAt: '2027-01-15T09:00',
    project: { value: { id: 'home' } },
    priority: { value: 'high' },
  });
});

test('a day-first locale reads 3/4 as 3 April', () => {
  expect(parseText('Pay rent 3/4', { isDayFirst: true }).dueAt).toBe('2027-04-03');
});

test.each([
  'Buy sun cream',
  'March report',
  'Morning run',
  'Run for 30 minutes',
  'Do it now',
  'Review today’s mail',
  'Read 1/2 of the book',
  'Buy 2 apples',
  'Close ticket #today',
  'Say hello!high',
  'Email about #Garden',
])('"%s" stays a plain title', (text) => {
  expect(parseText(text)).toMatchObject({
    title: text,
    dueAt: null,
    project: null,
    priority: null,
  });
});

test.each([
  ['Pack #lisbon trip', 'trip'],
  ['Pack #lis', 'trip'],
  ['#Home office Pack', 'office'],
  ['#home Pack', 'home'],
])('"%s" belongs to project %s', (text, id) => {
  expect(parseText(text)).toMatchObject({ title: 'Pack', project: { value: { id } } });
});

test('a prefix of two projects selects neither', () => {
  expect(parseText('Pack #Ho').project).toBeNull();
});

test.each([
  ['Gym every day', '2027-01-12', 'FREQ=DAILY'],
  ['Gym every weekday 7am', '2027-01-13T07:00', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
  ['Gym every mon and thu', '2027-01-14', 'FREQ=WEEKLY;BYDAY=MO,TH'],
  ['Gym every other friday', '2027-01-15', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR'],
  ['Gym every 3 months', '2027-01-12', 'FREQ=MONTHLY;INTERVAL=3'],
  ['Gym 31 jan every month', '2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
])('"%s" starts on %s with rule %s', (text, dueAt, repeatRule) => {
  expect(parseText(text)).toMatchObject({ title: 'Gym', dueAt, repeatRule });
});

test.each(['friday', '#Home', '!high', 'every monday'])(
  'rejected "%s" stays in the title',
  (text) => {
    expect(parseText(`Watch ${text}`, { rejectedTexts: [text] })).toMatchObject({
      title: `Watch ${text}`,
      dueAt: null,
    });
  },
);

test('another date is understood after one was rejected', () => {
  expect(
    parseText('Watch Friday Night Lights tomorrow', { rejectedTexts: ['Friday Night'] }),
  ).toMatchObject({
    title: 'Watch Friday Night Lights',
    dueAt: '2027-01-13',
  });
});
