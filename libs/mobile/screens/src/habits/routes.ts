import type { RouteTable } from '../navigation/RouteTable';
import { GoalsAndHabitsScreen } from './GoalsAndHabitsScreen';
import { HabitDetailScreen } from './HabitDetailScreen';
import { HabitEditorScreen } from './HabitEditorScreen';

export const habitsRoutes: RouteTable = {
  GoalsAndHabits: { component: GoalsAndHabitsScreen, title: 'Goals & Habits' },
  HabitDetail: { component: HabitDetailScreen, title: 'Habit' },
  HabitEditor: { component: HabitEditorScreen, title: 'Habit', presentation: 'editor' },
};
