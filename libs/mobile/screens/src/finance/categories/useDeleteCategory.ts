import type { Category } from '@daykeep/domain/finance';
import { formatCount } from '@daykeep/domain/text';
import { useRecordRepository, useRuntime } from '@daykeep/state/app';
import { deleteCategory, selectCountsByCategoryId } from '@daykeep/state/finance';
import { useConfirm } from '@daykeep/ui';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { NO_CATEGORY_LABEL } from '../parts/CategoryIcon';

/** Returns a function that deletes a category with Undo, and resolves to whether it did. */
export function useDeleteCategory(): (category: Category) => Promise<boolean> {
  const { store } = useRuntime();
  const records = useRecordRepository();
  const confirm = useConfirm();
  const writeWithUndo = useUndoableWrite();
  return async ({ id, name }) => {
    const transactionCount = selectCountsByCategoryId(store.getState()).get(id) ?? 0;
    const isConfirmed =
      transactionCount === 0 ||
      (await confirm({
        title: `Delete ${name}?`,
        message: `Its ${formatCount(transactionCount, 'transaction')} will stay, under “${NO_CATEGORY_LABEL}”. Any budget it has is removed.`,
        confirmLabel: 'Delete category',
        isDestructive: true,
      }));
    if (!isConfirmed) return false;
    return writeWithUndo('Category deleted', () => deleteCategory(records, store.getState(), id));
  };
}
