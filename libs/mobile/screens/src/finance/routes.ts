import type { RouteTable } from '../navigation/RouteTable';
import { AccountDetailScreen } from './accounts/AccountDetailScreen';
import { AccountEditorScreen } from './accounts/AccountEditorScreen';
import { ReconciliationScreen } from './accounts/ReconciliationScreen';
import { BudgetEditorScreen } from './budgets/BudgetEditorScreen';
import { BudgetsScreen } from './budgets/BudgetsScreen';
import { CategoriesScreen } from './categories/CategoriesScreen';
import { CategoryEditorScreen } from './categories/CategoryEditorScreen';
import { TransactionEditorScreen } from './editor/TransactionEditorScreen';
import { FinanceScreen } from './FinanceScreen';
import { TransactionListScreen } from './transactions/TransactionListScreen';

export const financeRoutes: RouteTable = {
  Finance: { component: FinanceScreen, title: 'Finance' },
  TransactionEditor: {
    component: TransactionEditorScreen,
    title: 'Transaction',
    presentation: 'editor',
  },
  TransactionList: { component: TransactionListScreen, title: 'Transactions' },
  AccountDetail: { component: AccountDetailScreen, title: 'Account' },
  AccountEditor: { component: AccountEditorScreen, title: 'Account', presentation: 'editor' },
  AccountReconciliation: {
    component: ReconciliationScreen,
    title: 'Reconcile',
    presentation: 'editor',
  },
  Budgets: { component: BudgetsScreen, title: 'Budgets' },
  BudgetEditor: { component: BudgetEditorScreen, title: 'Budget', presentation: 'editor' },
  Categories: { component: CategoriesScreen, title: 'Categories' },
  CategoryEditor: { component: CategoryEditorScreen, title: 'Category', presentation: 'editor' },
};
