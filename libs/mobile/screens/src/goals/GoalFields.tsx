import type { GoalDraft, GoalFormValues } from '@daykeep/domain/goals';
import { ColorPicker, FormBody, RowGroup } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateTimeRow } from '../common/DateTimeRow';
import { FormTextField } from '../common/FormTextField';
import { GoalTrackingFields } from './GoalTrackingFields';

interface GoalFieldsProps {
  control: Control<GoalFormValues, unknown, GoalDraft>;
  isNew: boolean;
}

export const GoalFields = memo(function GoalFields({ control, isNew }: GoalFieldsProps): ReactNode {
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const color = useController({ control, name: 'color' }).field;

  return (
    <FormBody>
      <FormTextField
        control={control}
        name="title"
        label="Name"
        placeholder="Read 24 books, save for a trip…"
        autoFocus={isNew}
        returnKeyType="done"
      />
      <GoalTrackingFields control={control} />
      <RowGroup>
        <DateTimeRow
          title="Due date"
          mode="date"
          value={dueDate.value}
          onChange={dueDate.onChange}
          onClear={() => dueDate.onChange(null)}
        />
      </RowGroup>
      <ColorPicker label="Colour" value={color.value} onChange={color.onChange} />
    </FormBody>
  );
});
