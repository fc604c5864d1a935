import type { Category } from '@daykeep/domain/finance';
import { getCatalogIcon, IconTile } from '@daykeep/ui';
import type { ReactNode } from 'react';

export const NO_CATEGORY_LABEL = 'No category';

export function CategoryIcon({ category }: { category: Category | undefined }): ReactNode {
  return <IconTile icon={getCatalogIcon(category?.icon)} color={category?.color ?? 'slate'} />;
}
