import { formatCount } from '@daykeep/domain/text';
import { useFormatter, useRecordRepository } from '@daykeep/state/app';
import {
  countDaysUntilPurge,
  getParentName,
  restoreDeletedItem,
  useDeletedItems,
  type DeletedItem,
} from '@daykeep/state/settings';
import {
  Button,
  EmptyState,
  IconTile,
  ListRow,
  Screen,
  SectionListBody,
  Text,
  useSnackbar,
} from '@daykeep/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useMemo, type ReactNode } from 'react';
import { getWriteErrorMessage } from '../common/useAttemptWrite';
import { useBackAction } from '../navigation/hooks';
import { DELETED_ITEM_KINDS, getDeletedItemTitle } from './describeDeletedItem';

const getItemKey = ({ record }: DeletedItem): string => record.id;

export function RecentlyDeletedScreen(): ReactNode {
  const { items, now } = useDeletedItems();
  const sections = useMemo(
    () => [{ key: 'all', title: formatCount(items.length, 'item'), items }],
    [items],
  );
  return (
    <Screen header={{ title: 'Recently deleted', back: useBackAction() }}>
      <SectionListBody
        sections={sections}
        getKey={getItemKey}
        renderItem={(item) => <DeletedItemRow item={item} now={now} />}
        header={
          items.length > 0 && (
            <Text variant="small" color="textMuted">
              What you delete stays here for 30 days and is then erased for good.
            </Text>
          )
        }
        empty={
          <EmptyState
            icon={ArchiveRestore}
            color="orange"
            title="Nothing to restore"
            message="What you delete stays here for 30 days, in case you change your mind."
          />
        }
      />
    </Screen>
  );
}

function DeletedItemRow({ item, now }: { item: DeletedItem; now: number }): ReactNode {
  const records = useRecordRepository();
  const showSnackbar = useSnackbar();
  const { label, icon, color } = DELETED_ITEM_KINDS[item.type];
  const title = getDeletedItemTitle(item, getParentName(records.store, item), useFormatter());
  const dayCount = countDaysUntilPurge(item.record.deletedAt, now);

  async function restoreItem(): Promise<void> {
    const message = await restoreDeletedItem(records, item).then(
      (relatedCount) =>
        `${label} restored${relatedCount ? ` with ${formatCount(relatedCount, 'related item')}` : ''}`,
      getWriteErrorMessage,
    );
    showSnackbar({ message });
  }

  return (
    <ListRow
      title={title}
      subtitle={`${label} · ${formatCount(dayCount, 'day')} left`}
      leading={<IconTile icon={icon} color={color} />}
      trailingControl={
        <Button
          label="Restore"
          aria-label={`Restore ${title}`}
          variant="text"
          size="small"
          onPress={restoreItem}
        />
      }
    />
  );
}
