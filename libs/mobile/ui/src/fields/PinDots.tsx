import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { createStyles } from '../theme/createStyles';

interface PinDotsProps {
  value: string;
  /** Number of dots drawn. */
  length: number;
  hasError?: boolean;
}

// Digits come from `Keypad`, so the PIN never passes through the system keyboard.
function EmptyInput(): ReactNode {
  return null;
}

export function PinDots({ value, length, hasError }: PinDotsProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${value.length} of ${length} digits entered`}>
      <CodeField
        value={value}
        cellCount={length}
        InputComponent={EmptyInput}
        rootStyle={styles.dots}
        renderCell={({ index, symbol }) => (
          <View
            key={index}
            style={[styles.dot, symbol !== '' && styles.filled, hasError && styles.invalid]}
          />
        )}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  dots: { justifyContent: 'center', gap: 18 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
