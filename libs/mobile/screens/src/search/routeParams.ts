export type SearchRouteParams = {
  Search: undefined;
};
