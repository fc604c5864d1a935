import type { RouteTable } from '../navigation/RouteTable';

export const reportsRoutes: RouteTable = {};
