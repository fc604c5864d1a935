import type { RouteTable } from '../navigation/RouteTable';
import { ReportsScreen } from './ReportsScreen';

export const reportsRoutes: RouteTable = {
  Reports: { component: ReportsScreen, title: 'Reports' },
};
