import type { Category } from '@daykeep/domain/finance';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector } from '@daykeep/state/app';
import { selectCategoryIndex, selectCountsByCategoryId } from '@daykeep/state/finance';
import { Button, EmptyState, ListRow, Screen, SectionListBody } from '@daykeep/ui';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { memo, type ReactNode } from 'react';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import { CategoryIcon } from '../parts/CategoryIcon';

export function CategoriesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const { categories } = useAppSelector(selectCategoryIndex);
  const countsById = useAppSelector(selectCountsByCategoryId);
  return (
    <Screen
      header={{ title: 'Categories', back }}
      footer={
        <Button
          label="New category"
          icon={Plus}
          onPress={() => navigation.navigate('CategoryEditor')}
        />
      }
    >
      <SectionListBody
        sections={[{ key: 'categories', items: categories }]}
        getKey={({ id }) => id}
        renderItem={(category) => (
          <CategoryRow category={category} transactionCount={countsById.get(category.id) ?? 0} />
        )}
        empty={
          <EmptyState
            icon={Tags}
            title="No categories yet"
            message="Add one to see where your money goes."
          />
        }
      />
    </Screen>
  );
}

interface CategoryRowProps {
  category: Category;
  transactionCount: number;
}

const CategoryRow = memo(function CategoryRow({
  category,
  transactionCount,
}: CategoryRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={category.name}
      subtitle={formatCount(transactionCount, 'transaction')}
      leading={<CategoryIcon category={category} />}
      hasChevron
      onPress={() => navigation.navigate('CategoryEditor', { categoryId: category.id })}
    />
  );
});
