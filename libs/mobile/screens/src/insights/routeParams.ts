export type InsightsRouteParams = {
  Insights: undefined;
};
