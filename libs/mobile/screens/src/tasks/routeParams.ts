import type { TaskDraft } from '@daykeep/domain/tasks';

export type TasksRouteParams = {
  Tasks: undefined;
  TaskSearch: undefined;
  /** Without `taskId`, the other parameters are the new task's initial values. */
  TaskEditor:
    { taskId?: string; projectId?: string; dueAt?: string; draft?: TaskDraft } | undefined;
  ProjectDetail: { projectId: string };
  ProjectEditor: { projectId?: string } | undefined;
  ArchivedProjects: undefined;
};
