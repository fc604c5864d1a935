import type { RouteTable } from '../navigation/RouteTable';

export const insightsRoutes: RouteTable = {};
