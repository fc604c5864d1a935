import type { ReactNode } from 'react';
import { IconTile } from '../primitives/IconTile';
import type { ColorName } from '../theme/colors';
import { catalogIconNames, getCatalogIcon, type CatalogIconName } from './iconCatalog';
import { PickerGrid } from './PickerGrid';

interface IconPickerProps {
  label: string;
  value: string;
  onChange: (name: CatalogIconName) => void;
  /** Colour of the selected tile. */
  color?: ColorName;
  /** Restricts the choice to part of the catalogue. */
  names?: readonly CatalogIconName[];
}

export function IconPicker({
  color = 'primary',
  names = catalogIconNames,
  ...gridProps
}: IconPickerProps): ReactNode {
  return (
    <PickerGrid
      {...gridProps}
      names={names}
      renderOption={(name, isSelected) => (
        <IconTile
          icon={getCatalogIcon(name)}
          color={isSelected ? color : 'textMuted'}
          isSolid={isSelected}
          size={38}
        />
      )}
    />
  );
}
