import type { RouteTable } from '../navigation/RouteTable';

export const passwordsRoutes: RouteTable = {};
