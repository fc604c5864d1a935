import type { QuickAddResult } from '@daykeep/domain/quickAdd';
import { describeRepeatRule } from '@daykeep/domain/recurrence';
import { formatDueAt, getDueDate } from '@daykeep/domain/tasks';
import { useFormatter, useToday } from '@daykeep/state/app';
import { createStyles, Icon, Text, Touchable, ChipGroup, type IconComponent } from '@daykeep/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PRIORITY_LABELS } from '../taskLabels';

interface QuickAddChipsProps {
  result: QuickAddResult;
  onReject: (matchedText: string) => void;
}

/** Shows what the add bar understood. Pressing a chip keeps its words in the title. */
export function QuickAddChips({ result, onReject }: QuickAddChipsProps): ReactNode {
  const today = useToday();
  const formatter = useFormatter();
  const { dueAt, repeatRule, due, repeat, project, priority } = result;
  if (!due && !repeat && !project && !priority) return null;
  return (
    <ChipGroup label="Understood as">
      {due && dueAt && (
        <MatchChip
          icon={Calendar}
          label={formatDueAt(dueAt, today, formatter)}
          onPress={() => onReject(due.text)}
        />
      )}
      {repeat && repeatRule && dueAt && (
        <MatchChip
          icon={Repeat}
          label={describeRepeatRule(repeatRule, getDueDate(dueAt))}
          onPress={() => onReject(repeat.text)}
        />
      )}
      {project && (
        <MatchChip
          icon={Folder}
          label={project.value.name}
          onPress={() => onReject(project.text)}
        />
      )}
      {priority && (
        <MatchChip
          icon={Flag}
          label={PRIORITY_LABELS[priority.value]}
          onPress={() => onReject(priority.text)}
        />
      )}
    </ChipGroup>
  );
}

function MatchChip(props: { icon: IconComponent; label: string; onPress: () => void }): ReactNode {
  const { icon, label, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Remove ${label}`}
      accessibilityHint="Keeps the words in the title"
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon icon={icon} color="accent" size={14} />
        <Text
          variant="caption"
          weight="semibold"
          color="accent"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon icon={X} color="accent" size={14} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 7,
    borderRadius: radii.chip,
    backgroundColor: colors.accentSurface,
  },
  label: { flexShrink: 1 },
}));
