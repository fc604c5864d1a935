import type { Habit } from '@daykeep/domain/habits';
import { useAppSelector } from '@daykeep/state/app';
import { selectActiveHabits, selectArchivedHabits } from '@daykeep/state/habits';
import {
  ActionSheet,
  getCatalogIcon,
  IconButton,
  IconTile,
  ListBody,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SectionHeader,
} from '@daykeep/ui';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { GoalsSection } from '../goals/GoalsSection';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import { HabitCard } from './HabitCard';
import { HabitsEmptyRow } from './HabitsEmptyRow';

const getHabitId = ({ id }: Habit): string => id;
const renderHabit = (habit: Habit): ReactNode => <HabitCard habit={habit} />;

export function GoalsAndHabitsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const refreshProps = usePullToRefresh();
  const habits = useAppSelector(selectActiveHabits);
  const archivedHabits = useAppSelector(selectArchivedHabits);
  const [isMenuVisible, setMenuVisible] = useState(false);
  const addButton = (
    <IconButton icon={Plus} label="Add a goal or habit" onPress={() => setMenuVisible(true)} />
  );
  return (
    <Screen header={{ title: 'Goals & Habits', back, actions: addButton }}>
      <ListBody
        {...refreshProps}
        items={habits}
        getKey={getHabitId}
        renderItem={renderHabit}
        header={
          <>
            <GoalsSection />
            <SectionHeader title="Habits" />
          </>
        }
        empty={<HabitsEmptyRow />}
        footer={archivedHabits.length > 0 && <ArchivedHabitsSection habits={archivedHabits} />}
      />
      <ActionSheet
        title="Add"
        isVisible={isMenuVisible}
        onClose={() => setMenuVisible(false)}
        actions={[
          {
            label: 'New habit',
            description: 'Something to do regularly',
            icon: Repeat,
            onPress: () => navigation.navigate('HabitEditor'),
          },
          {
            label: 'New goal',
            description: 'A target to work toward',
            icon: Target,
            onPress: () => navigation.navigate('GoalEditor'),
          },
        ]}
      />
    </Screen>
  );
}

function ArchivedHabitsSection({ habits }: { habits: readonly Habit[] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Section title={`Archived · ${habits.length}`}>
      <RowGroup>
        {habits.map(({ id, title, icon }) => (
          <ListRow
            key={id}
            title={title}
            leading={<IconTile icon={getCatalogIcon(icon)} />}
            hasChevron
            onPress={() => navigation.navigate('HabitDetail', { habitId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
