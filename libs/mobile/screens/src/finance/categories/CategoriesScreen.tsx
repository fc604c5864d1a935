import { formatCount } from '@daykeep/domain/text';
import { useAppSelector } from '@daykeep/state/app';
import { selectCategoryIndex, selectCountsByCategoryId } from '@daykeep/state/finance';
import { Button, EmptyState, ListRow, Screen, SectionListBody } from '@daykeep/ui';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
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
          <ListRow
            title={category.name}
            subtitle={formatCount(countsById.get(category.id) ?? 0, 'transaction')}
            leading={<CategoryIcon category={category} />}
            hasChevron
            onPress={() => navigation.navigate('CategoryEditor', { categoryId: category.id })}
          />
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
