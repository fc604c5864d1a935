import type { RouteTable } from '../navigation/RouteTable';

export const financeRoutes: RouteTable = {};
