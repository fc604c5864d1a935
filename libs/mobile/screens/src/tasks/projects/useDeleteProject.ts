import type { Project } from '@daykeep/domain/tasks';
import { formatCount } from '@daykeep/domain/text';
import { useRecordRepository } from '@daykeep/state/app';
import type { RecordsState } from '@daykeep/state/records';
import { deleteProject, restoreProject, selectProjectTasks } from '@daykeep/state/tasks';
import { useChoice } from '@daykeep/ui';
import { useStore } from 'react-redux';
import { useUndoableBatch } from '../useUndoableBatch';

/** Returns a function that asks about a project's tasks, and resolves to whether it deleted. */
export function useDeleteProject(): (project: Project) => Promise<boolean> {
  const store = useStore<{ records: RecordsState }>();
  const records = useRecordRepository();
  const requestChoice = useChoice();
  const runUndoableBatch = useUndoableBatch();

  return async ({ id, name }) => {
    const tasks = selectProjectTasks(store.getState(), id);
    const choice =
      tasks.length === 0
        ? 'keepTasks'
        : await requestChoice({
            title: `Delete “${name}”?`,
            message: `It has ${formatCount(tasks.length, 'task')}. Tasks that you keep stay in your list without a project.`,
            choices: [
              { value: 'keepTasks', label: 'Delete project, keep tasks' },
              { value: 'deleteTasks', label: 'Delete project and tasks', isDestructive: true },
            ],
          });
    if (!choice) return false;

    const taskIds = choice === 'deleteTasks' ? tasks.map((task) => task.id) : [];
    return runUndoableBatch(
      'Project deleted',
      () => deleteProject(records, id, taskIds),
      () => restoreProject(records, id, taskIds),
    );
  };
}
