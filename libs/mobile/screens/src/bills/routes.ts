import type { RouteTable } from '../navigation/RouteTable';

export const billsRoutes: RouteTable = {};
