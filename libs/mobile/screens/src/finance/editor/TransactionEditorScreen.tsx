import { usePlatformServices } from '@daykeep/core/platform';
import {
  TRANSACTION_KIND_LABELS,
  type Transaction,
  type TransactionFields,
  type TransactionType,
} from '@daykeep/domain/finance';
import { useRecordRepository } from '@daykeep/state/app';
import { FormBody, SegmentedControl, spacing } from '@daykeep/ui';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { EditorScreen } from '../../common/EditorScreen';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import type { ScreenProps } from '../../navigation/RouteTable';
import { AttachReceiptButton } from '../../receipts/AttachReceiptButton';
import { ReceiptRow } from '../../receipts/ReceiptRow';
import { useReceiptDraft } from '../../receipts/useReceiptDraft';
import type { FinanceRouteParams } from '../routeParams';
import { AmountDisplay, AmountKeypad } from './AmountEntry';
import { BudgetPreview } from './BudgetPreview';
import { CategoryChips } from './CategoryChips';
import { DetailRows } from './DetailRows';
import { SplitParts } from './SplitParts';
import { TransactionActions } from './TransactionActions';
import { changeFormValues, useTransactionForm } from './useTransactionForm';

/** On a narrower screen the header's two actions would cut the full title short. */
const MIN_FULL_TITLE_WIDTH = 360;

const TYPE_OPTIONS = (['expense', 'income', 'transfer', 'refund'] as const).map((value) => ({
  value,
  label: TRANSACTION_KIND_LABELS[value],
}));
const ADJUSTMENT_OPTIONS = [
  { value: 'income', label: 'Raise balance' },
  { value: 'expense', label: 'Lower balance' },
] as const;

interface TransactionEditorProps {
  transaction: Transaction | undefined;
  params: FinanceRouteParams['TransactionEditor'];
}

export function TransactionEditorScreen({ route }: ScreenProps<'TransactionEditor'>): ReactNode {
  const records = useRecordRepository();
  const id = route.params?.transactionId;
  const transaction = useMemo(
    () => (id ? records.get('transaction', id) : undefined),
    [records, id],
  );
  if (id && !transaction) return <MissingRecordScreen />;
  return <TransactionEditor key={id} transaction={transaction} params={route.params} />;
}

function TransactionEditor({ transaction, params }: TransactionEditorProps): ReactNode {
  const records = useRecordRepository();
  const { width } = useWindowDimensions();
  const { haptics } = usePlatformServices();
  const attemptWrite = useAttemptWrite();
  const form = useTransactionForm(transaction, params);
  const type = useWatch({ control: form.control, name: 'type' });
  const isSplit = useWatch({
    control: form.control,
    name: 'splits',
    compute: (splits) => splits.length > 0,
  });
  const [isKeypadVisible, setKeypadVisible] = useState(!isSplit);
  const receipt = useReceiptDraft(transaction, () =>
    setKeypadVisible(form.getValues('amountText') === ''),
  );
  const writeAndClose = useWriteAndClose(form.formState.isDirty || receipt.isDirty);
  const isAdjustment = transaction?.isAdjustment === true;
  const hasCategory = type !== 'transfer' && !isAdjustment;

  function changeType(nextType: TransactionType): void {
    changeFormValues(form, { type: nextType, ...(nextType === 'transfer' && { splits: [] }) });
    if (nextType === 'transfer') setKeypadVisible(true);
  }

  function startSplit(): void {
    const { categoryId, amountText } = form.getValues();
    changeFormValues(form, {
      splits: [
        { categoryId, amountText: '' },
        { categoryId: null, amountText: '' },
      ],
    });
    setKeypadVisible(amountText === '');
  }

  function writeTransaction(fields: TransactionFields): void {
    if (transaction) records.saveEdits('transaction', transaction, fields);
    else records.create('transaction', fields);
    haptics.trigger('success');
  }

  const saveTransaction = form.handleSubmit(
    (formFields) =>
      writeAndClose(() =>
        receipt.saveWithReceipt(formFields, (fields) =>
          attemptWrite(() => writeTransaction(fields)),
        ),
      ),
    (errors) => {
      haptics.trigger('error');
      // On a small phone the keypad would cover the other fields' errors.
      setKeypadVisible(errors.amountText !== undefined);
    },
  );

  const saveAction = {
    label: `Save ${isAdjustment ? 'adjustment' : type}`,
    isLoading: receipt.isDirty && form.formState.isSubmitting,
    onPress: saveTransaction,
  };
  const fullTitle = transaction ? 'Edit transaction' : 'New transaction';
  const actions = (
    <>
      <AttachReceiptButton receipt={receipt} />
      <TransactionActions
        transaction={transaction}
        onSplit={hasCategory && !isSplit ? startSplit : undefined}
        writeAndClose={writeAndClose}
      />
    </>
  );
  return (
    <EditorScreen
      title={width < MIN_FULL_TITLE_WIDTH ? 'Transaction' : fullTitle}
      saveAction={saveAction}
      headerActions={actions}
      footer={isKeypadVisible && <AmountKeypad form={form} />}
    >
      <FormBody style={styles.body}>
        <SegmentedControl<TransactionType>
          label="Type"
          options={isAdjustment ? ADJUSTMENT_OPTIONS : TYPE_OPTIONS}
          value={type}
          onChange={changeType}
        />
        <AmountDisplay form={form} onActivate={() => setKeypadVisible(true)}>
          {hasCategory && !isSplit && <BudgetPreview form={form} savedTransaction={transaction} />}
        </AmountDisplay>
        {hasCategory && !isSplit && <CategoryChips form={form} />}
        {hasCategory && isSplit && (
          <SplitParts form={form} onPartFocus={() => setKeypadVisible(false)} />
        )}
        <ReceiptRow receipt={receipt} />
        <DetailRows form={form} isNew={!transaction} />
      </FormBody>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.sm, paddingBottom: spacing.xs } });
