import { getAdjustmentFields } from '@daykeep/domain/finance';
import { createAmountTextSchema, parseAmountCents, signedCentsSchema } from '@daykeep/domain/money';
import { useAppSelector, useFormatter, useRecordRepository, useToday } from '@daykeep/state/app';
import { selectAccountBalanceOnDate } from '@daykeep/state/finance';
import { Banner, FormBody, useSnackbar } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { EditorScreen } from '../../common/EditorScreen';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import type { ScreenProps } from '../../navigation/RouteTable';
import { FormAmountField } from '../parts/AmountField';
import { BalanceCard } from '../parts/BalanceCard';

export function ReconciliationScreen({ route }: ScreenProps<'AccountReconciliation'>): ReactNode {
  const { accountId } = route.params;
  const today = useToday();
  // The bank does not know of transactions dated in the future.
  const balanceCents = useAppSelector((state) =>
    selectAccountBalanceOnDate(state, accountId, today),
  );
  if (balanceCents === undefined) return <MissingRecordScreen />;
  return <Reconciliation accountId={accountId} balanceCents={balanceCents} />;
}

function Reconciliation({
  accountId,
  balanceCents,
}: {
  accountId: string;
  balanceCents: number;
}): ReactNode {
  const records = useRecordRepository();
  const today = useToday();
  const { decimalSeparator, formatMoney } = useFormatter();
  const showSnackbar = useSnackbar();
  const writeWithUndo = useUndoableWrite();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ bankBalance: createAmountTextSchema(signedCentsSchema, decimalSeparator) }),
    ),
    defaultValues: { bankBalance: '' },
  });
  const writeAndClose = useWriteAndClose(formState.isDirty);
  const bankBalanceCents = parseAmountCents(
    useWatch({ control, name: 'bankBalance' }),
    decimalSeparator,
  );
  const differenceCents = bankBalanceCents === null ? null : bankBalanceCents - balanceCents;

  function recordDifference(bankBalance: number): boolean {
    const fields = getAdjustmentFields(balanceCents, bankBalance);
    if (!fields) {
      showSnackbar({ message: 'The balances match' });
      return true;
    }
    return writeWithUndo('Balance adjusted', () => {
      const { id } = records.create('transaction', { ...fields, accountId, date: today });
      return () => records.remove('transaction', id);
    });
  }

  const submit = handleSubmit(({ bankBalance }) =>
    writeAndClose(() => recordDifference(bankBalance)),
  );
  return (
    <EditorScreen
      title="Reconcile"
      saveAction={{
        label: differenceCents === 0 ? 'Done' : 'Record the difference',
        onPress: submit,
      }}
    >
      <FormBody>
        <BalanceCard label="Balance in Daykeep today" balanceCents={balanceCents} />
        <FormAmountField
          control={control}
          name="bankBalance"
          label="Balance at your bank"
          allowsNegative
          autoFocus
          onSubmitEditing={() => void submit()}
        />
        {differenceCents === 0 && (
          <Banner message="The balances match. There is nothing to record." />
        )}
        {differenceCents ? (
          <Banner
            title={`Difference: ${formatMoney(differenceCents, { showsPlusSign: true })}`}
            message="It is recorded as a balance adjustment, which counts as neither spending nor income."
          />
        ) : null}
      </FormBody>
    </EditorScreen>
  );
}
