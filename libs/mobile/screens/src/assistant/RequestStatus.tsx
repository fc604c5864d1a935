import type { AssistantFailure } from '@daykeep/state/assistant';
import { Banner, IconTile, Inline, Text, useAnnouncement, useTheme } from '@daykeep/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';
import type { RequestState } from './useAssistantRequest';

interface FailureNotice {
  message: string;
  tone: 'info' | 'warning' | 'error';
  remedy?: 'retry' | 'signIn';
}

const FAILURE_NOTICES: Record<AssistantFailure, FailureNotice> = {
  offline: { message: 'Assistant needs a connection.', tone: 'warning', remedy: 'retry' },
  noAccount: {
    message: 'Sign in to use the assistant. It runs on your Daykeep server.',
    tone: 'info',
    remedy: 'signIn',
  },
  signInRequired: {
    message: 'Sign in again to use the assistant.',
    tone: 'warning',
    remedy: 'signIn',
  },
  timeout: { message: 'The assistant took too long to answer.', tone: 'error', remedy: 'retry' },
  refused: {
    message: 'The assistant declined this request. Try again, or ask it another way.',
    tone: 'warning',
    remedy: 'retry',
  },
  dailyLimit: {
    message: 'You’ve used all 30 requests for today. You can ask again tomorrow.',
    tone: 'info',
  },
  notConfigured: {
    message: 'Your server has no assistant set up. Everything else in Daykeep works without it.',
    tone: 'info',
  },
  failed: { message: 'The assistant couldn’t answer just now.', tone: 'error', remedy: 'retry' },
};

function ThinkingIndicator(): ReactNode {
  const { colors } = useTheme();
  useAnnouncement('Thinking');
  return (
    <Inline gap="md">
      <IconTile icon={Sparkles} color="accent" />
      <Text color="textMuted">Thinking…</Text>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
    </Inline>
  );
}

export function RequestStatus({ state }: { state: RequestState }): ReactNode {
  const navigation = useAppNavigation();
  if (state.stage !== 'failed') return state.stage === 'thinking' && <ThinkingIndicator />;

  const { message, tone, remedy } = FAILURE_NOTICES[state.failure];
  const actions = {
    retry: state.retry && { label: 'Retry', onPress: state.retry },
    signIn: { label: 'Open Settings', onPress: () => navigation.navigate('Settings') },
  };
  return <Banner tone={tone} message={message} action={remedy && actions[remedy]} />;
}
