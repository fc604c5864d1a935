import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the buttons "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
}: StepperProps): ReactNode {
  return (
    <Inline gap="xs">
      <IconButton
        icon={Minus}
        variant="secondary"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text weight="semibold" align="center" isTabular aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        variant="secondary"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32 } });
