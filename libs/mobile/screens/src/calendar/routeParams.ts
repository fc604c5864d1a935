export type CalendarRouteParams = {
  Calendar: undefined;
  EventEditor: { eventId?: string; occurrenceStartAt?: string; date?: string } | undefined;
};
