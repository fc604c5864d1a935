import { categorySchema, resolveCategoryId, type Category } from '@daykeep/domain/finance';
import { useAppSelector, useRecordRepository, useRuntime } from '@daykeep/state/app';
import { findOrCreateCategory, selectCategoryIndex } from '@daykeep/state/finance';
import { IconTile, OptionSheet, type SheetOption } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../common/FormTextField';
import { CategoryIcon, NO_CATEGORY_LABEL } from '../parts/CategoryIcon';
import { CreationSheet } from '../parts/CreationSheet';

const NEW_CATEGORY_VALUE = 'new';
const MAX_UNSEARCHED_COUNT = 10;
const nameFormSchema = z.object({ name: categorySchema.shape.name });

export type VisibleCategorySheet = 'options' | 'creation' | null;

interface CategorySheetsProps {
  visibleSheet: VisibleCategorySheet;
  onVisibleSheetChange: (sheet: VisibleCategorySheet) => void;
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
  isRequired?: boolean;
}

export function getCategoryOption(category: Category): SheetOption<string> {
  return {
    value: category.id,
    label: category.name,
    leading: <CategoryIcon category={category} />,
  };
}

/** The sheet that chooses a category, and the one that creates it. */
export function CategorySheets({
  visibleSheet,
  onVisibleSheetChange,
  categoryId,
  onChange,
  isRequired,
}: CategorySheetsProps): ReactNode {
  const { store } = useRuntime();
  const records = useRecordRepository();
  const index = useAppSelector(selectCategoryIndex);
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name: '' } });
  const noCategoryOption = {
    value: null,
    label: NO_CATEGORY_LABEL,
    leading: <CategoryIcon category={undefined} />,
  };
  const options: SheetOption<string | null>[] = [
    {
      value: NEW_CATEGORY_VALUE,
      label: 'New category',
      leading: <IconTile icon={Plus} color="accent" />,
    },
    ...index.categories.map(getCategoryOption),
    ...(isRequired ? [] : [noCategoryOption]),
  ];
  return (
    <>
      <OptionSheet
        title="Category"
        isVisible={visibleSheet === 'options'}
        onClose={() => onVisibleSheetChange(null)}
        searchLabel={
          index.categories.length > MAX_UNSEARCHED_COUNT ? 'Search categories' : undefined
        }
        options={options}
        value={resolveCategoryId(index, categoryId)}
        onSelect={(value) =>
          value === NEW_CATEGORY_VALUE ? onVisibleSheetChange('creation') : onChange(value)
        }
      />
      <CreationSheet
        noun="category"
        form={form}
        isVisible={visibleSheet === 'creation'}
        onClose={() => onVisibleSheetChange(null)}
        createRecord={({ name }) => findOrCreateCategory(records, store.getState(), name)}
        onCreated={onChange}
        renderFields={(submit) => (
          <FormTextField
            control={form.control}
            name="name"
            label="Category name"
            placeholder="Groceries, Rent, Salary"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        )}
      />
    </>
  );
}
