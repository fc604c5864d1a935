import { refundAssistantRequest, reserveAssistantRequest } from '../database/assistantUsage';
import type { Dependencies, ModelOutcome } from '../dependencies';
import { ApiError } from '../errors';
import type { AssistantRequest, AssistantResponse } from '../schemas/assistant';
import { DAY_MS } from '../sync/limits';

const DAILY_REQUEST_LIMIT = 30;

export async function askAssistant(
  { assistantModel, database, clock, logger }: Dependencies,
  ownerId: string,
  request: AssistantRequest,
): Promise<AssistantResponse> {
  if (!assistantModel) throw new ApiError('assistant_unavailable', 'No model is configured.');

  const nowMs = clock.now();
  const utcDay = new Date(nowMs).toISOString().slice(0, 10);
  const resetsAtMs = Date.parse(utcDay) + DAY_MS;
  const requestCount = await reserveAssistantRequest(
    database,
    ownerId,
    utcDay,
    DAILY_REQUEST_LIMIT,
  );
  if (requestCount === undefined) {
    throw new ApiError('assistant_limit', `The limit is ${DAILY_REQUEST_LIMIT} requests a day.`, {
      retryAfterMs: resetsAtMs - nowMs,
    });
  }

  const outcome = await assistantModel
    .generateReply(request)
    .catch((): ModelOutcome => ({ kind: 'failed', reason: 'exception' }));
  if (outcome.kind === 'reply') {
    return {
      text: outcome.text,
      suggestedTasks: outcome.suggestedTasks,
      remainingRequestCount: DAILY_REQUEST_LIMIT - requestCount,
      resetsAt: new Date(resetsAtMs).toISOString(),
    };
  }
  // A refusal is a completed model call, so it is not refunded.
  if (outcome.kind === 'refused')
    throw new ApiError('assistant_refused', 'The model declined the request.');

  await refundAssistantRequest(database, ownerId, utcDay);
  if (outcome.kind === 'timeout') throw new ApiError('assistant_timeout', 'The model timed out.');
  logger.error('Model request failed', { reason: outcome.reason });
  throw new ApiError('assistant_failed', 'The model gave no usable reply.');
}
