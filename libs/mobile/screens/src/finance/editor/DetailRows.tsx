import { Field, RowGroup } from '@daykeep/ui';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { DateTimeRow } from '../../common/DateTimeRow';
import { AccountPickerRow } from '../accounts/AccountPickerRow';
import { NoteRow } from './NoteRow';
import { changeFormValues, type TransactionForm } from './useTransactionForm';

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
  const isTransfer = type === 'transfer';
  const error = errors.accountId ?? errors.destinationAccountId ?? errors.date ?? errors.note;
  return (
    <Field error={error?.message}>
      <RowGroup>
        <AccountPickerRow
          title={isTransfer ? 'From' : 'Account'}
          accountId={accountId}
          onChange={(id) => changeFormValues(form, { accountId: id })}
        />
        {isTransfer && (
          <AccountPickerRow
            title="To"
            icon={ArrowRight}
            accountId={destinationAccountId}
            onChange={(id) => changeFormValues(form, { destinationAccountId: id })}
          />
        )}
        <DateTimeRow
          title="Date"
          mode="date"
          value={date}
          onChange={(value) => changeFormValues(form, { date: value })}
        />
        <NoteRow form={form} isNew={isNew} />
      </RowGroup>
    </Field>
  );
});
