import { toEventTimeFields, type EventInput } from '@daykeep/domain/calendar';
import { addLocalDays } from '@daykeep/domain/dates';
import type { SampleContext } from './SampleContext';

interface SampleEvent extends Partial<EventInput> {
  title: string;
  /** Days from today. */
  dayOffset: number;
  extraDayCount?: number;
  /** The start and the end. Absent for an all-day event. */
  times?: [string, string];
}

const SAMPLE_EVENTS: SampleEvent[] = [
  { title: 'Design review', dayOffset: -7, times: ['10:00', '10:45'], repeatRule: 'FREQ=WEEKLY' },
  {
    title: 'Dentist',
    dayOffset: 0,
    times: ['15:30', '16:15'],
    color: 'teal',
    reminderOffsetsMin: [60],
    notes: 'Bring the insurance card.',
  },
  { title: 'Quarterly planning', dayOffset: -6, times: ['13:00', '15:00'], location: 'Room 4' },
  { title: 'Cinema', dayOffset: -4, times: ['19:30', '21:45'], color: 'pink' },
  { title: 'Budget meeting', dayOffset: 2, times: ['11:00', '11:30'], reminderOffsetsMin: [10] },
  {
    title: 'Dinner with friends',
    dayOffset: 3,
    times: ['19:00', '21:30'],
    color: 'pink',
    location: 'Harbour Kitchen',
  },
  {
    title: 'Farmers’ market',
    dayOffset: 4,
    times: ['09:00', '10:30'],
    color: 'amber',
    repeatRule: 'FREQ=WEEKLY;INTERVAL=2',
  },
  {
    title: 'Mum’s birthday',
    dayOffset: 8,
    color: 'pink',
    repeatRule: 'FREQ=YEARLY',
    reminderOffsetsMin: [1440],
  },
  { title: 'Weekend at the coast', dayOffset: 10, extraDayCount: 2, color: 'green' },
];

export async function addSampleCalendar({
  records,
  services,
  today,
}: SampleContext): Promise<void> {
  const { timeZone } = services.locale.getSettings();
  for (const { dayOffset, extraDayCount = 0, times, ...fields } of SAMPLE_EVENTS) {
    const [startTime, endTime] = times ?? ['00:00', '00:00'];
    const start = { date: addLocalDays(today, dayOffset), time: startTime };
    const end = { date: addLocalDays(start.date, extraDayCount), time: endTime };
    records.create('event', {
      ...fields,
      ...toEventTimeFields({ allDay: !times, start, end }, timeZone),
    });
  }
}
