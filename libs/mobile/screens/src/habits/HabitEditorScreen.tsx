import { habitSchema, type Habit } from '@daykeep/domain/habits';
import { COLOR_NAMES, type RecordInput } from '@daykeep/domain/records';
import { useAppSelector, useRecordRepository } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EditorScreen } from '../common/EditorScreen';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { useWriteAndClose } from '../common/useWriteAndClose';
import type { ScreenProps } from '../navigation/RouteTable';
import { HabitFields } from './HabitFields';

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
      <HabitFields control={control} isNew={!loadedHabit} />
    </EditorScreen>
  );
}
