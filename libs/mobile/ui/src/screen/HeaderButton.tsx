import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../primitives/Action';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';

export const headerFontScale = 1.3;

interface HeaderButtonProps extends Action {
  weight?: 'regular' | 'semibold';
  color?: ColorName;
  isDisabled?: boolean;
}

/** A text action in the header bar, such as Save or Edit. */
export function HeaderButton({
  label,
  onPress,
  weight = 'semibold',
  color,
  isDisabled,
}: HeaderButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} isDisabled={isDisabled} style={styles.button}>
      <Text weight={weight} color={color} numberOfLines={1} maxFontSizeMultiplier={headerFontScale}>
        {label}
      </Text>
    </Touchable>
  );
}

export function BackButton({ label, onPress }: Action): ReactNode {
  return (
    <Touchable
      aria-label={label === 'Back' ? label : `Back to ${label}`}
      onPress={() => onPress()}
      style={styles.back}
    >
      <Icon icon={ChevronLeft} size={26} />
      <Text numberOfLines={1} maxFontSizeMultiplier={headerFontScale} style={styles.backLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: 11 },
  back: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 4, flexShrink: 1 },
  backLabel: { flexShrink: 1 },
});
