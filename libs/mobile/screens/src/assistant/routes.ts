import type { RouteTable } from '../navigation/RouteTable';

export const assistantRoutes: RouteTable = {};
