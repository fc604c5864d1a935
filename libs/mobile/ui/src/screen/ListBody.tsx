import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../primitives/Stack';
import { spacing } from '../theme/metrics';
import { useRefreshControl, type RefreshProps } from './bodies';
import { useScreenLayout } from './ScreenContext';

export interface ListSlots extends RefreshProps {
  /** Scrolls with the list, below the large title. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below `header` when there are no items. */
  empty?: ReactNode;
  onEndReached?: () => void;
}

interface ListBodyProps<Item> extends ListSlots {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Items are recycled only into items of the same type. */
  getItemType?: (item: Item) => string;
  /** Space above each item. */
  itemGap?: number;
  ref?: Ref<FlashListRef<Item>>;
}

// Anchoring would hide a record added at the top of the list.
const scrollAnchoring = { disabled: true };

/** A virtualized list of free-form items. `SectionListBody` draws rows as cards. */
export function ListBody<Item>({
  items,
  getKey,
  renderItem,
  itemGap = spacing.md,
  header,
  footer,
  empty,
  onRefresh,
  isRefreshing,
  ...listProps
}: ListBodyProps<Item>): ReactNode {
  const { largeTitle, scrollProps } = useScreenLayout();
  const refreshControl = useRefreshControl({ onRefresh, isRefreshing });
  return (
    <FlashList
      {...scrollProps}
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={{ paddingTop: itemGap }}>{renderItem(item, index)}</View>
      )}
      maintainVisibleContentPosition={scrollAnchoring}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Stack style={!largeTitle && Boolean(header) && styles.untitled}>
          {largeTitle}
          {header}
        </Stack>
      }
      ListEmptyComponent={empty ? <Stack style={styles.slot}>{empty}</Stack> : null}
      ListFooterComponent={footer ? <Stack style={styles.slot}>{footer}</Stack> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  untitled: { paddingTop: spacing.sm },
  slot: { paddingTop: spacing.md },
});
