import { z } from 'zod';
import type { ModelConfig } from '../config';
import type { AssistantModel, ModelOutcome } from '../dependencies';
import { suggestedTaskSchema, type SuggestedTask } from '../schemas/assistant';
import { buildMessages, MAX_SUGGESTED_TASK_COUNT, REPLY_JSON_SCHEMA } from './assistantPrompt';

/** Below the app's 20 s, so that the app receives the 504. */
const MODEL_TIMEOUT_MS = 18_000;
const MAX_REPLY_TOKENS = 700;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });
const refusalSchema = z.object({ refused: z.literal(true) });
const replySchema = z.object({
  text: z.string().trim().min(1).max(8000),
  suggestedTasks: z.array(z.unknown()),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Drops invalid tasks, so that one of them does not cost the user the whole reply. */
function selectValidTasks(candidates: unknown[]): SuggestedTask[] {
  return candidates
    .flatMap((candidate) => suggestedTaskSchema.safeParse(candidate).data ?? [])
    .map((task) => (task.dueDate === null ? { ...task, dueTime: null } : task))
    .slice(0, MAX_SUGGESTED_TASK_COUNT);
}

function parseCompletion(body: string): ModelOutcome {
  const choice = completionSchema.safeParse(parseJson(body)).data?.choices[0];
  if (!choice) return { kind: 'failed', reason: 'malformed completion' };
  if (choice.message.refusal || choice.finish_reason === 'content_filter')
    return { kind: 'refused' };
  if (choice.finish_reason === 'length') return { kind: 'failed', reason: 'truncated reply' };

  const content = parseJson(choice.message.content ?? '');
  if (refusalSchema.safeParse(content).success) return { kind: 'refused' };
  const reply = replySchema.safeParse(content).data;
  if (!reply) return { kind: 'failed', reason: 'malformed reply' };
  return {
    kind: 'reply',
    text: reply.text,
    suggestedTasks: selectValidTasks(reply.suggestedTasks),
  };
}

/** A client for an OpenAI-compatible model server, such as llama.cpp, Ollama or vLLM. */
export function createChatCompletionsModel(
  { baseUrl, modelName, apiKey }: ModelConfig,
  timeoutMs = MODEL_TIMEOUT_MS,
): AssistantModel {
  const url = `${baseUrl.replace(/(\/v1)?\/?$/, '')}/v1/chat/completions`;
  return {
    async generateReply(request) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: {
            'Content-Type': 'application/json',
            ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
          },
          body: JSON.stringify({
            model: modelName,
            messages: buildMessages(request),
            stream: false,
            max_tokens: MAX_REPLY_TOKENS,
            response_format: {
              type: 'json_schema',
              json_schema: { name: 'assistant_reply', strict: true, schema: REPLY_JSON_SCHEMA },
            },
          }),
          // The summary goes to the configured server only.
          redirect: 'manual',
          signal,
        });
        const body = await response.text();
        return response.ok
          ? parseCompletion(body)
          : { kind: 'failed', reason: `HTTP ${response.status}` };
      } catch {
        return signal.aborted
          ? { kind: 'timeout' }
          : { kind: 'failed', reason: 'connection error' };
      }
    },
  };
}
