import type { RouteTable } from '../navigation/RouteTable';

export const tasksRoutes: RouteTable = {};
