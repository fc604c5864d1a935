import type { RouteTable } from '../navigation/RouteTable';
import { CalendarScreen } from './CalendarScreen';
import { EventEditorScreen } from './editor/EventEditorScreen';

export const calendarRoutes: RouteTable = {
  Calendar: { component: CalendarScreen, title: 'Calendar' },
  EventEditor: { component: EventEditorScreen, title: 'Event', presentation: 'editor' },
};
