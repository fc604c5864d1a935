import { sumCents } from '@daykeep/domain/money';
import { useAppSelector } from '@daykeep/state/app';
import {
  selectAccountBalances,
  selectNetWorthCents,
  type AccountBalance,
} from '@daykeep/state/finance';
import { Button, EmptyState, IconTile, Inline, ListRow, SectionListBody } from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { ImportLink } from '../../common/ImportLink';
import { usePullToRefresh } from '../../common/usePullToRefresh';
import { useAppNavigation } from '../../navigation/hooks';
import { BalanceCard } from '../parts/BalanceCard';
import { Figure } from '../parts/Figure';
import { MoneyText } from '../parts/MoneyText';

export function AccountsView({ viewSwitcher }: { viewSwitcher: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const refreshProps = usePullToRefresh();
  const balances = useAppSelector(selectAccountBalances);
  const netWorthCents = useAppSelector(selectNetWorthCents);
  const debtCents = sumCents(balances, ({ balanceCents }) => Math.max(0, -balanceCents));
  const hasAccounts = balances.length > 0;
  const addAction = { label: 'New account', onPress: () => navigation.navigate('AccountEditor') };

  return (
    <SectionListBody
      {...refreshProps}
      sections={[
        {
          key: 'open',
          title: 'Accounts',
          items: balances.filter(({ account }) => !account.archived),
        },
        {
          key: 'archived',
          title: 'Archived',
          items: balances.filter(({ account }) => account.archived),
        },
      ]}
      getKey={({ account }) => account.id}
      renderItem={(balance) => <AccountRow {...balance} />}
      header={
        <>
          {viewSwitcher}
          {hasAccounts && (
            <BalanceCard label="Net worth" balanceCents={netWorthCents}>
              {debtCents > 0 && (
                <Inline gap="xl" isWrapping>
                  <Figure label="You have" amountCents={netWorthCents + debtCents} />
                  <Figure label="You owe" amountCents={debtCents} />
                </Inline>
              )}
            </BalanceCard>
          )}
        </>
      }
      empty={
        <EmptyState
          icon={Landmark}
          title="No accounts yet"
          message="Add a bank account, a card or cash to follow its balance."
          action={addAction}
        >
          <ImportLink kind="statement" />
        </EmptyState>
      }
      footer={hasAccounts && <Button {...addAction} icon={Plus} variant="text" size="small" />}
    />
  );
}

const AccountRow = memo(function AccountRow({ account, balanceCents }: AccountBalance): ReactNode {
  const navigation = useAppNavigation();
  const isNegative = balanceCents < 0;
  const openTile = (
    <IconTile icon={isNegative ? CreditCard : Landmark} color={isNegative ? 'amber' : 'blue'} />
  );
  return (
    <ListRow
      title={account.name}
      leading={account.archived ? <IconTile icon={Archive} color="slate" /> : openTile}
      trailing={<MoneyText amountCents={balanceCents} color={isNegative ? 'danger' : 'text'} />}
      onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
    />
  );
});
