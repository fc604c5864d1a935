import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { flashListDefaults } from '../lists/flashListDefaults';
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

/** How far beyond the viewport rows are mounted: about four rows. */
const DRAW_DISTANCE = 250;
// At the top, FlashList mounts rows for twice this distance plus the header's height below the
// viewport. Filters sit in the header, and each change of filter renders all of those rows.
const DRAW_DISTANCE_AT_TOP = 75;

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
  const { largeTitle, scrollProps, isScrolled } = useScreenLayout();
  const refreshControl = useRefreshControl({ onRefresh, isRefreshing });
  // A new function renders every row again, and the screen's layout changes as it opens and scrolls.
  const renderCell = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => {
      const content = renderItem(item, index);
      return itemGap > 0 ? <View style={{ paddingTop: itemGap }}>{content}</View> : <>{content}</>;
    },
    [renderItem, itemGap],
  );
  return (
    <FlashList
      {...scrollProps}
      {...flashListDefaults}
      {...listProps}
      drawDistance={isScrolled ? DRAW_DISTANCE : DRAW_DISTANCE_AT_TOP}
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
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
