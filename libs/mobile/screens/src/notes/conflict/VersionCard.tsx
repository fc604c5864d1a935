import {
  findDifferenceOffset,
  findDifferingLines,
  formatTags,
  type Note,
} from '@daykeep/domain/notes';
import { getExcerpt } from '@daykeep/domain/search';
import { formatCount } from '@daykeep/domain/text';
import { applyOpacity, Badge, Button, Card, createStyles, Inline, Stack, Text } from '@daykeep/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { EditedTime } from '../EditedTime';

const MAX_LINE_COUNT = 6;
/** A longer line is shown from where it starts to differ. */
const MAX_WHOLE_LINE_LENGTH = 160;

interface VersionCardProps {
  note: Note;
  otherNote: Note;
  onKeep: () => void;
}

export function VersionCard({ note, otherNote, onKeep }: VersionCardProps): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const name = note.conflictOfId === otherNote.id ? 'Conflict copy' : 'Current version';
  return (
    <Card aria-label={name}>
      <Stack>
        <Inline justify="space-between" isWrapping>
          {name === 'Conflict copy' ? (
            <Badge label={name} tone="warning" icon={TriangleAlert} />
          ) : (
            <Badge label={name} tone="accent" />
          )}
          <EditedTime updatedAt={note.updatedAt} />
        </Inline>
        <Stack gap="none">
          <Text variant="title">{note.title}</Text>
          {note.tags.length > 0 && (
            <Text variant="caption" weight="medium" color="accent">
              {formatTags(note.tags)}
            </Text>
          )}
        </Stack>
        <DifferingLines body={note.body} otherBody={otherNote.body} />
        <Inline isWrapping>
          <Button
            label="Read in full"
            variant="outline"
            size="small"
            onPress={() => navigation.push('NoteDetail', { noteId: note.id })}
            style={styles.button}
          />
          <Button
            label="Keep only this"
            variant="secondary"
            size="small"
            onPress={onKeep}
            style={styles.button}
          />
        </Inline>
      </Stack>
    </Card>
  );
}

function DifferingLines({ body, otherBody }: { body: string; otherBody: string }): ReactNode {
  const styles = useStyles();
  const [lines, otherLines] = useMemo(
    () => [findDifferingLines(body, otherBody), findDifferingLines(otherBody, body)],
    [body, otherBody],
  );
  const shortenLine = (line: string): string =>
    line.length <= MAX_WHOLE_LINE_LENGTH
      ? line
      : getExcerpt(line, findDifferenceOffset(line, otherLines.slice(0, MAX_LINE_COUNT)));
  return (
    <Stack gap="xs">
      <Text variant="caption" color="textMuted">
        {lines.length > 0 ? 'Only in this version' : 'The other version has every line of this one'}
      </Text>
      {lines.slice(0, MAX_LINE_COUNT).map((line, index) => (
        <Text key={index} variant="small" style={styles.line}>
          {shortenLine(line)}
        </Text>
      ))}
      {lines.length > MAX_LINE_COUNT && (
        <Text variant="caption" color="textMuted">
          and {formatCount(lines.length - MAX_LINE_COUNT, 'more line')}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: { flexGrow: 1 },
  line: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.checkbox,
    backgroundColor: applyOpacity(colors.amber, 0.13),
  },
}));
