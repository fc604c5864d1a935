import { habitSchema, type Habit } from '@daykeep/domain/habits';
import { COLOR_NAMES, type RecordInput } from '@daykeep/domain/records';
import { useAppSelector, useRecordRepository } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import { ColorPicker, FormBody, IconPicker, RowGroup, type CatalogIconName } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DateTimeRow } from '../common/DateTimeRow';
import { EditorScreen } from '../common/EditorScreen';
import { FormTextField } from '../common/FormTextField';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { useWriteAndClose } from '../common/useWriteAndClose';
import type { ScreenProps } from '../navigation/RouteTable';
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

export function HabitEditorScreen({ route }: ScreenProps<'HabitEditor'>): ReactNode {
  const records = useRecordRepository();
  const habitId = route.params?.habitId;
  const [loadedHabit] = useState(() => (habitId ? records.get('habit', habitId) : undefined));
  if (habitId && !loadedHabit) return <MissingRecordScreen />;
  return <HabitEditor loadedHabit={loadedHabit} />;
}

function HabitEditor({ loadedHabit }: { loadedHabit: Habit | undefined }): ReactNode {
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const habitCount = useAppSelector((state) => selectRecordCount(state, 'habit'));
  const defaultValues: RecordInput<'habit'> = {
    title: loadedHabit?.title ?? '',
    frequency: loadedHabit?.frequency ?? 'daily',
    chosenDays: loadedHabit?.chosenDays ?? [],
    reminderTime: loadedHabit?.reminderTime ?? null,
    icon: loadedHabit?.icon ?? 'repeat',
    color: loadedHabit?.color ?? COLOR_NAMES[habitCount % COLOR_NAMES.length] ?? 'blue',
    archived: loadedHabit?.archived ?? false,
  };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(habitSchema),
    defaultValues,
  });
  const reminderTime = useController({ control, name: 'reminderTime' }).field;
  const color = useController({ control, name: 'color' }).field;
  const icon = useController({ control, name: 'icon' }).field;
  const writeAndClose = useWriteAndClose(formState.isDirty);

  const saveHabit = handleSubmit((fields) => {
    const write = (): unknown =>
      loadedHabit
        ? records.saveEdits('habit', loadedHabit, fields)
        : records.create('habit', fields);
    return writeAndClose(() => attemptWrite(write));
  });

  return (
    <EditorScreen
      title={loadedHabit ? 'Edit habit' : 'New habit'}
      saveAction={{ label: 'Save habit', onPress: saveHabit }}
    >
      <FormBody>
        <FormTextField
          control={control}
          name="title"
          label="Name"
          placeholder="Read, walk, drink water…"
          autoFocus={!loadedHabit}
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
    </EditorScreen>
  );
}
