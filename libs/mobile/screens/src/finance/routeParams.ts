import type { TransactionFilter } from '@daykeep/domain/finance';

export type FinanceRouteParams = {
  Finance: undefined;
  TransactionEditor:
    | {
        transactionId?: string;
        accountId?: string;
        /** Starts a refund from the fields of this expense. */
        refundedTransactionId?: string;
      }
    | undefined;
  TransactionList: { title: string; filter: TransactionFilter; focusesSearch?: boolean };
  AccountDetail: { accountId: string };
  AccountEditor: { accountId?: string } | undefined;
  AccountReconciliation: { accountId: string };
  Budgets: { month: string };
  BudgetEditor: { month: string; categoryId?: string };
  Categories: undefined;
  CategoryEditor: { categoryId?: string } | undefined;
};
