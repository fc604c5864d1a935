import type { Category } from '@daykeep/domain/finance';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector, useRecordRepository, useRuntime } from '@daykeep/state/app';
import {
  deleteCategory,
  mergeCategory,
  selectCategoryIndex,
  selectCountsByCategoryId,
} from '@daykeep/state/finance';
import { Icon, ListRow, OptionSheet, RowGroup, useConfirm } from '@daykeep/ui';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { NO_CATEGORY_LABEL } from '../parts/CategoryIcon';
import { getCategoryOption } from './CategorySheets';

interface CategoryActionsProps {
  category: Category;
  writeAndClose: (attemptWrite: () => boolean) => void;
}

export function CategoryActions({ category, writeAndClose }: CategoryActionsProps): ReactNode {
  const { store } = useRuntime();
  const records = useRecordRepository();
  const confirm = useConfirm();
  const writeWithUndo = useUndoableWrite();
  const [isMergeSheetVisible, setMergeSheetVisible] = useState(false);
  const index = useAppSelector(selectCategoryIndex);
  const otherCategories = index.categories.filter(({ id }) => id !== category.id);
  const transactionCount = useAppSelector(
    (state) => selectCountsByCategoryId(state).get(category.id) ?? 0,
  );

  function mergeInto(targetId: string): void {
    const message = `Merged into ${index.categoriesByRawId.get(targetId)?.name}`;
    writeAndClose(() =>
      writeWithUndo(message, () => mergeCategory(records, store.getState(), category.id, targetId)),
    );
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed =
      transactionCount === 0 ||
      (await confirm({
        title: `Delete ${category.name}?`,
        message: `Its ${formatCount(transactionCount, 'transaction')} will stay, under “${NO_CATEGORY_LABEL}”. Any budget it has is removed.`,
        confirmLabel: 'Delete category',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    writeAndClose(() =>
      writeWithUndo('Category deleted', () =>
        deleteCategory(records, store.getState(), category.id),
      ),
    );
  }

  return (
    <>
      <RowGroup>
        {otherCategories.length > 0 && (
          <ListRow
            title="Merge into another category"
            subtitle="Its transactions and budget move there."
            leading={<Icon icon={Merge} color="textMuted" />}
            hasChevron
            onPress={() => setMergeSheetVisible(true)}
          />
        )}
        <ListRow
          title="Delete category"
          titleColor="danger"
          leading={<Icon icon={Trash} color="danger" />}
          onPress={confirmAndDelete}
        />
      </RowGroup>
      <OptionSheet
        title={`Merge ${category.name} into`}
        isVisible={isMergeSheetVisible}
        onClose={() => setMergeSheetVisible(false)}
        options={otherCategories.map(getCategoryOption)}
        value={undefined}
        onSelect={mergeInto}
      />
    </>
  );
}
