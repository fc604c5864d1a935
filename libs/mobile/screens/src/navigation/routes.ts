import { assistantRoutes } from '../assistant/routes';
import { backupRoutes } from '../backup/routes';
import { billsRoutes } from '../bills/routes';
import { calendarRoutes } from '../calendar/routes';
import { financeRoutes } from '../finance/routes';
import { goalsRoutes } from '../goals/routes';
import { habitsRoutes } from '../habits/routes';
import { importRoutes } from '../import/routes';
import { insightsRoutes } from '../insights/routes';
import { notesRoutes } from '../notes/routes';
import { notificationsRoutes } from '../notifications/routes';
import { passwordsRoutes } from '../passwords/routes';
import { reportsRoutes } from '../reports/routes';
import { searchRoutes } from '../search/routes';
import { settingsRoutes } from '../settings/routes';
import { tasksRoutes } from '../tasks/routes';
import { vaultRoutes } from '../vault/routes';
import { HomeScreen } from '../home/HomeScreen';
import { MoreScreen } from '../more/MoreScreen';
import type { RouteTable } from './RouteTable';

export const routes: RouteTable = {
  Home: { component: HomeScreen, title: 'Today' },
  More: { component: MoreScreen, title: 'More' },
  ...assistantRoutes,
  ...backupRoutes,
  ...billsRoutes,
  ...calendarRoutes,
  ...financeRoutes,
  ...goalsRoutes,
  ...habitsRoutes,
  ...importRoutes,
  ...insightsRoutes,
  ...notesRoutes,
  ...notificationsRoutes,
  ...passwordsRoutes,
  ...reportsRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...tasksRoutes,
  ...vaultRoutes,
};
