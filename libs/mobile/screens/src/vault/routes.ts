import type { RouteTable } from '../navigation/RouteTable';

export const vaultRoutes: RouteTable = {};
