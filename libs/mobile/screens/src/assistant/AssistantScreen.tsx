import { formatCount } from '@daykeep/domain/text';
import { useAppSelector, useRuntime } from '@daykeep/state/app';
import {
  clearChatHistory,
  getAssistantSettings,
  selectChatMessages,
  useAssistantSettings,
  useRemainingRequestCount,
} from '@daykeep/state/assistant';
import {
  EmptyState,
  IconButton,
  Screen,
  ScrollBody,
  StaticBody,
  Text,
  useConfirm,
  useSnackbar,
} from '@daykeep/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { getWriteErrorMessage, useAttemptWrite } from '../common/useAttemptWrite';
import { useBackAction } from '../navigation/hooks';
import { ChatList } from './ChatList';
import { Composer } from './Composer';
import { RequestStatus } from './RequestStatus';
import { useAssistantRequest } from './useAssistantRequest';

export function AssistantScreen(): ReactNode {
  return useAssistantSettings().isEnabled ? <AssistantChat /> : <AssistantTurnedOff />;
}

function AssistantChat(): ReactNode {
  const back = useBackAction();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { records } = useRuntime().database;
  const messages = useAppSelector(selectChatMessages);
  const remainingRequestCount = useRemainingRequestCount();
  const { state, submitQuestion, resetState } = useAssistantRequest();
  const isThinking = state.stage === 'thinking';

  async function confirmClearHistory(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear the conversation?',
      message: 'All questions and replies are removed from your devices. Tasks you added stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    resetState();
    await clearChatHistory(records, messages).catch((error: unknown) =>
      showSnackbar({ message: getWriteErrorMessage(error) }),
    );
  }

  const actions = messages.length > 0 && (
    <IconButton
      icon={Trash}
      label="Clear conversation"
      isDisabled={isThinking}
      onPress={confirmClearHistory}
    />
  );
  return (
    <Screen
      header={{ title: 'Assistant', variant: 'compact', back, actions }}
      footer={<Composer isBusy={isThinking} onSubmit={submitQuestion} />}
    >
      {messages.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon={Sparkles}
            color="accent"
            title="What can I help with?"
            message="Ask about your day, or start with one of the requests below."
          />
          <RequestStatus state={state} />
        </ScrollBody>
      ) : (
        <StaticBody>
          {remainingRequestCount !== null && (
            <Text variant="caption" color="textMuted" align="center">
              {formatCount(remainingRequestCount, 'request')} left today
            </Text>
          )}
          <ChatList messages={messages} status={<RequestStatus state={state} />} />
        </StaticBody>
      )}
    </Screen>
  );
}

function AssistantTurnedOff(): ReactNode {
  const back = useBackAction();
  const attemptWrite = useAttemptWrite();
  const settings = getAssistantSettings(useRuntime().device);
  return (
    <Screen header={{ title: 'Assistant', variant: 'compact', back }}>
      <ScrollBody>
        <EmptyState
          icon={Sparkles}
          color="slate"
          title="The assistant is off"
          message="Nothing is sent while it’s off."
          action={{
            label: 'Turn on',
            onPress: () => attemptWrite(() => settings.update({ isEnabled: true })),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
