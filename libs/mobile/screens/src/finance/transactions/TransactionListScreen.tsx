import { formatCount } from '@daykeep/domain/text';
import { useFormatter } from '@daykeep/state/app';
import { useTransactionSearch } from '@daykeep/state/finance';
import { EmptyState, Inline, Screen, SearchField, Text } from '@daykeep/ui';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState, type ReactNode } from 'react';
import { ImportLink } from '../../common/ImportLink';
import { NoMatchesState } from '../../common/NoMatchesState';
import { useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { FilterBar } from './FilterBar';
import { SearchResultsBody } from './SearchResultsBody';

export function TransactionListScreen({ route }: ScreenProps<'TransactionList'>): ReactNode {
  const { title, focusesSearch } = route.params;
  const back = useBackAction();
  const { formatMoney } = useFormatter();
  const [filter, setFilter] = useState(route.params.filter);
  const result = useTransactionSearch(filter);
  const isFiltered = Object.values(filter)
    .flat()
    .some((value) => value !== undefined && value !== '');

  const header = (
    <>
      <SearchField
        label="Search transactions"
        placeholder="Note, category, account or amount"
        autoFocus={focusesSearch}
        value={filter.query ?? ''}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      <FilterBar filter={filter} onChange={setFilter} matchCount={result?.matchCount ?? 0} />
      {result && result.matchCount > 0 && (
        <Inline justify="space-between" isWrapping>
          <Text variant="small" weight="semibold">
            {formatCount(result.matchCount, 'transaction')}
          </Text>
          <Text variant="caption" color="textMuted" isTabular>
            {[
              result.spendingCents !== 0 && `${formatMoney(result.spendingCents)} spent`,
              result.incomeCents !== 0 && `${formatMoney(result.incomeCents)} income`,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Inline>
      )}
    </>
  );
  const emptyState = isFiltered ? (
    <NoMatchesState pluralNoun="transactions" onClearFilters={() => setFilter({})} />
  ) : (
    <EmptyState icon={Receipt} title="No transactions yet" message="Those you add show here.">
      <ImportLink kind="statement" />
    </EmptyState>
  );

  // The title usually names a category, and would mislead once other categories are chosen.
  const hasRouteCategories = filter.categoryIds === route.params.filter.categoryIds;
  return (
    <Screen
      header={{ title: hasRouteCategories ? title : 'Transactions', variant: 'compact', back }}
    >
      <SearchResultsBody filter={filter} result={result} header={header} empty={emptyState} />
    </Screen>
  );
}
