import { Field, RowGroup } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DateTimeRow } from '../common/DateTimeRow';
import { AccountPickerRow } from '../finance/accounts/AccountPickerRow';
import { CategoryPickerRow } from '../finance/categories/CategoryPickerRow';
import { RepeatRow } from '../recurrence/RepeatRow';
import { BillReminderRow } from './BillReminderRow';
import type { BillForm } from './useBillForm';

export const BillDetailRows = memo(function BillDetailRows({
  control,
}: Pick<BillForm, 'control'>): ReactNode {
  const startDate = useController({ control, name: 'startDate' });
  const account = useController({ control, name: 'accountId' });
  const repeatRule = useController({ control, name: 'repeatRule' }).field;
  const reminder = useController({ control, name: 'reminderDaysBefore' }).field;
  const category = useController({ control, name: 'categoryId' }).field;
  return (
    <>
      <Field error={startDate.fieldState.error?.message}>
        <RowGroup>
          <DateTimeRow
            title="Next due"
            mode="date"
            value={startDate.field.value}
            onChange={startDate.field.onChange}
          />
          <RepeatRow
            value={repeatRule.value}
            startDate={startDate.field.value}
            onChange={repeatRule.onChange}
            isRequired
          />
          <BillReminderRow value={reminder.value} onChange={reminder.onChange} />
        </RowGroup>
      </Field>
      <Field error={account.fieldState.error?.message}>
        <RowGroup>
          <AccountPickerRow accountId={account.field.value} onChange={account.field.onChange} />
          <CategoryPickerRow categoryId={category.value} onChange={category.onChange} />
        </RowGroup>
      </Field>
    </>
  );
});
