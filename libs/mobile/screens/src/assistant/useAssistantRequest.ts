import { useRuntime } from '@daykeep/state/app';
import {
  askAssistant,
  findRequestBlocker,
  getAssistantSettings,
  type AssistantFailure,
  type AssistantQuestion,
} from '@daykeep/state/assistant';
import { useConfirm } from '@daykeep/ui';
import { useRef, useState } from 'react';
import { useAttemptWrite } from '../common/useAttemptWrite';

export type RequestState =
  | { stage: 'idle' | 'thinking' }
  | { stage: 'failed'; failure: AssistantFailure; retry?: () => void };

const CONSENT_PROMPT = {
  title: 'Before you ask',
  message:
    'Daykeep sends your question and the titles and times of the events, tasks and habits it needs to your Daykeep server. A typed question also sends your budget left. The server passes this to its model and keeps none of it.\n\nNotes, documents and passwords are never sent.',
  confirmLabel: 'Send',
  cancelLabel: 'Not now',
};

interface AssistantRequest {
  state: RequestState;
  /** Resolves to whether the question was added to the chat. */
  submitQuestion(question: AssistantQuestion): Promise<boolean>;
  resetState(): void;
}

export function useAssistantRequest(): AssistantRequest {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const attemptWrite = useAttemptWrite();
  const [state, setState] = useState<RequestState>({ stage: 'idle' });
  const isRequestActive = useRef(false);

  async function requestReply(question: AssistantQuestion): Promise<void> {
    if (isRequestActive.current) return;
    isRequestActive.current = true;
    setState({ stage: 'thinking' });
    const failure = await askAssistant(runtime, question).catch(() => 'failed' as const);
    isRequestActive.current = false;
    const retry = (): Promise<void> => requestReply(question);
    setState(failure ? { stage: 'failed', failure, retry } : { stage: 'idle' });
  }

  async function requestConsent(): Promise<boolean> {
    const settings = getAssistantSettings(runtime.device);
    if (settings.get().hasConsent) return true;
    const isGiven = await confirm(CONSENT_PROMPT);
    return isGiven && attemptWrite(() => settings.update({ hasConsent: true }));
  }

  async function submitQuestion(question: AssistantQuestion): Promise<boolean> {
    const failure = findRequestBlocker(runtime);
    if (failure) {
      setState({ stage: 'failed', failure });
      return false;
    }
    if (isRequestActive.current) return false;
    setState({ stage: 'idle' });
    if (!(await requestConsent())) return false;
    const isSaved = attemptWrite(() =>
      runtime.database.records.create('assistantMessage', { role: 'user', ...question }),
    );
    if (isSaved) void requestReply(question);
    return isSaved;
  }

  return { state, submitQuestion, resetState: () => setState({ stage: 'idle' }) };
}
