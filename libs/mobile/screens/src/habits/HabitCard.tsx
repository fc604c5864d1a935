import { isDateChecked, type Habit } from '@daykeep/domain/habits';
import { useToday } from '@daykeep/state/app';
import {
  Card,
  Checkbox,
  getCatalogIcon,
  Icon,
  IconTile,
  Inline,
  spacing,
  Stack,
  Text,
  Touchable,
} from '@daykeep/ui';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';
import { useCheckHistory, useCurrentStreak, useSetHabitChecked } from './hooks';
import { TickGrid } from './TickGrid';
import { useScheduleLabel } from './useScheduleLabel';

const CHECKBOX_SIZE = 44;
const CARD_PADDING = 14;

export const HabitCard = memo(function HabitCard({ habit }: { habit: Habit }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const history = useCheckHistory(habit.id);
  const streak = useCurrentStreak(habit, history);
  const setChecked = useSetHabitChecked(habit.id);
  const scheduleLabel = useScheduleLabel(habit);
  const summary = streak > 0 ? `${streak}-day streak · ${scheduleLabel}` : scheduleLabel;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${habit.title}, ${summary}`}
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
        style={styles.content}
      >
        <Inline gap="md" style={styles.heading}>
          <IconTile icon={getCatalogIcon(habit.icon)} color={habit.color} />
          <Stack gap="none" flex={1}>
            <Text weight="semibold" numberOfLines={2}>
              {habit.title}
            </Text>
            <Inline gap="xs">
              {streak > 0 && <Icon icon={Flame} color="orange" size={14} />}
              <Text variant="caption" color="textMuted" style={styles.summary}>
                {summary}
              </Text>
            </Inline>
          </Stack>
        </Inline>
        <TickGrid habit={habit} history={history} />
      </Touchable>
      <View style={styles.checkbox}>
        <Checkbox
          key={habit.id}
          label={`${habit.title} today`}
          color={habit.color}
          size={CHECKBOX_SIZE}
          isChecked={isDateChecked(history, today)}
          onChange={(isChecked) => setChecked(today, isChecked)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: spacing.md, padding: CARD_PADDING },
  heading: { minHeight: CHECKBOX_SIZE, paddingRight: CHECKBOX_SIZE + spacing.md },
  summary: { flexShrink: 1 },
  // A sibling of the pressable area, because screen readers skip nested controls.
  checkbox: { position: 'absolute', top: CARD_PADDING, right: CARD_PADDING },
});
