import type { RouteTable } from '../navigation/RouteTable';

export const importRoutes: RouteTable = {};
