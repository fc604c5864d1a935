import type { RouteTable } from '../navigation/RouteTable';

export const notificationsRoutes: RouteTable = {};
