import {
  resolveCategory,
  TRANSACTION_KIND_LABELS,
  type TransactionFilter,
} from '@daykeep/domain/finance';
import { useAppSelector, useFormatter } from '@daykeep/state/app';
import { selectSearchContext } from '@daykeep/state/finance';
import { Chip, ChipGroup } from '@daykeep/ui';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DELETED_ACCOUNT_LABEL } from '../accounts/AccountPickerRow';
import { NO_CATEGORY_LABEL } from '../parts/CategoryIcon';
import { FilterSheet, type FilterProps } from './FilterSheet';

function formatRange<Value>(
  start: Value | undefined,
  end: Value | undefined,
  formatValue: (value: Value) => string,
): string | undefined {
  if (start === undefined) return end === undefined ? undefined : `Up to ${formatValue(end)}`;
  return end === undefined
    ? `From ${formatValue(start)}`
    : `${formatValue(start)} – ${formatValue(end)}`;
}

/** The button that opens the filters, and a removable chip for each active one. */
export function FilterBar({ filter, onChange, matchCount }: FilterProps): ReactNode {
  const { formatDate, formatMoney } = useFormatter();
  const { accounts, categoryIndex } = useAppSelector(selectSearchContext);
  const [isSheetVisible, setSheetVisible] = useState(false);
  const getAccountName = (id: string): string =>
    accounts.find((account) => account.id === id)?.name ?? DELETED_ACCOUNT_LABEL;
  const getCategoryName = (id: string | null): string =>
    resolveCategory(categoryIndex, id)?.name ?? NO_CATEGORY_LABEL;

  const chips: [label: string | undefined, removal: TransactionFilter][] = [
    [filter.kinds?.map((kind) => TRANSACTION_KIND_LABELS[kind]).join(', '), { kinds: undefined }],
    [filter.accountIds?.map(getAccountName).join(', '), { accountIds: undefined }],
    [filter.categoryIds?.map(getCategoryName).join(', '), { categoryIds: undefined }],
    [
      formatRange(filter.startDate, filter.endDate, (date) => formatDate(date, 'dayMonthYear')),
      { startDate: undefined, endDate: undefined },
    ],
    [
      formatRange(filter.minAmountCents, filter.maxAmountCents, (cents) => formatMoney(cents)),
      { minAmountCents: undefined, maxAmountCents: undefined },
    ],
  ];

  function openSheet(): void {
    Keyboard.dismiss();
    setSheetVisible(true);
  }

  return (
    <>
      <ChipGroup>
        <Chip label="Filter" icon={ListFilter} iconColor="accent" onPress={openSheet} />
        {chips.map(([label, removal], index) =>
          label ? (
            <Chip
              key={index}
              label={label}
              aria-label={`Remove filter ${label}`}
              icon={X}
              iconColor="textMuted"
              onPress={() => onChange({ ...filter, ...removal })}
            />
          ) : null,
        )}
      </ChipGroup>
      <FilterSheet
        filter={filter}
        onChange={onChange}
        matchCount={matchCount}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
