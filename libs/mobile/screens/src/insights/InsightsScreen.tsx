import { useAppSelector } from '@daykeep/state/app';
import { selectMonthPartitions } from '@daykeep/state/finance';
import { selectMonthlyTrend } from '@daykeep/state/insights';
import { EmptyState, Screen, ScrollBody } from '@daykeep/ui';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import { AddTransactionButton } from '../finance/parts/AddTransactionButton';
import { useBackAction } from '../navigation/hooks';
import { CashFlowCard } from './CashFlowCard';
import { CategorySpendingCard } from './CategorySpendingCard';
import { NetWorthCard } from './NetWorthCard';

export function InsightsScreen(): ReactNode {
  const back = useBackAction();
  const hasTransactions = useAppSelector((state) => selectMonthPartitions(state).length > 0);
  const trend = useAppSelector(selectMonthlyTrend);
  return (
    <Screen
      header={{ title: 'Insights', back }}
      footer={hasTransactions ? undefined : <AddTransactionButton />}
    >
      <ScrollBody>
        {hasTransactions ? (
          <>
            <CategorySpendingCard />
            <CashFlowCard trend={trend} />
            <NetWorthCard trend={trend} />
          </>
        ) : (
          <EmptyState
            icon={ChartPie}
            title="Nothing to chart yet"
            message="Add a transaction to see where your money goes."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
