import type { RouteTable } from '../navigation/RouteTable';
import { ImportScreen } from './ImportScreen';

export const importRoutes: RouteTable = {
  Import: { component: ImportScreen, title: 'Import', presentation: 'fullScreen' },
};
