export type BillsRouteParams = {
  Bills: undefined;
  BillEditor: { billId?: string } | undefined;
};
