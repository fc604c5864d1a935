import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flattenSections, type ListEntry, type ListSection } from '../lists/flattenSections';
import { CardRow } from '../lists/RowGroup';
import { SectionHeader } from '../lists/Section';
import { spacing } from '../theme/metrics';
import { ListBody, type ListSlots } from './ListBody';

interface SectionListBodyProps<Item> extends ListSlots {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

/** A virtualized list that draws each non-empty section as a card under its optional title. */
export function SectionListBody<Item>({
  sections,
  getKey,
  renderItem,
  ...slots
}: SectionListBodyProps<Item>): ReactNode {
  const entries = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);
  // FlashList renders every mounted row again when it receives another function.
  const renderEntry = useCallback(
    (entry: ListEntry<Item>) =>
      entry.type === 'row' ? (
        <CardRow position={entry.position}>{renderItem(entry.item)}</CardRow>
      ) : (
        renderHeader(entry.section)
      ),
    [renderItem],
  );

  return (
    <ListBody
      {...slots}
      items={entries}
      getKey={getEntryKey}
      getItemType={getEntryType}
      renderItem={renderEntry}
      itemGap={0}
    />
  );
}

const getEntryKey = (entry: ListEntry<unknown>): string => entry.key;
const getEntryType = (entry: ListEntry<unknown>): string => entry.type;

function renderHeader({ title, tone, detail, action }: ListSection<unknown>): ReactNode {
  return (
    <View style={title ? styles.header : styles.spacer}>
      {title ? <SectionHeader title={title} tone={tone} detail={detail} action={action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  spacer: { height: spacing.md },
});
