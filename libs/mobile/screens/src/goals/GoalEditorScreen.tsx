import {
  createGoalFormSchema,
  formatNumberInput,
  type Goal,
  type GoalFormValues,
} from '@daykeep/domain/goals';
import { useFormatter, useRecordRepository, useRuntime } from '@daykeep/state/app';
import { saveGoal } from '@daykeep/state/goals';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EditorScreen } from '../common/EditorScreen';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { useWriteAndClose } from '../common/useWriteAndClose';
import type { ScreenProps } from '../navigation/RouteTable';
import { GoalFields } from './GoalFields';

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>): ReactNode {
  const records = useRecordRepository();
  const goalId = route.params?.goalId;
  const [loadedGoal] = useState(() => (goalId ? records.get('goal', goalId) : undefined));
  if (goalId && !loadedGoal) return <MissingRecordScreen />;
  return <GoalEditor loadedGoal={loadedGoal} />;
}

function createFormValues(goal: Goal | undefined, decimalSeparator: string): GoalFormValues {
  return {
    title: goal?.title ?? '',
    trackingType: goal?.source?.type ?? 'entries',
    sourceId: goal?.source?.id ?? null,
    target: goal ? formatNumberInput(goal.target, decimalSeparator) : '',
    current: goal?.current ? formatNumberInput(goal.current, decimalSeparator) : '',
    unit: goal?.unit ?? '',
    dueDate: goal?.dueDate ?? null,
    color: goal?.color ?? 'pink',
  };
}

function GoalEditor({ loadedGoal }: { loadedGoal: Goal | undefined }): ReactNode {
  const { database, store } = useRuntime();
  const attemptWrite = useAttemptWrite();
  const { decimalSeparator } = useFormatter();
  const schema = useMemo(() => createGoalFormSchema(decimalSeparator), [decimalSeparator]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: createFormValues(loadedGoal, decimalSeparator),
  });

  const writeAndClose = useWriteAndClose(formState.isDirty);

  const submitGoal = handleSubmit((draft) => {
    const write = (): unknown => saveGoal(database.records, store.getState(), draft, loadedGoal);
    return writeAndClose(() => attemptWrite(write));
  });

  return (
    <EditorScreen
      title={loadedGoal ? 'Edit goal' : 'New goal'}
      saveAction={{ label: 'Save goal', onPress: submitGoal }}
    >
      <GoalFields control={control} isNew={!loadedGoal} />
    </EditorScreen>
  );
}
