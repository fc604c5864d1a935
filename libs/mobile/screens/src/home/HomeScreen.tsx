import { useFormatter, useToday } from '@daykeep/state/app';
import { Screen, ScrollBody } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { HomeBillsSection } from '../bills/HomeBillsSection';
import { HomeScheduleSection } from '../calendar/HomeScheduleSection';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { HomeBudgetCard } from '../finance/HomeBudgetCard';
import { HomeHabitsSection } from '../habits/HomeHabitsSection';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { SearchButton } from '../search/SearchButton';
import { SyncBanner } from '../sync/SyncBanner';
import { HomeTasksSection } from '../tasks/HomeTasksSection';
import { HomePromptBar } from './HomePromptBar';

/** Shown before the deferred partitions are loaded: see `RecordDefinition.isLoadDeferred`. */
export function HomeScreen(): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const refreshProps = usePullToRefresh();
  const actions = (
    <>
      <SearchButton />
      <NotificationsButton />
    </>
  );
  return (
    <Screen
      header={{ title: 'Today', eyebrow: formatDate(today, 'full'), actions }}
      footer={<HomePromptBar />}
    >
      <ScrollBody {...refreshProps}>
        <SyncBanner />
        <HomeBudgetCard />
        <HomeScheduleSection />
        <HomeTasksSection />
        <HomeBillsSection />
        <HomeHabitsSection />
      </ScrollBody>
    </Screen>
  );
}
