import { useAppSelector } from '@daykeep/state/app';
import {
  prepareTaskSearch,
  searchTasks,
  selectAllOpenTasks,
  selectDoneTasks,
} from '@daykeep/state/tasks';
import { EmptyState, Screen, SearchField } from '@daykeep/ui';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { NoMatchesState } from '../../common/NoMatchesState';
import { useBackAction } from '../../navigation/hooks';
import { TaskList } from './TaskList';

export function TaskSearchScreen(): ReactNode {
  const back = useBackAction();
  const openTasks = useAppSelector(selectAllOpenTasks);
  const doneTasks = useAppSelector(selectDoneTasks);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const openMatches = useMemo(
    () => searchTasks(openTasks, deferredQuery),
    [openTasks, deferredQuery],
  );
  const doneMatches = useMemo(
    () => searchTasks(doneTasks, deferredQuery),
    [doneTasks, deferredQuery],
  );

  useEffect(() => void prepareTaskSearch(openTasks), [openTasks]);
  useEffect(() => void prepareTaskSearch(doneTasks), [doneTasks]);

  const emptyState = deferredQuery ? (
    <NoMatchesState pluralNoun="tasks" />
  ) : (
    <EmptyState icon={Search} title="Find any task" message="Search titles, notes and steps." />
  );
  return (
    <Screen header={{ title: 'Search', variant: 'compact', back }}>
      <TaskList
        openTasks={openMatches}
        doneTasks={doneMatches}
        header={
          <SearchField label="Search tasks" value={query} onChangeText={setQuery} autoFocus />
        }
        empty={emptyState}
      />
    </Screen>
  );
}
