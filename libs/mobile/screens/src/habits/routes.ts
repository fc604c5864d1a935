import type { RouteTable } from '../navigation/RouteTable';

export const habitsRoutes: RouteTable = {};
