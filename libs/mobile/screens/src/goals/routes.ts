import type { RouteTable } from '../navigation/RouteTable';

export const goalsRoutes: RouteTable = {};
