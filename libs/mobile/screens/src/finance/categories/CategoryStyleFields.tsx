import type { Category } from '@daykeep/domain/finance';
import { ColorPicker, IconPicker } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

interface CategoryStyleFieldsProps {
  control: Control<Pick<Category, 'name' | 'icon' | 'color'>>;
}

export const CategoryStyleFields = memo(function CategoryStyleFields({
  control,
}: CategoryStyleFieldsProps): ReactNode {
  const icon = useController({ control, name: 'icon' }).field;
  const color = useController({ control, name: 'color' }).field;
  return (
    <>
      <ColorPicker label="Colour" value={color.value} onChange={color.onChange} />
      <IconPicker label="Icon" value={icon.value} color={color.value} onChange={icon.onChange} />
    </>
  );
});
