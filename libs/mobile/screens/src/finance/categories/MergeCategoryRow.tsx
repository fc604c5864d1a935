import type { Category } from '@daykeep/domain/finance';
import { useAppSelector, useRecordRepository, useRuntime } from '@daykeep/state/app';
import { mergeCategory, selectCategoryIndex } from '@daykeep/state/finance';
import { Icon, ListRow, OptionSheet, RowGroup } from '@daykeep/ui';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import type { WriteAndClose } from '../../common/useWriteAndClose';
import { getCategoryOption } from './CategorySheets';

interface MergeCategoryRowProps {
  category: Category;
  writeAndClose: WriteAndClose;
}

export function MergeCategoryRow({ category, writeAndClose }: MergeCategoryRowProps): ReactNode {
  const { store } = useRuntime();
  const records = useRecordRepository();
  const writeWithUndo = useUndoableWrite();
  const [isMergeSheetVisible, setMergeSheetVisible] = useState(false);
  const index = useAppSelector(selectCategoryIndex);
  const otherCategories = index.categories.filter(({ id }) => id !== category.id);

  function mergeInto(targetId: string): void {
    const message = `Merged into ${index.categoriesByRawId.get(targetId)?.name}`;
    void writeAndClose(() =>
      writeWithUndo(message, () => mergeCategory(records, store.getState(), category.id, targetId)),
    );
  }

  if (otherCategories.length === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          title="Merge into another category"
          subtitle="Its transactions and budget move there."
          leading={<Icon icon={Merge} color="textMuted" />}
          hasChevron
          onPress={() => setMergeSheetVisible(true)}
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
