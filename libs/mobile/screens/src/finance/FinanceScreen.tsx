import { getLocalMonth } from '@daykeep/domain/dates';
import { useToday } from '@daykeep/state/app';
import { IconButton, Screen, SegmentedControl } from '@daykeep/ui';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { AccountsView } from './accounts/AccountsView';
import { BudgetsView } from './budgets/BudgetsView';
import { FinanceMenu } from './FinanceMenu';
import { AddTransactionButton } from './parts/AddTransactionButton';
import { MonthTransactionsView } from './transactions/MonthTransactionsView';

const VIEWS = [
  { value: 'budgets', label: 'Budgets' },
  { value: 'transactions', label: 'Transactions' },
  { value: 'accounts', label: 'Accounts' },
] as const;

export function FinanceScreen(): ReactNode {
  const navigation = useAppNavigation();
  const currentMonth = getLocalMonth(useToday());
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('budgets');
  // Null follows the calendar, so the screen moves on when a month ends.
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const month = chosenMonth ?? currentMonth;

  const viewSwitcher = (
    <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
  );
  const monthProps = {
    viewSwitcher,
    month,
    onMonthChange: (nextMonth: string) =>
      setChosenMonth(nextMonth === currentMonth ? null : nextMonth),
  };
  const actions = (
    <>
      <IconButton
        icon={Search}
        label="Search transactions"
        onPress={() =>
          navigation.navigate('TransactionList', {
            title: 'Transactions',
            filter: {},
            focusesSearch: true,
          })
        }
      />
      <FinanceMenu month={month} />
    </>
  );
  return (
    // Each view has its own list, so the key resets the header's collapsed state with it.
    <Screen key={view} header={{ title: 'Finance', actions }} footer={<AddTransactionButton />}>
      {view === 'budgets' && <BudgetsView {...monthProps} />}
      {view === 'transactions' && <MonthTransactionsView {...monthProps} />}
      {view === 'accounts' && <AccountsView viewSwitcher={viewSwitcher} />}
    </Screen>
  );
}
