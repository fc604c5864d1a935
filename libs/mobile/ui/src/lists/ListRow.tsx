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
  const content = <RowContent {...contentProps} />;
  const contentStyle = [
    styles.content,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && styles.beforeControl,
  ];
  return (
    <View style={[styles.row, isPressed && styles.pressed]}>
      {leadingControl ? <View style={styles.control}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          role={role}
          aria-label={label}
          aria-checked={isChecked}
          accessibilityHint={accessibilityHint}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          onPressIn={() => setPressed(true)}
          onPressOut={() => setPressed(false)}
          style={contentStyle}
          pressedStyle={null}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailingControl ? <View style={styles.control}>{trailingControl}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.fill },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: spacing.xs },
  control: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
}));
