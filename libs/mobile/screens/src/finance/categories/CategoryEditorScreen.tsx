import {
  categorySchema,
  findCategoryByName,
  suggestCategoryStyle,
  type Category,
} from '@daykeep/domain/finance';
import { useAppSelector, useRecordRepository, useRuntime } from '@daykeep/state/app';
import { saveCategoryEdits, selectCategory, selectCategoryIndex } from '@daykeep/state/finance';
import { FormBody } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { EditorScreen } from '../../common/EditorScreen';
import { FormTextField } from '../../common/FormTextField';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import type { ScreenProps } from '../../navigation/RouteTable';
import { CategoryStyleFields } from './CategoryStyleFields';
import { MergeCategoryRow } from './MergeCategoryRow';
import { useDeleteCategory } from './useDeleteCategory';

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactNode {
  const { store } = useRuntime();
  const categoryId = route.params?.categoryId;
  const [category] = useState(() => selectCategory(store.getState(), categoryId));
  return categoryId && !category ? <MissingRecordScreen /> : <CategoryEditor category={category} />;
}

function CategoryEditor({ category }: { category: Category | undefined }): ReactNode {
  const { store } = useRuntime();
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const deleteCategory = useDeleteCategory();
  const index = useAppSelector(selectCategoryIndex);
  const { shape } = categorySchema;
  const uniqueNameSchema = shape.name.refine(
    (name) => [undefined, category?.id].includes(findCategoryByName(index, name)?.id),
    category
      ? 'Another category has this name. To combine the two, choose Merge.'
      : 'You already have a category with this name.',
  );
  const { icon, color } = category ?? suggestCategoryStyle('', index.categories.length);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ name: uniqueNameSchema, icon: shape.icon, color: shape.color }),
    ),
    defaultValues: { name: category?.name ?? '', icon, color },
  });

  const writeAndClose = useWriteAndClose(formState.isDirty);

  const saveCategory = handleSubmit((fields) =>
    writeAndClose(() =>
      attemptWrite(() =>
        category
          ? saveCategoryEdits(records, store.getState(), category, fields)
          : records.create('category', fields),
      ),
    ),
  );
  const deleteAction = category && {
    label: 'Delete category',
    onPress: () => writeAndClose(() => deleteCategory(category)),
  };

  return (
    <EditorScreen
      title={category ? 'Edit category' : 'New category'}
      saveAction={{ label: 'Save category', onPress: saveCategory }}
      deleteAction={deleteAction}
    >
      <FormBody>
        <FormTextField
          control={control}
          name="name"
          label="Category name"
          autoFocus={!category}
          returnKeyType="done"
        />
        {category && <MergeCategoryRow category={category} writeAndClose={writeAndClose} />}
        <CategoryStyleFields control={control} />
      </FormBody>
    </EditorScreen>
  );
}
