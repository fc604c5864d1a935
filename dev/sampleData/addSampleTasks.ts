import { addLocalDays, getWeekdayIndex, parseLocalDate } from '@daykeep/domain/dates';
import type { RecordInput } from '@daykeep/domain/records';
import type { SampleContext } from './SampleContext';

const SATURDAY_INDEX = 6;

export async function addSampleTasks({ records, today }: SampleContext): Promise<void> {
  const work = records.create('project', { name: 'Work', color: 'blue' }).id;
  const home = records.create('project', { name: 'Home', color: 'amber' }).id;
  const trip = records.create('project', { name: 'Lisbon trip', color: 'pink' }).id;
  const getDate = (dayOffset: number): string => addLocalDays(today, dayOffset);
  const saturday = getDate(SATURDAY_INDEX - getWeekdayIndex(today) || 7);

  const openTasks: RecordInput<'task'>[] = [
    { title: 'Pay water bill', projectId: home, dueAt: getDate(-2), priority: 'high' },
    {
      title: 'Send the Q4 report',
      projectId: work,
      dueAt: `${today}T17:00`,
      reminderOffsetsMin: [0],
    },
    {
      title: 'Renew passport',
      projectId: trip,
      dueAt: getDate(3),
      priority: 'med',
      notes: 'The office closes at 4 on Fridays.',
      checklist: [
        { id: 'photos', title: 'Get photos taken', isDone: true },
        { id: 'form', title: 'Fill in the form', isDone: false },
        { id: 'fee', title: 'Pay the fee', isDone: false },
      ],
    },
    {
      title: 'Water the plants',
      projectId: home,
      dueAt: saturday,
      repeat: { rule: 'FREQ=WEEKLY;BYDAY=SA', startAt: saturday },
    },
    { title: 'Book the flat', projectId: trip, dueAt: getDate(8) },
    { title: 'Plan the team offsite', projectId: work, dueAt: getDate(14) },
    { title: 'Draft the roadmap', projectId: work, dueAt: getDate(6), status: 'doing' },
    { title: 'Update the onboarding guide', projectId: work, status: 'doing' },
    { title: 'Fix the hallway light', projectId: home },
    { title: 'Make a packing list', projectId: trip },
  ];
  const doneTasks: [title: string, projectId: string, dayOffset: number][] = [
    ['Review the design brief', work, 0],
    ['Submit expenses', work, 0],
    ['Book flights', trip, -1],
    ['Prepare the demo', work, -1],
    ['Take out the recycling', home, -2],
    ['Close the December books', work, -4],
    ['Request time off', trip, -5],
    ['Write the weekly update', work, -6],
    ['Order a new monitor', work, -8],
  ];

  await records.store.forEachInBatches(openTasks, (task) => records.create('task', task));
  await records.store.forEachInBatches(doneTasks, ([title, projectId, dayOffset]) => {
    const doneAt = parseLocalDate(getDate(dayOffset), '08:30').toISOString();
    records.create('task', { title, projectId, status: 'done', doneAt });
  });
}
