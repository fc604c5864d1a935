import { useAppSelector, useRecord } from '@daykeep/state/app';
import { selectAccountBalanceCents, useAccountTransactions } from '@daykeep/state/finance';
import { Button, EmptyState, IconButton, Inline, Screen } from '@daykeep/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Receipt from 'lucide-react-native/icons/receipt';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { ImportLink } from '../../common/ImportLink';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { AddTransactionButton } from '../parts/AddTransactionButton';
import { BalanceCard } from '../parts/BalanceCard';
import { TransactionsByDayBody } from '../transactions/TransactionsByDayBody';
import { AccountMenu } from './AccountMenu';

export function AccountDetailScreen({ route }: ScreenProps<'AccountDetail'>): ReactNode {
  const { accountId } = route.params;
  const navigation = useAppNavigation();
  const back = useBackAction();
  const account = useRecord('account', accountId);
  const balanceCents = useAppSelector((state) => selectAccountBalanceCents(state, accountId));
  const filter = useMemo(() => ({ accountIds: [accountId] }), [accountId]);
  const { transactions, loadNextPage } = useAccountTransactions(accountId);
  const [isMenuVisible, setMenuVisible] = useState(false);
  if (!account || balanceCents === undefined) return <MissingRecordScreen />;

  const actions = (
    <>
      <IconButton
        icon={Search}
        label="Search this account"
        onPress={() =>
          navigation.push('TransactionList', { title: 'Transactions', filter, focusesSearch: true })
        }
      />
      <IconButton icon={Ellipsis} label="Account menu" onPress={() => setMenuVisible(true)} />
    </>
  );
  return (
    <Screen
      header={{
        title: account.name,
        eyebrow: account.archived ? 'Archived' : undefined,
        back,
        actions,
      }}
      footer={!account.archived && <AddTransactionButton accountId={accountId} />}
    >
      <TransactionsByDayBody
        transactions={transactions}
        filter={filter}
        onEndReached={loadNextPage}
        header={
          <BalanceCard label="Balance" balanceCents={balanceCents}>
            <Inline>
              <Button
                label="Reconcile"
                icon={Scale}
                variant="secondary"
                size="small"
                onPress={() => navigation.navigate('AccountReconciliation', { accountId })}
              />
            </Inline>
          </BalanceCard>
        }
        empty={
          <EmptyState
            icon={Receipt}
            title="No transactions yet"
            message="Money that enters or leaves this account shows here."
          >
            <ImportLink kind="statement" />
          </EmptyState>
        }
      />
      <AccountMenu
        account={account}
        isVisible={isMenuVisible}
        onClose={() => setMenuVisible(false)}
      />
    </Screen>
  );
}
