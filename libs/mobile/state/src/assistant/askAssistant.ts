import { ApiError, type ApiErrorCode, type AssistantResponse } from '@daykeep/api-client';
import { buildSummary, type AssistantIntent, type TaskSuggestion } from '@daykeep/domain/assistant';
import { createDueAt, taskSchema } from '@daykeep/domain/tasks';
import type { Runtime } from '../app';
import { getAssistantSettings } from './assistantSettings';
import { selectDayFacts } from './selectDayFacts';

export interface AssistantQuestion {
  intent: AssistantIntent;
  /** What the user typed, or the label of the chip they chose. */
  text: string;
}

export type AssistantFailure =
  | 'offline'
  | 'noAccount'
  | 'signInRequired'
  | 'timeout'
  | 'refused'
  | 'dailyLimit'
  | 'notConfigured'
  | 'failed';

const FAILURES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, AssistantFailure>> = {
  unauthorized: 'signInRequired',
  account_deleted: 'signInRequired',
  timeout: 'timeout',
  assistant_timeout: 'timeout',
  assistant_refused: 'refused',
  assistant_limit: 'dailyLimit',
  assistant_unavailable: 'notConfigured',
};

/** Returns why no request can be sent now, or null. */
export function findRequestBlocker({ services, database }: Runtime): AssistantFailure | null {
  if (!services.networkMonitor.isConnected()) return 'offline';
  return database.syncSettings.get().account ? null : 'noAccount';
}

/** Sends the question with its summary and stores the reply. Rejects if it cannot be stored. */
export async function askAssistant(
  runtime: Runtime,
  { intent, text }: AssistantQuestion,
): Promise<AssistantFailure | null> {
  const { database, device, store } = runtime;
  const blocker = findRequestBlocker(runtime);
  if (blocker) return blocker;

  const summary = buildSummary(intent, selectDayFacts(store.getState()));
  const sent = { summary, message: intent === 'free' ? text : undefined };
  let reply: AssistantResponse;
  try {
    reply = await database.api.askAssistant({ intent, ...sent });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return findRequestBlocker(runtime) ?? FAILURES_BY_ERROR_CODE[error.code] ?? 'failed';
  }

  const suggestions = createSuggestions(runtime, reply);
  database.records.create('assistantMessage', {
    role: 'assistant',
    intent,
    text: reply.text,
    suggestions,
    sent,
  });
  const { remainingRequestCount, resetsAt } = reply;
  getAssistantSettings(device).update({ quota: { remainingRequestCount, resetsAt } });
  return null;
}

/** Leaves out a suggestion that could not be saved as a task. */
function createSuggestions({ services }: Runtime, reply: AssistantResponse): TaskSuggestion[] {
  return reply.suggestedTasks
    .map(({ title, dueDate, dueTime }) => ({
      title,
      dueAt: dueDate && createDueAt(dueDate, dueTime),
    }))
    .filter((fields) => taskSchema.safeParse(fields).success)
    .map((fields) => ({ ...fields, taskId: services.crypto.createUuid() }));
}
