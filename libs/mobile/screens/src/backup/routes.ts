import type { RouteTable } from '../navigation/RouteTable';

export const backupRoutes: RouteTable = {};
