export type TasksRouteParams = {
  Tasks: undefined;
  ProjectDetail: { projectId: string };
  TaskEditor: { taskId?: string; projectId?: string; dueAt?: string } | undefined;
};
