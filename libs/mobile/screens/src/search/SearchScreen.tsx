import type { SearchableType } from '@daykeep/domain/search';
import { splitSearchTerms } from '@daykeep/domain/text';
import { useSearchResults, type SearchGroup, type SearchResult } from '@daykeep/state/search';
import {
  EmptyState,
  Screen,
  SearchField,
  SectionListBody,
  SkeletonRows,
  spacing,
  type ListSection,
} from '@daykeep/ui';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoMatchesState } from '../common/NoMatchesState';
import { TransactionRow } from '../finance/transactions/TransactionRow';
import { useBackAction } from '../navigation/hooks';
import { RESULT_KINDS } from './resultKinds';
import { SearchResultRow } from './SearchResultRow';

const getResultKey = ({ record }: SearchResult): string => record.id;

export function SearchScreen(): ReactNode {
  const back = useBackAction();
  const [input, setInput] = useState('');
  // Not deferred: the groups are short, and a deferred render would yield to each slice of indexing.
  const query = input.trim();
  const terms = useMemo(() => splitSearchTerms(query), [query]);
  // "Show all" holds for one query: the next keystroke returns to the short groups.
  const [expansion, setExpansion] = useState<{ query: string; type: SearchableType } | null>(null);
  const expandedType = expansion?.query === query ? expansion.type : null;
  const { groups, isComplete } = useSearchResults(query, expandedType);

  const sections = useMemo(() => {
    function createSection({ type, results, hasMore }: SearchGroup): ListSection<SearchResult> {
      const section = { key: type, title: RESULT_KINDS[type].title, items: results };
      if (expandedType) {
        const title = `${section.title} · ${results.length.toLocaleString()}`;
        return {
          ...section,
          title,
          action: { label: 'All results', onPress: () => setExpansion(null) },
        };
      }
      const showAll = { label: 'Show all', onPress: () => setExpansion({ query, type }) };
      return { ...section, action: hasMore ? showAll : undefined };
    }
    return groups.map(createSection);
  }, [groups, expandedType, query]);

  const renderResult = useCallback(
    (result: SearchResult) =>
      result.type === 'transaction' ? (
        <TransactionRow transaction={result.record} showsDate />
      ) : (
        <SearchResultRow result={result} terms={terms} />
      ),
    [terms],
  );

  const hasQuery = terms.length > 0;
  return (
    <Screen header={{ title: 'Search', variant: 'compact', back }}>
      <View style={styles.field}>
        <SearchField label="Search everything" value={input} onChangeText={setInput} autoFocus />
      </View>
      <SectionListBody
        // A new list starts at the top.
        key={expandedType}
        sections={sections}
        getKey={getResultKey}
        renderItem={renderResult}
        footer={hasQuery && !isComplete && <SkeletonRows />}
        empty={
          hasQuery ? isComplete && <NoMatchesState pluralNoun="items" /> : <SearchIntroduction />
        }
      />
    </Screen>
  );
}

function SearchIntroduction(): ReactNode {
  return (
    <EmptyState
      icon={Search}
      title="Find anything"
      message="Search tasks, events, notes, transactions, goals, habits and document titles. Passwords and locked content are never searched."
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
