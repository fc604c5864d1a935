import type { RouteTable } from '../navigation/RouteTable';
import { TaskEditorScreen } from './editor/TaskEditorScreen';
import { TaskSearchScreen } from './list/TaskSearchScreen';
import { TasksScreen } from './list/TasksScreen';
import { ArchivedProjectsScreen } from './projects/ArchivedProjectsScreen';
import { ProjectDetailScreen } from './projects/ProjectDetailScreen';
import { ProjectEditorScreen } from './projects/ProjectEditorScreen';

export const tasksRoutes: RouteTable = {
  Tasks: { component: TasksScreen, title: 'Tasks' },
  TaskSearch: { component: TaskSearchScreen, title: 'Search' },
  TaskEditor: { component: TaskEditorScreen, title: 'Task', presentation: 'editor' },
  ProjectDetail: { component: ProjectDetailScreen, title: 'Project' },
  ProjectEditor: { component: ProjectEditorScreen, title: 'Project', presentation: 'editor' },
  ArchivedProjects: { component: ArchivedProjectsScreen, title: 'Archived' },
};
