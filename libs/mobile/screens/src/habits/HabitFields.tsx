import type { habitSchema } from '@daykeep/domain/habits';
import type { RecordInput } from '@daykeep/domain/records';
import { ColorPicker, FormBody, IconPicker, RowGroup, type CatalogIconName } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { DateTimeRow } from '../common/DateTimeRow';
import { FormTextField } from '../common/FormTextField';
import { HabitScheduleField } from './HabitScheduleField';

const HABIT_ICON_NAMES: readonly CatalogIconName[] = [
  'repeat',
  'book-open',
  'footprints',
  'glass-water',
  'languages',
  'dumbbell',
  'bike',
  'apple',
  'moon',
  'sun',
  'brain',
  'pill',
  'heart-pulse',
  'pencil',
  'music',
  'sprout',
  'graduation-cap',
  'piggy-bank',
  'house',
  'paw-print',
  'users',
];

interface HabitFieldsProps {
  control: Control<RecordInput<'habit'>, unknown, z.output<typeof habitSchema>>;
  isNew: boolean;
}

export const HabitFields = memo(function HabitFields({
  control,
  isNew,
}: HabitFieldsProps): ReactNode {
  const reminderTime = useController({ control, name: 'reminderTime' }).field;
  const color = useController({ control, name: 'color' }).field;
  const icon = useController({ control, name: 'icon' }).field;

  return (
    <FormBody>
      <FormTextField
        control={control}
        name="title"
        label="Name"
        placeholder="Read, walk, drink water…"
        autoFocus={isNew}
        returnKeyType="done"
      />
      <HabitScheduleField control={control} />
      <RowGroup>
        <DateTimeRow
          title="Reminder"
          mode="time"
          value={reminderTime.value ?? null}
          onChange={reminderTime.onChange}
          onClear={() => reminderTime.onChange(null)}
        />
      </RowGroup>
      <ColorPicker label="Colour" value={color.value} onChange={color.onChange} />
      <IconPicker
        label="Icon"
        names={HABIT_ICON_NAMES}
        color={color.value}
        value={icon.value}
        onChange={icon.onChange}
      />
    </FormBody>
  );
});
