import { isDateChecked, type Habit } from '@daykeep/domain/habits';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector, useToday } from '@daykeep/state/app';
import { selectLoadStage } from '@daykeep/state/records';
import { getCatalogIcon, IconTile, spacing, Text, Touchable } from '@daykeep/ui';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';
import { useCheckHistory, useCurrentStreak, useSetHabitChecked } from './hooks';

const LARGE_FONT_SCALE = 1.3;

export const HomeHabitButton = memo(function HomeHabitButton({
  habit,
}: {
  habit: Habit;
}): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const history = useCheckHistory(habit.id);
  const streak = useCurrentStreak(habit, history);
  // The checks of earlier months load after Home appears.
  const isStreakKnown = useAppSelector((state) => selectLoadStage(state) === 'complete');
  const setChecked = useSetHabitChecked(habit.id);
  const isChecked = isDateChecked(history, today);
  const streakLabel = isStreakKnown ? formatCount(streak, 'day') : ' ';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${habit.title}, ${streakLabel}`}
      onPress={() => setChecked(today, !isChecked)}
      onLongPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      style={[styles.button, { width: fontScale > LARGE_FONT_SCALE ? '50%' : '25%' }]}
    >
      <IconTile
        icon={isChecked ? Check : getCatalogIcon(habit.icon)}
        color={habit.color}
        shape="circle"
        size={46}
        isSolid={isChecked}
      />
      <Text variant="caption" weight="semibold" numberOfLines={1} style={styles.title}>
        {habit.title}
      </Text>
      <Text variant="micro" weight="regular" color="textMuted" numberOfLines={1}>
        {streakLabel}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: 6 },
  title: { maxWidth: '100%', marginTop: spacing.xs },
});
