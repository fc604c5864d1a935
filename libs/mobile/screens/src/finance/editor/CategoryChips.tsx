import { useAppSelector } from '@daykeep/state/app';
import { selectCategoriesByUse, selectCategory } from '@daykeep/state/finance';
import { Chip, ChipGroup, getCatalogIcon } from '@daykeep/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { CategorySheets, type VisibleCategorySheet } from '../categories/CategorySheets';
import { changeFormValues, type TransactionForm } from './useTransactionForm';

/** Fewer chips leave room for the rows above the keypad on a narrow phone or with large text. */
function useChipCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350 ? 3 : 5;
}

/** The most used categories, one tap each, and the way to all others. */
export const CategoryChips = memo(function CategoryChips({
  form,
}: {
  form: TransactionForm;
}): ReactNode {
  const [type, categoryId] = useWatch({ control: form.control, name: ['type', 'categoryId'] });
  const [visibleSheet, setVisibleSheet] = useState<VisibleCategorySheet>(null);
  const categories = useAppSelector((state) => selectCategoriesByUse(state, type));
  const selectedCategory = useAppSelector((state) => selectCategory(state, categoryId));
  const chipCount = useChipCount();
  const chipCategories = categories.slice(0, chipCount);
  if (selectedCategory && !chipCategories.includes(selectedCategory)) {
    chipCategories[chipCount - 1] = selectedCategory;
  }
  const changeCategory = (id: string | null): void => changeFormValues(form, { categoryId: id });

  return (
    <>
      <ChipGroup label="Category">
        {chipCategories.map((category) => (
          <Chip
            key={category.id}
            label={category.name}
            icon={getCatalogIcon(category.icon)}
            iconColor={category.color}
            isSelected={category === selectedCategory}
            onPress={() => changeCategory(category === selectedCategory ? null : category.id)}
          />
        ))}
        {categories.length > chipCount ? (
          <Chip
            label="More"
            aria-label="More categories"
            icon={Ellipsis}
            onPress={() => setVisibleSheet('options')}
          />
        ) : (
          <Chip label="New category" icon={Plus} onPress={() => setVisibleSheet('creation')} />
        )}
      </ChipGroup>
      <CategorySheets
        visibleSheet={visibleSheet}
        onVisibleSheetChange={setVisibleSheet}
        categoryId={categoryId}
        onChange={changeCategory}
      />
    </>
  );
});
