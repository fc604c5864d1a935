export type ReportsRouteParams = {
  Reports: undefined;
};
