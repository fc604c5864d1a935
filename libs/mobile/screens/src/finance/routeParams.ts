export type FinanceRouteParams = {
  Finance: undefined;
  TransactionEditor: { transactionId?: string; accountId?: string } | undefined;
};
