import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../fields/Field';
import { Touchable } from '../primitives/Touchable';
import { sizes } from '../theme/metrics';

interface PickerGridProps<Name> {
  label: string;
  names: readonly Name[];
  value: string;
  onChange: (name: Name) => void;
  renderOption: (name: Name, isSelected: boolean) => ReactNode;
}

function formatOptionName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll('-', ' ');
}

export function PickerGrid<Name extends string>({
  label,
  names,
  value,
  onChange,
  renderOption,
}: PickerGridProps<Name>): ReactNode {
  const [gridWidth, setGridWidth] = useState(0);
  const columnCount = Math.max(1, Math.floor(gridWidth / sizes.touchTarget));
  const cellWidth = Math.floor(gridWidth / columnCount);
  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        style={styles.grid}
      >
        {names.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={formatOptionName(name)}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[styles.cell, { width: cellWidth }]}
          >
            {renderOption(name, name === value)}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
