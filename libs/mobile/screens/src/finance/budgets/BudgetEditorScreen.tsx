import { budgetLimitSchema, budgetSchema, findBudget } from '@daykeep/domain/finance';
import { createAmountTextSchema, formatAmountInput, parseAmountCents } from '@daykeep/domain/money';
import { useAppSelector, useFormatter, useRecordRepository, useRuntime } from '@daykeep/state/app';
import { selectCategory, selectMonthSummary, setBudget } from '@daykeep/state/finance';
import { Field, FormBody, RowGroup } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { EditorScreen } from '../../common/EditorScreen';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import type { ScreenProps } from '../../navigation/RouteTable';
import { CategoryPickerRow } from '../categories/CategoryPickerRow';
import { FormAmountField } from '../parts/AmountField';
import { CategorySpending } from './CategorySpending';

export function BudgetEditorScreen({ route }: ScreenProps<'BudgetEditor'>): ReactNode {
  const { month } = route.params;
  const { store } = useRuntime();
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const writeWithUndo = useUndoableWrite();
  const { decimalSeparator, formatDate } = useFormatter();
  const [budget] = useState(() =>
    findBudget(selectMonthSummary(store.getState(), month), route.params.categoryId),
  );
  const schema = z.object({
    categoryId: budgetSchema.shape.categoryId,
    limit: createAmountTextSchema(budgetLimitSchema, decimalSeparator),
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      categoryId: route.params.categoryId ?? '',
      limit: budget ? formatAmountInput(budget.limitCents, decimalSeparator) : '',
    },
  });
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const category = useAppSelector((state) => selectCategory(state, field.value));
  const typedLimitCents = parseAmountCents(useWatch({ control, name: 'limit' }), decimalSeparator);
  const writeAndClose = useWriteAndClose(formState.isDirty);

  function writeLimit(categoryId: string, limitCents: number | null): void {
    setBudget(records, store.getState(), { categoryId, month, limitCents });
  }

  function removeBudget(categoryId: string, limitCents: number): boolean {
    return writeWithUndo('Budget removed', () => {
      writeLimit(categoryId, null);
      return () => writeLimit(categoryId, limitCents);
    });
  }

  const saveBudget = handleSubmit(({ categoryId, limit }) =>
    writeAndClose(() => attemptWrite(() => writeLimit(categoryId, limit))),
  );
  const deleteAction = budget && {
    label: 'Remove budget',
    onPress: () => writeAndClose(() => removeBudget(budget.category.id, budget.limitCents)),
  };
  return (
    <EditorScreen
      title={budget ? `${budget.category.name} budget` : 'New budget'}
      saveAction={{ label: 'Save budget', onPress: saveBudget }}
      deleteAction={deleteAction}
    >
      <FormBody>
        {!budget && (
          <Field error={fieldState.error?.message}>
            <RowGroup>
              <CategoryPickerRow categoryId={field.value} onChange={field.onChange} isRequired />
            </RowGroup>
          </Field>
        )}
        <FormAmountField
          control={control}
          name="limit"
          label="Monthly limit"
          hint={`Applies from ${formatDate(month, 'monthYear')} on. Earlier months stay as they are.`}
          autoFocus={route.params.categoryId !== undefined}
          selectTextOnFocus
          onSubmitEditing={() => void saveBudget()}
        />
        {category && (
          <CategorySpending category={category} month={month} limitCents={typedLimitCents ?? 0} />
        )}
      </FormBody>
    </EditorScreen>
  );
}
