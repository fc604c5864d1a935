export type ImportRouteParams = {
  Import: { kind?: 'statement' | 'passwords' | 'calendar' | 'notes' | 'tasks' } | undefined;
};
