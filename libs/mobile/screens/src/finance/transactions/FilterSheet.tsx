import {
  TRANSACTION_KIND_LABELS,
  type TransactionFilter,
  type TransactionKind,
} from '@daykeep/domain/finance';
import {
  createAmountTextSchema,
  formatAmountInput,
  signedCentsSchema,
} from '@daykeep/domain/money';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector, useFormatter } from '@daykeep/state/app';
import { selectSearchContext } from '@daykeep/state/finance';
import { Button, Field, Inline, RowGroup, Sheet, Stack } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { DateTimeRow } from '../../common/DateTimeRow';
import { AmountField } from '../parts/AmountField';
import { NO_CATEGORY_LABEL } from '../parts/CategoryIcon';
import { MultipleChoice } from './MultipleChoice';

const KIND_OPTIONS = (Object.keys(TRANSACTION_KIND_LABELS) as TransactionKind[]).map((id) => ({
  id,
  name: TRANSACTION_KIND_LABELS[id],
}));

type AmountBound = 'minAmountCents' | 'maxAmountCents';

export interface FilterProps {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
  matchCount: number;
}

/** Every change applies at once. */
export function FilterSheet({
  filter,
  onChange,
  matchCount,
  ...sheetProps
}: FilterProps & { isVisible: boolean; onClose: () => void }): ReactNode {
  const { decimalSeparator } = useFormatter();
  const { accounts, categoryIndex } = useAppSelector(selectSearchContext);
  const [drafts, setDrafts] = useState<
    Partial<Record<AmountBound, { text: string; error?: string }>>
  >({});
  const { startDate, endDate, minAmountCents = 0, maxAmountCents = Infinity } = filter;
  const updateFilter = (changes: TransactionFilter): void => onChange({ ...filter, ...changes });

  function changeAmount(bound: AmountBound, text: string): void {
    const { data, error } = createAmountTextSchema(signedCentsSchema, decimalSeparator).safeParse(
      text,
    );
    setDrafts({
      ...drafts,
      [bound]: { text, error: text ? error?.issues[0]?.message : undefined },
    });
    updateFilter({ [bound]: data });
  }

  function renderAmountField(bound: AmountBound, label: string): ReactNode {
    const cents = filter[bound];
    return (
      <Stack flex={1}>
        <AmountField
          label={label}
          placeholder="Any"
          value={
            drafts[bound]?.text ??
            (cents === undefined ? '' : formatAmountInput(cents, decimalSeparator))
          }
          error={drafts[bound]?.error}
          onChangeText={(text) => changeAmount(bound, text)}
        />
      </Stack>
    );
  }

  function renderDateRow(bound: 'startDate' | 'endDate', title: string): ReactNode {
    return (
      <DateTimeRow
        title={title}
        mode="date"
        value={filter[bound] ?? null}
        onChange={(date) => updateFilter({ [bound]: date })}
        onClear={() => updateFilter({ [bound]: undefined })}
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      title="Filter"
      onHidden={() => setDrafts({})}
      footer={
        <Button
          label={`Show ${formatCount(matchCount, 'transaction')}`}
          onPress={sheetProps.onClose}
        />
      }
    >
      <MultipleChoice
        label="Type"
        options={KIND_OPTIONS}
        selectedIds={filter.kinds}
        onChange={(kinds) => updateFilter({ kinds })}
      />
      <MultipleChoice
        label="Account"
        options={accounts}
        selectedIds={filter.accountIds}
        onChange={(accountIds) => updateFilter({ accountIds })}
      />
      <MultipleChoice
        label="Category"
        options={[...categoryIndex.categories, { id: null, name: NO_CATEGORY_LABEL }]}
        selectedIds={filter.categoryIds}
        onChange={(categoryIds) => updateFilter({ categoryIds })}
      />
      <Field
        label="Date"
        error={
          startDate && endDate && endDate < startDate
            ? 'The last day is before the first day.'
            : null
        }
      >
        <RowGroup>
          {renderDateRow('startDate', 'First day')}
          {renderDateRow('endDate', 'Last day')}
        </RowGroup>
      </Field>
      <Field
        error={maxAmountCents < minAmountCents ? 'The highest amount is below the lowest.' : null}
      >
        <Inline gap="md" align="flex-start">
          {renderAmountField('minAmountCents', 'Lowest amount')}
          {renderAmountField('maxAmountCents', 'Highest amount')}
        </Inline>
      </Field>
    </Sheet>
  );
}
