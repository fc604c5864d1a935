import type { RouteTable } from '../navigation/RouteTable';

export const searchRoutes: RouteTable = {};
