import { Field, ListRow, RowGroup } from '@daykeep/ui';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { DateTimeRow } from '../../common/DateTimeRow';
import { AccountPickerRow } from '../accounts/AccountPickerRow';
import { DetailCell, DetailCellGroup } from './DetailCells';
import { NoteRow } from './NoteRow';
import { changeFormValues, type TransactionForm } from './useTransactionForm';

/** In a shorter window the keypad would cover the last rows. */
const MIN_HEIGHT_FOR_ROWS = 800;
/** Larger text does not fit in a cell, so it keeps the rows and scrolls. */
const MAX_CELL_FONT_SCALE = 1.15;

export const DetailRows = memo(function DetailRows({
  form,
  isNew,
}: {
  form: TransactionForm;
  isNew: boolean;
}): ReactNode {
  const { control } = form;
  const [type, accountId, destinationAccountId, date] = useWatch({
    control,
    name: ['type', 'accountId', 'destinationAccountId', 'date'],
  });
  const { errors } = useFormState({ control });
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_HEIGHT_FOR_ROWS && fontScale <= MAX_CELL_FONT_SCALE;
  const Group = isCompact ? DetailCellGroup : RowGroup;
  const Row = isCompact ? DetailCell : ListRow;
  const isTransfer = type === 'transfer';
  const error = errors.accountId ?? errors.destinationAccountId ?? errors.date ?? errors.note;
  return (
    <Field error={error?.message}>
      <Group>
        <AccountPickerRow
          Row={Row}
          title={isTransfer ? 'From' : 'Account'}
          accountId={accountId}
          onChange={(id) => changeFormValues(form, { accountId: id })}
        />
        {isTransfer && (
          <AccountPickerRow
            Row={Row}
            title="To"
            icon={ArrowRight}
            accountId={destinationAccountId}
            onChange={(id) => changeFormValues(form, { destinationAccountId: id })}
          />
        )}
        <DateTimeRow
          Row={Row}
          title="Date"
          mode="date"
          value={date}
          onChange={(value) => changeFormValues(form, { date: value })}
        />
        <NoteRow Row={Row} form={form} isNew={isNew} />
      </Group>
    </Field>
  );
});
