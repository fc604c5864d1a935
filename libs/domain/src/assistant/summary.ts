import { findFreeSlots, type TimeSlot } from './freeSlots';
import type { AssistantIntent } from './records';

// With these limits a summary stays under the server's 6,000 characters.
const MAX_SECTION_LENGTH = 1100;
const MAX_TITLE_LENGTH = 80;

/** The allowlist: a summary is built from these values and can hold nothing else. */
export interface DayFacts {
  date: string;
  time: string;
  /** `slot` is null for an all-day event. */
  events: { title: string; slot: TimeSlot | null }[];
  /** Overdue and today's tasks, then the rest, each in the order of the task list. */
  dueTasks: { title: string; dueAt: string | null }[];
  otherTasks: { title: string; dueAt: string | null }[];
  openHabitTitles: string[];
  budgetRemainingText: string | null;
}

/** A JSON string keeps a title on one line and apart from the summary's own words. */
function quoteTitle(title: string): string {
  return JSON.stringify(title.slice(0, MAX_TITLE_LENGTH));
}

function formatSlot({ startTime, endTime }: TimeSlot): string {
  return `${startTime}–${endTime}`;
}

function formatTask({ title, dueAt }: DayFacts['dueTasks'][number]): string {
  return dueAt ? `${quoteTitle(title)}, due ${dueAt.replace('T', ' ')}` : quoteTitle(title);
}

function formatSection(heading: string, lines: string[]): string {
  let text = lines.length > 0 ? `${heading}:` : `${heading}: none`;
  for (const [index, line] of lines.entries()) {
    if (text.length + line.length > MAX_SECTION_LENGTH) {
      return `${text}\n- and ${lines.length - index} more`;
    }
    text += `\n- ${line}`;
  }
  return text;
}

const SECTIONS = {
  events: ({ events }) =>
    formatSection(
      'Events today',
      events.map(
        ({ title, slot }) => `${slot ? formatSlot(slot) : 'all day'} ${quoteTitle(title)}`,
      ),
    ),
  freeTime: ({ events, time }) => {
    const busySlots = events.flatMap(({ slot }) => slot ?? []);
    return formatSection('Free time', findFreeSlots(busySlots, time).map(formatSlot));
  },
  dueTasks: ({ dueTasks }) => formatSection('Tasks due or overdue', dueTasks.map(formatTask)),
  otherTasks: ({ otherTasks }) => formatSection('Other open tasks', otherTasks.map(formatTask)),
  habits: ({ openHabitTitles }) => formatSection('Habits to do', openHabitTitles.map(quoteTitle)),
  budget: ({ budgetRemainingText }) =>
    `Budget left this month: ${budgetRemainingText ?? 'not set'}`,
} satisfies Record<string, (facts: DayFacts) => string>;

const SECTION_NAMES_BY_INTENT: Record<AssistantIntent, (keyof typeof SECTIONS)[]> = {
  plan: ['events', 'freeTime', 'dueTasks', 'habits'],
  focus: ['freeTime', 'dueTasks'],
  wellness: ['freeTime', 'habits'],
  prioritize: ['dueTasks', 'otherTasks'],
  free: ['events', 'freeTime', 'dueTasks', 'otherTasks', 'habits', 'budget'],
};

export function buildSummary(intent: AssistantIntent, facts: DayFacts): string {
  const sections = SECTION_NAMES_BY_INTENT[intent].map((name) => SECTIONS[name](facts));
  return [`Now: ${facts.date} ${facts.time}`, ...sections].join('\n');
}
