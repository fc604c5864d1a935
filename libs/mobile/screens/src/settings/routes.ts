import type { RouteTable } from '../navigation/RouteTable';

export const settingsRoutes: RouteTable = {};
