export type HabitsRouteParams = {
  GoalsAndHabits: undefined;
  HabitDetail: { habitId: string };
  HabitEditor: { habitId?: string } | undefined;
};
