import type { AssistantMessage } from '@daykeep/domain/assistant';
import { createStyles, IconTile, Inline, Sheet, Stack, Text, Touchable } from '@daykeep/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MarkdownView } from '../markdown/MarkdownView';
import { SuggestedTasks } from './SuggestedTasks';

function SentDataLink({ sent }: { sent: NonNullable<AssistantMessage['sent']> }): ReactNode {
  const styles = useStyles();
  const [isSheetVisible, setSheetVisible] = useState(false);
  return (
    <>
      <Touchable role="button" onPress={() => setSheetVisible(true)} style={styles.link}>
        <Text variant="caption" color="textMuted" style={styles.linkText}>
          See what was sent
        </Text>
      </Touchable>
      <Sheet
        title="What was sent"
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      >
        <Text variant="small" color="textMuted">
          This is everything your server received for this reply. It kept none of it.
        </Text>
        <View style={styles.sentText}>
          {sent.message && <Text variant="small">Your question: {sent.message}</Text>}
          <Text variant="small">{sent.summary}</Text>
        </View>
      </Sheet>
    </>
  );
}

export const ChatMessage = memo(function ChatMessage({
  message,
}: {
  message: AssistantMessage;
}): ReactNode {
  const styles = useStyles();
  const { role, text, suggestions = [], sent } = message;
  if (role === 'user') {
    return (
      <View style={styles.question}>
        <Text color="onPrimary" selectable>
          {text}
        </Text>
      </View>
    );
  }
  return (
    <Inline align="flex-start" gap="md">
      <IconTile icon={Sparkles} color="accent" />
      <Stack flex={1} gap="none">
        <Stack>
          <MarkdownView source={text} />
          {suggestions.length > 0 && <SuggestedTasks suggestions={suggestions} />}
        </Stack>
        {sent && <SentDataLink sent={sent} />}
      </Stack>
    </Inline>
  );
});

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  link: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: sizes.touchTarget },
  linkText: { textDecorationLine: 'underline' },
  sentText: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
