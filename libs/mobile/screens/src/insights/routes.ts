import type { RouteTable } from '../navigation/RouteTable';
import { InsightsScreen } from './InsightsScreen';

export const insightsRoutes: RouteTable = {
  Insights: { component: InsightsScreen, title: 'Insights' },
};
