import type { AssistantModel } from '../src/dependencies';
import type { AssistantIntent, SuggestedTask } from '../src/schemas/assistant';

const REPLY_TEXTS: Record<AssistantIntent, string> = {
  plan: 'Start with whatever is overdue, while your head is fresh. Keep your longest free stretch for the one task that matters most, and put small errands together after lunch. Leave the last half hour to close the day and look at tomorrow.',
  focus:
    'Pick one task and give it 25 minutes with your phone in another room. If something else comes to mind, jot it down and carry on. Then take five minutes away from the screen.',
  wellness:
    'Take a ten-minute walk outside between two things on your list, and have a glass of water when you get back. Choose a time to stop this evening and keep to it.',
  prioritize:
    'First, anything overdue that someone else is waiting for. Next, the high-priority task that is due soonest. Whatever has no date can wait until those two are done.',
  free: 'Choose the smallest next step and give it a time today. Once it is on your list, it is much easier to start.',
};

function getPlanTasks(summary: string): SuggestedTask[] {
  const localDate = summary.split('\n')[0]?.match(/\d{4}-\d{2}-\d{2}/)?.[0] ?? null;
  return [
    { title: 'Take a 15-minute walk', dueDate: localDate, dueTime: null },
    { title: "Review tomorrow's schedule", dueDate: localDate, dueTime: localDate && '17:30' },
  ];
}

/** Replies by intent, and refuses a message that contains "refuse". */
export const cannedModel: AssistantModel = {
  async generateReply({ intent, summary, message }) {
    if (message?.toLowerCase().includes('refuse')) return { kind: 'refused' };
    return {
      kind: 'reply',
      text: REPLY_TEXTS[intent],
      suggestedTasks: intent === 'plan' ? getPlanTasks(summary) : [],
    };
  },
};
