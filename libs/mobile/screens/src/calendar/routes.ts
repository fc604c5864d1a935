import type { RouteTable } from '../navigation/RouteTable';

export const calendarRoutes: RouteTable = {};
