import { MAX_QUESTION_LENGTH } from '@daykeep/domain/assistant';
import type { AssistantQuestion } from '@daykeep/state/assistant';
import { Chip, ChipGroup, IconButton, TextField } from '@daykeep/ui';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Heart from 'lucide-react-native/icons/heart';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ChipScroller } from '../common/ChipScroller';

const QUICK_REQUESTS = [
  { intent: 'plan', label: 'Plan my day', icon: Sun, iconColor: 'amber' },
  { intent: 'focus', label: 'Focus tip', icon: Crosshair, iconColor: 'blue' },
  { intent: 'wellness', label: 'Wellness', icon: Heart, iconColor: 'pink' },
  { intent: 'prioritize', label: 'Prioritize', icon: ListOrdered, iconColor: 'teal' },
] as const;

interface ComposerProps {
  isBusy: boolean;
  /** Resolves to whether the question was taken. If not, the typed text stays. */
  onSubmit: (question: AssistantQuestion) => Promise<boolean>;
}

export function Composer({ isBusy, onSubmit }: ComposerProps): ReactNode {
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > MAX_QUESTION_LENGTH;
  const canSend = text !== '' && !isTooLong && !isBusy;

  async function sendDraft(): Promise<void> {
    if (canSend && (await onSubmit({ intent: 'free', text }))) setDraft('');
  }

  // With large text, wrapped chips would take a line each from the conversation.
  const ChipContainer = useWindowDimensions().fontScale > 1.3 ? ChipScroller : ChipGroup;
  return (
    <>
      {draft === '' && (
        <ChipContainer label="Suggestions">
          {QUICK_REQUESTS.map(({ intent, ...chipProps }) => (
            <Chip
              key={intent}
              {...chipProps}
              isDisabled={isBusy}
              onPress={() => onSubmit({ intent, text: chipProps.label })}
            />
          ))}
        </ChipContainer>
      )}
      <TextField
        label="Ask about your day"
        isLabelHidden
        placeholder="Ask about your day"
        returnKeyType="send"
        submitBehavior="submit"
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={sendDraft}
        error={isTooLong ? `Use ${MAX_QUESTION_LENGTH} characters or fewer.` : null}
        trailing={
          <IconButton
            icon={ArrowUp}
            label="Send question"
            variant="primary"
            isDisabled={!canSend}
            onPress={sendDraft}
          />
        }
      />
    </>
  );
}
