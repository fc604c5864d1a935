import { accountRoutes } from './account';
import { assistantRoute } from './assistant';
import { authRoutes } from './auth';
import type { Route } from './defineRoute';
import { healthRoute } from './health';
import { mediaRoutes } from './media';
import { syncRoutes } from './sync';

export const routes: Route[] = [
  ...syncRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...mediaRoutes,
  assistantRoute,
  healthRoute,
];
