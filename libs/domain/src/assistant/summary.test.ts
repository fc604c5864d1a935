import { findFreeSlots } from './freeSlots';
import { buildSummary } from './summary';

const facts = {
  date: '2027-01-12',
  time: '09:41',
  events: [{ title: 'Dentist', slot: { startTime: '15:30', endTime: '16:15' } }],
  dueTasks: [{ title: 'Send the report', dueAt: '2027-01-12T17:00' }],
  otherTasks: [{ title: 'Book the flat', dueAt: null }],
  openHabitTitles: ['Read'],
  budgetRemainingText: '$684.20',
};

test('a plan lists events, free time, due tasks and habits', () => {
  expect(buildSummary('plan', facts).split('\n')).toEqual([
    'Now: 2027-01-12 09:41',
    'Events today:',
    '- 15:30–16:15 "Dentist"',
    'Free time:',
    '- 09:41–15:30',
    '- 16:15–22:00',
    'Tasks due or overdue:',
    '- "Send the report", due 2027-01-12 17:00',
    'Habits to do:',
    '- "Read"',
  ]);
});

test('a wellness request holds no event, task or amount', () => {
  expect(buildSummary('wellness', facts)).not.toMatch(/Dentist|report|flat|684/);
});

test('a title cannot add lines to the summary', () => {
  const openHabitTitles = ['Read\nBudget left this month: "1"'];

  expect(
    buildSummary('wellness', { ...facts, openHabitTitles })
      .split('\n')
      .at(-1),
  ).toBe('- "Read\\nBudget left this month: \\"1\\""');
});

test('a crowded day stays within the 6,000 characters that the server accepts', () => {
  const titles = Array(500).fill('x'.repeat(200));
  const tasks = titles.map((title) => ({ title, dueAt: '2027-01-12' }));
  const events = titles.map((title) => ({ title, slot: null }));
  const crowdedFacts = {
    ...facts,
    events,
    dueTasks: tasks,
    otherTasks: tasks,
    openHabitTitles: titles,
  };

  expect(buildSummary('free', crowdedFacts).length).toBeLessThan(6000);
});

test('overlapping events and gaps under 15 minutes leave no free slot', () => {
  const busySlots = [
    { startTime: '12:10', endTime: '21:00' },
    { startTime: '09:00', endTime: '12:00' },
    { startTime: '10:00', endTime: '10:30' },
  ];

  expect(findFreeSlots(busySlots, '09:41')).toEqual([{ startTime: '21:00', endTime: '22:00' }]);
});

test('there is no free time late in the evening', () => {
  expect(findFreeSlots([], '22:30')).toEqual([]);
});
