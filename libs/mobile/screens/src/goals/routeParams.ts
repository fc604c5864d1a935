export type GoalsRouteParams = {
  GoalDetail: { goalId: string };
  GoalEditor: { goalId?: string } | undefined;
  GoalEntryEditor: { goalId: string; entryId?: string };
};
