import {
  createGoalEntryFormSchema,
  formatNumberInput,
  type Goal,
  type GoalEntry,
} from '@daykeep/domain/goals';
import { useFormatter, useRecord, useRecordRepository, useToday } from '@daykeep/state/app';
import { Field, FormBody, RowGroup, SegmentedControl } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DateTimeRow } from '../common/DateTimeRow';
import { EditorScreen } from '../common/EditorScreen';
import { FormTextField } from '../common/FormTextField';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { useDeleteWithUndo } from '../common/useUndoableWrite';
import { useWriteAndClose } from '../common/useWriteAndClose';
import type { ScreenProps } from '../navigation/RouteTable';

/** The decimal keypad of iOS has no minus key. */
const SIGN_OPTIONS = [
  { value: 1, label: 'Add' },
  { value: -1, label: 'Subtract' },
];

export function GoalEntryEditorScreen({ route }: ScreenProps<'GoalEntryEditor'>): ReactNode {
  const { goalId, entryId } = route.params;
  const records = useRecordRepository();
  const goal = useRecord('goal', goalId);
  const [loadedEntry] = useState(() => (entryId ? records.get('goalEntry', entryId) : undefined));
  if (!goal || (entryId && !loadedEntry)) return <MissingRecordScreen />;
  return <GoalEntryEditor goal={goal} loadedEntry={loadedEntry} />;
}

interface GoalEntryEditorProps {
  goal: Goal;
  loadedEntry: GoalEntry | undefined;
}

function GoalEntryEditor({ goal, loadedEntry }: GoalEntryEditorProps): ReactNode {
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const today = useToday();
  const { decimalSeparator } = useFormatter();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createGoalEntryFormSchema(decimalSeparator, today)),
    defaultValues: {
      sign: Math.sign(loadedEntry?.amount ?? 1),
      amount: loadedEntry ? formatNumberInput(Math.abs(loadedEntry.amount), decimalSeparator) : '',
      date: loadedEntry?.date ?? today,
    },
  });
  const sign = useController({ control, name: 'sign' }).field;
  const date = useController({ control, name: 'date' });
  const writeAndClose = useWriteAndClose(formState.isDirty);

  const saveEntry = handleSubmit((fields) => {
    const write = (): unknown =>
      loadedEntry
        ? records.saveEdits('goalEntry', loadedEntry, fields)
        : records.create('goalEntry', { ...fields, goalId: goal.id });
    return writeAndClose(() => attemptWrite(write));
  });

  const deleteAction = loadedEntry && {
    label: 'Delete entry',
    onPress: () =>
      writeAndClose(() => deleteWithUndo('goalEntry', loadedEntry.id, 'Entry deleted')),
  };

  return (
    <EditorScreen
      title={loadedEntry ? 'Edit entry' : 'Log progress'}
      saveAction={{ label: 'Save entry', onPress: saveEntry }}
      deleteAction={deleteAction}
    >
      <FormBody>
        <SegmentedControl
          label="Direction"
          options={SIGN_OPTIONS}
          value={sign.value}
          onChange={sign.onChange}
        />
        <FormTextField
          control={control}
          name="amount"
          label={goal.unit ? `Amount (${goal.unit})` : 'Amount'}
          hint={goal.title}
          inputMode="decimal"
          autoFocus
          onSubmitEditing={saveEntry}
        />
        <Field error={date.fieldState.error?.message}>
          <RowGroup>
            <DateTimeRow
              title="Date"
              mode="date"
              value={date.field.value}
              onChange={date.field.onChange}
            />
          </RowGroup>
        </Field>
      </FormBody>
    </EditorScreen>
  );
}
