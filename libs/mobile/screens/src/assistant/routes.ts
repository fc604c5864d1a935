import type { RouteTable } from '../navigation/RouteTable';
import { AssistantScreen } from './AssistantScreen';

export const assistantRoutes: RouteTable = {
  Assistant: { component: AssistantScreen, title: 'Assistant', presentation: 'fullScreen' },
};
