import type { RouteTable } from '../navigation/RouteTable';
import { SearchScreen } from './SearchScreen';

export const searchRoutes: RouteTable = {
  Search: { component: SearchScreen, title: 'Search' },
};
