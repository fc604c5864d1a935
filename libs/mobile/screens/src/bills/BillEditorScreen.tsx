import type { Bill } from '@daykeep/domain/bills';
import { useRecordRepository } from '@daykeep/state/app';
import { FormBody, SegmentedControl } from '@daykeep/ui';
import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { EditorScreen } from '../common/EditorScreen';
import { FormTextField } from '../common/FormTextField';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { useDeleteWithUndo } from '../common/useUndoableWrite';
import { useWriteAndClose } from '../common/useWriteAndClose';
import { FormAmountField } from '../finance/parts/AmountField';
import type { ScreenProps } from '../navigation/RouteTable';
import { BillDetailRows } from './BillDetailRows';
import { BILL_LABELS } from './billLabels';
import { useBillForm } from './useBillForm';

const TYPE_OPTIONS = (['expense', 'income'] as const).map((value) => ({
  value,
  label: BILL_LABELS[value].noun,
}));

export function BillEditorScreen({ route }: ScreenProps<'BillEditor'>): ReactNode {
  const records = useRecordRepository();
  const billId = route.params?.billId;
  const bill = useMemo(() => (billId ? records.get('bill', billId) : undefined), [records, billId]);
  return billId && !bill ? <MissingRecordScreen /> : <BillEditor key={billId} bill={bill} />;
}

function BillEditor({ bill }: { bill: Bill | undefined }): ReactNode {
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const { control, formState, handleSubmit, setFocus } = useBillForm(bill);
  const type = useController({ control, name: 'type' }).field;
  const writeAndClose = useWriteAndClose(formState.isDirty);
  const noun = BILL_LABELS[type.value].noun.toLowerCase();

  const saveBill = handleSubmit((fields) =>
    writeAndClose(() =>
      attemptWrite(() =>
        bill ? records.saveEdits('bill', bill, fields) : records.create('bill', fields),
      ),
    ),
  );

  const deleteAction = bill && {
    label: `Delete ${noun}`,
    onPress: () =>
      writeAndClose(() => deleteWithUndo('bill', bill.id, 'Deleted. Past transactions stay.')),
  };
  return (
    <EditorScreen
      title={`${bill ? 'Edit' : 'New'} ${noun}`}
      saveAction={{ label: `Save ${noun}`, onPress: saveBill }}
      deleteAction={deleteAction}
    >
      <FormBody>
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={type.value}
          onChange={type.onChange}
        />
        <FormTextField
          control={control}
          name="title"
          label="Name"
          placeholder={type.value === 'income' ? 'Salary' : 'Rent'}
          autoFocus={!bill}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('amountText')}
        />
        <FormAmountField control={control} name="amountText" label="Amount" />
        <BillDetailRows control={control} />
      </FormBody>
    </EditorScreen>
  );
}
