import type { SeriesScope } from '@daykeep/domain/tasks';
import { useChoice } from '@daykeep/ui';

/** Returns a function that asks which occurrences an action covers. Null means cancelled. */
export function useSeriesScope(): (action: 'save' | 'delete') => Promise<SeriesScope | null> {
  const requestChoice = useChoice();
  return (action) => {
    const isDestructive = action === 'delete';
    return requestChoice<SeriesScope>({
      title: isDestructive ? 'Delete a repeating task' : 'Change a repeating task',
      choices: [
        { value: 'single', label: 'Only this task', isDestructive },
        { value: 'following', label: 'This and following tasks', isDestructive },
      ],
    });
  };
}
