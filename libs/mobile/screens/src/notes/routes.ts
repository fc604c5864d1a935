import type { RouteTable } from '../navigation/RouteTable';

export const notesRoutes: RouteTable = {};
