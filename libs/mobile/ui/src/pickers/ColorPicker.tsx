import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { IconTile } from '../primitives/IconTile';
import { paletteColors, type PaletteColor } from '../theme/colors';
import { PickerGrid } from './PickerGrid';

interface ColorPickerProps {
  label: string;
  value: string;
  onChange: (color: PaletteColor) => void;
}

export function ColorPicker({ label, value, onChange }: ColorPickerProps): ReactNode {
  return (
    <PickerGrid
      label={label}
      names={paletteColors}
      value={value}
      onChange={onChange}
      renderOption={(color, isSelected) => (
        <IconTile color={color} icon={isSelected ? Check : undefined} shape="circle" isSolid />
      )}
    />
  );
}
