import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AssistantRouteParams } from '../assistant/routeParams';
import type { BackupRouteParams } from '../backup/routeParams';
import type { BillsRouteParams } from '../bills/routeParams';
import type { CalendarRouteParams } from '../calendar/routeParams';
import type { FinanceRouteParams } from '../finance/routeParams';
import type { GoalsRouteParams } from '../goals/routeParams';
import type { HabitsRouteParams } from '../habits/routeParams';
import type { ImportRouteParams } from '../import/routeParams';
import type { InsightsRouteParams } from '../insights/routeParams';
import type { NotesRouteParams } from '../notes/routeParams';
import type { NotificationsRouteParams } from '../notifications/routeParams';
import type { PasswordsRouteParams } from '../passwords/routeParams';
import type { ReportsRouteParams } from '../reports/routeParams';
import type { SearchRouteParams } from '../search/routeParams';
import type { SettingsRouteParams } from '../settings/routeParams';
import type { TasksRouteParams } from '../tasks/routeParams';
import type { VaultRouteParams } from '../vault/routeParams';

export type TabParams = {
  HomeTab: undefined;
  TasksTab: undefined;
  CalendarTab: undefined;
  FinanceTab: undefined;
  MoreTab: undefined;
};

export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Home: undefined;
  More: undefined;
} & AssistantRouteParams &
  BackupRouteParams &
  BillsRouteParams &
  CalendarRouteParams &
  FinanceRouteParams &
  GoalsRouteParams &
  HabitsRouteParams &
  ImportRouteParams &
  InsightsRouteParams &
  NotesRouteParams &
  NotificationsRouteParams &
  PasswordsRouteParams &
  ReportsRouteParams &
  SearchRouteParams &
  SettingsRouteParams &
  TasksRouteParams &
  VaultRouteParams;

export type RouteName = keyof RouteParams;
