import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { createStyles } from '../theme/createStyles';
import { RowContent, type RowContentProps } from './RowContent';

export interface ListRowProps
  extends
    RowContentProps,
    Pick<
      TouchableProps,
      'role' | 'aria-label' | 'aria-checked' | 'accessibilityHint' | 'isDisabled'
    > {
  onPress?: () => void;
  onLongPress?: () => void;
  /** A control such as a `Checkbox`, placed beside the pressable area rather than inside it. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

export function ListRow({
  onPress,
  onLongPress,
  leadingControl,
  trailingControl,
  role = 'button',
  'aria-label': label,
  'aria-checked': isChecked,
  accessibilityHint,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const [isPressed, setPressed] = useState(false);
  const hasControl = Boolean(leadingControl || trailingControl);
  const content = <RowContent {...contentProps} />;
  const contentStyle = [
    styles.content,
    hasControl && styles.besideControl,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && styles.beforeControl,
  ];
  // With a control, the pressed colour belongs to the view around both.
  const pressedProps: TouchableProps = hasControl
    ? { pressedStyle: null, onPressIn: () => setPressed(true), onPressOut: () => setPressed(false) }
    : { pressedStyle: styles.pressed };
  const body = onPress ? (
    <Touchable
      {...pressedProps}
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={accessibilityHint}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={contentStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={contentStyle}>{content}</View>
  );
  if (!hasControl) return body;
  return (
    <View style={[styles.row, isPressed && styles.pressed]}>
      {leadingControl ? <View style={styles.control}>{leadingControl}</View> : null}
      {body}
      {trailingControl ? <View style={styles.control}>{trailingControl}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.fill },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  besideControl: { flex: 1 },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: spacing.xs },
  control: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
}));
