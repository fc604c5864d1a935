import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../fields/SearchField';
import { flashListDefaults } from '../lists/flashListDefaults';
import { getRowPosition } from '../lists/flattenSections';
import { ListRow } from '../lists/ListRow';
import { CardRow } from '../lists/RowGroup';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/metrics';
import { Sheet } from './Sheet';
import { useAfterHidden } from './useAfterHidden';

const maxUnvirtualizedCount = 12;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  /** Called after the sheet has hidden, so keep it mounted until then. */
  onSelect: (value: Value) => void;
  /** Adds a search field with this name. */
  searchLabel?: string;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  searchLabel,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const { closeAndRun, handleHidden } = useAfterHidden(sheetProps.onClose);
  const [query, setQuery] = useState('');
  const normalizedQuery = query.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(normalizedQuery),
  );

  function renderOption(option: SheetOption<Value>, index: number): ReactNode {
    const isSelected = option.value === value;
    return (
      <CardRow position={getRowPosition(index, matches.length)}>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          trailing={isSelected && <Icon icon={Check} color="accent" />}
          onPress={() => closeAndRun(() => onSelect(option.value))}
        />
      </CardRow>
    );
  }

  function resetAndFinish(): void {
    setQuery('');
    handleHidden();
  }

  if (!searchLabel && options.length <= maxUnvirtualizedCount) {
    return (
      <Sheet {...sheetProps} onHidden={resetAndFinish}>
        <View role="radiogroup">
          {matches.map((option, index) => (
            <View key={String(option.value)}>{renderOption(option, index)}</View>
          ))}
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet {...sheetProps} layout="list" onHidden={resetAndFinish}>
      {searchLabel ? (
        <View style={styles.inset}>
          <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
        </View>
      ) : null}
      <FlashList
        {...flashListDefaults}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item, index }) => <>{renderOption(item, index)}</>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.empty}>
            Nothing matches. Try another word.
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  empty: { paddingVertical: spacing.xxl },
});
