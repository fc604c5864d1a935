import { checkImport } from '../../../../../dev/testing/checkImport';
import { createCalendarText } from '../../../../../dev/testing/createCalendarText';

const DAILY_SERIES = [
  'UID:a',
  'DTSTART;TZID=Europe/Berlin:20270326T090000',
  'RRULE:FREQ=DAILY;COUNT=3',
];
const SECOND_OCCURRENCE = ['UID:a', 'RECURRENCE-ID:20270327T080000Z'];
const OUTLOOK_ZONE = `BEGIN:VTIMEZONE
TZID:Eastern Standard Time
BEGIN:STANDARD
DTSTART:16010101T020000
TZOFFSETFROM:-0400
TZOFFSETTO:-0500
RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T020000
TZOFFSETFROM:-0500
TZOFFSETTO:-0400
RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE
`;

function createAlarm(trigger: string): string[] {
  return ['BEGIN:VALARM', `TRIGGER${trigger}`, 'END:VALARM'];
}

test.each<[string, string[][], string[]]>([
  [
    'keeps its local time across a clock change',
    [DAILY_SERIES],
    ['2027-03-26T08:00Z', '2027-03-27T08:00Z', '2027-03-28T07:00Z'],
  ],
  [
    'leaves out an excluded date',
    [[...DAILY_SERIES, 'EXDATE:20270326T080000Z,20270327T080000Z']],
    ['2027-03-28T07:00Z'],
  ],
  [
    'has a moved occurrence once',
    [[...SECOND_OCCURRENCE, 'DTSTART:20270330T120000Z'], DAILY_SERIES],
    ['2027-03-26T08:00Z', '2027-03-28T07:00Z', '2027-03-30T12:00Z'],
  ],
  [
    'leaves out a cancelled occurrence',
    [DAILY_SERIES, [...SECOND_OCCURRENCE, 'DTSTART:20270327T080000Z', 'STATUS:CANCELLED']],
    ['2027-03-26T08:00Z', '2027-03-28T07:00Z'],
  ],
  [
    'includes its additional dates',
    [['DTSTART;VALUE=DATE:20270301', 'RDATE;VALUE=DATE:20270309']],
    ['2027-03-01', '2027-03-09'],
  ],
])('a series %s', async (_, events, expectedStarts) => {
  const { occurrenceStarts } = await checkImport(createCalendarText(...events));

  expect(occurrenceStarts).toEqual(expectedStarts);
});

test('an Outlook zone becomes the IANA zone with its rules', async () => {
  const content = createCalendarText(['DTSTART;TZID=Eastern Standard Time:20270701T090000']);

  const { records } = await checkImport(content.replace('BEGIN:VEVENT', `${OUTLOOK_ZONE}$&`));

  expect(records).toMatchObject([
    { timeZone: 'America/New_York', startAt: '2027-07-01T13:00:00.000Z' },
  ]);
});

test('an all-day event ends on the day before its DTEND', async () => {
  const { records } = await checkImport(createCalendarText(['DTSTART:20270301', 'DTEND:20270303']));

  expect(records).toMatchObject([{ allDay: true, startAt: '2027-03-01', endAt: '2027-03-02' }]);
});

test('alarms become reminder offsets within a week', async () => {
  const alarms = [':-PT15M', ';RELATED=END:-PT2H', ':-P2W'].flatMap(createAlarm);

  const { records } = await checkImport(
    createCalendarText(['DTSTART:20270301T090000Z', 'DURATION:PT1H', ...alarms]),
  );

  expect(records).toMatchObject([{ reminderOffsetsMin: [15, 60, 10_080] }]);
});

test('an event in an undefined zone is skipped, and the others are kept', async () => {
  const report = await checkImport(
    createCalendarText(['SUMMARY:Call', 'DTSTART;TZID=Nowhere:20270301T090000'], DAILY_SERIES),
  );

  expect(report).toMatchObject({
    recordCount: 1,
    skippedRows: [{ title: 'Call', reason: 'The file doesn’t define its time zone, “Nowhere”.' }],
  });
});
