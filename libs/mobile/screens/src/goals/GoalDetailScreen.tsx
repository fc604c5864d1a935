import { formatGoalValue, type Goal, type GoalEntry } from '@daykeep/domain/goals';
import { useAppSelector, useFormatter, useRecord, useToday } from '@daykeep/state/app';
import { selectGoalEntries } from '@daykeep/state/goals';
import {
  Button,
  EmptyRow,
  HeaderButton,
  IconButton,
  ListRow,
  Screen,
  SectionListBody,
  Text,
} from '@daykeep/ui';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { useDeleteWithUndo } from '../common/useUndoableWrite';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import type { ScreenProps } from '../navigation/RouteTable';
import { GoalSourceRow } from './GoalSourceRow';
import { GoalSummary } from './GoalSummary';

export function GoalDetailScreen({ route }: ScreenProps<'GoalDetail'>): ReactNode {
  const goal = useRecord('goal', route.params.goalId);
  return goal ? <GoalDetail goal={goal} /> : <MissingRecordScreen />;
}

function GoalDetail({ goal }: { goal: Goal }): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const deleteWithUndo = useDeleteWithUndo();
  const entries = useAppSelector((state) => selectGoalEntries(state, goal));
  const goalId = goal.id;

  function deleteGoal(): void {
    if (deleteWithUndo('goal', goalId, 'Goal deleted')) navigation.goBack();
  }

  const actions = (
    <>
      <IconButton icon={Trash} label="Delete goal" onPress={deleteGoal} />
      <HeaderButton label="Edit" onPress={() => navigation.navigate('GoalEditor', { goalId })} />
    </>
  );
  const logButton = (
    <Button
      label="Log progress"
      icon={Plus}
      onPress={() => navigation.navigate('GoalEntryEditor', { goalId })}
    />
  );
  return (
    <Screen
      header={{ title: goal.title, variant: 'detail', back, actions }}
      footer={!goal.source && logButton}
    >
      <SectionListBody
        sections={[{ key: 'entries', title: `Progress log · ${entries.length}`, items: entries }]}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <GoalEntryRow goal={goal} entry={entry} />}
        header={
          <>
            <Text role="heading" variant="titleLarge">
              {goal.title}
            </Text>
            <GoalSummary goal={goal} />
          </>
        }
        empty={
          goal.source ? (
            <GoalSourceRow source={goal.source} />
          ) : (
            <EmptyRow
              icon={TrendingUp}
              color={goal.color}
              title="Nothing logged yet"
              message="Each step you log shows here with its date."
            />
          )
        }
      />
    </Screen>
  );
}

function GoalEntryRow({ goal, entry }: { goal: Goal; entry: GoalEntry }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatter = useFormatter();
  const sign = entry.amount > 0 ? '+' : '';
  return (
    <ListRow
      title={sign + formatGoalValue(goal, entry.amount, formatter)}
      value={formatter.formatRelativeDate(entry.date, today)}
      hasChevron
      onPress={() => navigation.navigate('GoalEntryEditor', { goalId: goal.id, entryId: entry.id })}
    />
  );
}
