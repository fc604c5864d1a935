import type { Note } from '@daykeep/domain/notes';
import { Badge, spacing, Stack, Text, Touchable } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/hooks';
import { ConflictBanner } from '../conflict/ConflictBanner';
import { EditedTime } from '../EditedTime';

export function NoteHeading({ note }: { note: Note }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <Stack gap="none">
        <Text role="heading" variant="titleLarge" maxFontSizeMultiplier={1.5} selectable>
          {note.title}
        </Text>
        <EditedTime updatedAt={note.updatedAt} />
      </Stack>
      {note.tags.length > 0 && (
        <View style={styles.tags}>
          {note.tags.map((tag) => (
            <Touchable
              key={tag}
              accessibilityHint="Shows the notes with this tag"
              onPress={() => navigation.push('Notes', { tag })}
              style={styles.tag}
            >
              <Badge label={`#${tag}`} tone="accent" />
            </Touchable>
          ))}
        </View>
      )}
      <ConflictBanner note={note} />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than the badges, and supply the space around them.
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  tag: { justifyContent: 'center', maxWidth: '100%' },
});
