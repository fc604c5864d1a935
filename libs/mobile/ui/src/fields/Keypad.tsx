import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { sizes } from '../theme/metrics';

export interface KeypadKey {
  /** Accessible name, also drawn when there is no `text` or `icon`. */
  label: string;
  text?: string;
  icon?: IconComponent;
  color?: ColorName;
  onPress: () => void;
}

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The bottom-left key. `isDisabled` does not apply to it. */
  extraKey?: KeypadKey;
  size?: 'regular' | 'compact';
  isDisabled?: boolean;
}

export function Keypad({
  onDigit,
  onDelete,
  extraKey,
  size = 'regular',
  isDisabled,
}: KeypadProps): ReactNode {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const preferredHeight =
    size === 'regular' ? Math.min(80, windowHeight * 0.095) : Math.min(52, windowHeight * 0.062);
  const keyHeight = Math.max(sizes.touchTarget, Math.round(preferredHeight));

  const createDigitKey = (digit: string): KeypadKey => ({
    label: digit,
    onPress: () => onDigit(digit),
  });
  const keys = [
    ...[...'123456789'].map(createDigitKey),
    extraKey,
    createDigitKey('0'),
    { label: 'Delete digit', icon: Delete, onPress: onDelete },
  ];

  return (
    <View style={[styles.keypad, size === 'regular' && styles.narrow]}>
      {keys.map((key: KeypadKey | undefined, index) =>
        key ? (
          <Touchable
            key={index}
            aria-label={key.label}
            isDisabled={isDisabled && key !== extraKey}
            onPress={() => key.onPress()}
            style={[styles.key, { height: keyHeight }]}
            pressedStyle={styles.pressed}
          >
            {key.icon ? (
              <Icon icon={key.icon} color={key.color} size={26} />
            ) : (
              <Text
                weight="medium"
                color={key.color}
                maxFontSizeMultiplier={1.3}
                style={styles.digit}
              >
                {key.text ?? key.label}
              </Text>
            )}
          </Touchable>
        ) : (
          <View key={index} style={styles.key} />
        ),
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  keypad: { width: '100%', alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  narrow: { maxWidth: 310 },
  key: {
    width: '33.33%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colors.fill },
  digit: { fontSize: 26, lineHeight: 32 },
}));
