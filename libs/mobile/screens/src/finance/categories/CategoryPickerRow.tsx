import { useAppSelector } from '@daykeep/state/app';
import { selectCategory, selectCategoryIndex } from '@daykeep/state/finance';
import { getCatalogIcon, Icon, ListRow } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CategorySheets, type VisibleCategorySheet } from './CategorySheets';

interface CategoryPickerRowProps {
  title?: string;
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
  /** Leaves out the "No category" option. */
  isRequired?: boolean;
}

/** An editor's row that chooses a category or creates one. */
export function CategoryPickerRow({
  title = 'Category',
  ...sheetProps
}: CategoryPickerRowProps): ReactNode {
  const [visibleSheet, setVisibleSheet] = useState<VisibleCategorySheet>(null);
  const category = useAppSelector((state) => selectCategory(state, sheetProps.categoryId));
  const hasCategories = useAppSelector((state) => selectCategoryIndex(state).categories.length > 0);

  function openSheet(): void {
    Keyboard.dismiss();
    setVisibleSheet(hasCategories ? 'options' : 'creation');
  }

  return (
    <>
      <ListRow
        title={title}
        leading={
          <Icon icon={getCatalogIcon(category?.icon)} color={category?.color ?? 'textMuted'} />
        }
        value={category?.name ?? (hasCategories ? 'Choose' : 'Add a category')}
        hasChevron
        onPress={openSheet}
      />
      <CategorySheets
        {...sheetProps}
        visibleSheet={visibleSheet}
        onVisibleSheetChange={setVisibleSheet}
      />
    </>
  );
}
