import type { AssistantMessage } from '@daykeep/domain/assistant';
import { useRecord } from '@daykeep/state/app';
import { spacing, useTheme } from '@daykeep/ui';
// The package's index also loads its link previews and keyboard view, which are not used here.
import { Chat } from '@flyerhq/react-native-chat-ui/lib/components/Chat';
import { defaultTheme } from '@flyerhq/react-native-chat-ui/lib/theme';
import type { MessageType } from '@flyerhq/react-native-chat-ui/lib/types';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type CellRendererProps } from 'react-native';
import { ChatMessage } from './ChatMessage';

const CHAT_USER = { id: 'user' };

/**
 * Replaces the library's row, which is one accessibility element and would hide a reply's buttons
 * from screen readers.
 */
function MessageCell({
  item,
  style,
  onLayout,
}: CellRendererProps<MessageType.DerivedAny>): ReactNode {
  const message = useRecord('assistantMessage', item.id);
  return (
    <View style={style} onLayout={onLayout}>
      {message && <ChatMessage message={message} />}
    </View>
  );
}

interface ChatListProps {
  /** Newest first. */
  messages: readonly AssistantMessage[];
  /** Shown below the newest message. */
  status: ReactElement;
}

export function ChatList({ messages, status }: ChatListProps): ReactNode {
  const { background } = useTheme().colors;
  const chatMessages = useMemo(
    () =>
      messages.map(({ id, role }): MessageType.Custom => ({
        id,
        type: 'custom',
        author: { id: role },
      })),
    [messages],
  );
  return (
    <Chat
      messages={chatMessages}
      user={CHAT_USER}
      theme={{ ...defaultTheme, colors: { ...defaultTheme.colors, background } }}
      usePreviewData={false}
      disableImageGallery
      // The screen's footer holds the composer, above the keyboard.
      customBottomComponent={() => null}
      onSendPress={() => {}}
      flatListProps={{
        // The library declares the list's item as an array of messages; it is one message.
        CellRendererComponent: MessageCell as never,
        ListHeaderComponent: status,
        ListHeaderComponentStyle: styles.status,
        contentContainerStyle: styles.content,
        keyboardShouldPersistTaps: 'handled',
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its end is the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  status: { paddingVertical: spacing.xs },
});
