import type { RouteTable } from '../navigation/RouteTable';
import { GoalDetailScreen } from './GoalDetailScreen';
import { GoalEditorScreen } from './GoalEditorScreen';
import { GoalEntryEditorScreen } from './GoalEntryEditorScreen';

export const goalsRoutes: RouteTable = {
  GoalDetail: { component: GoalDetailScreen, title: 'Goal' },
  GoalEditor: { component: GoalEditorScreen, title: 'Goal', presentation: 'editor' },
  GoalEntryEditor: { component: GoalEntryEditorScreen, title: 'Entry', presentation: 'editor' },
};
