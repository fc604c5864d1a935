import type { RouteTable } from '../navigation/RouteTable';
import { BillEditorScreen } from './BillEditorScreen';
import { BillsScreen } from './BillsScreen';

export const billsRoutes: RouteTable = {
  Bills: { component: BillsScreen, title: 'Bills' },
  BillEditor: { component: BillEditorScreen, title: 'Bill', presentation: 'editor' },
};
