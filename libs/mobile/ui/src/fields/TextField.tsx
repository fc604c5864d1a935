import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Icon, type IconComponent } from '../primitives/Icon';
import { createStyles } from '../theme/createStyles';
import { Field } from './Field';
import { PlainInput, type PlainInputProps } from './PlainInput';

export interface TextFieldProps extends Omit<PlainInputProps, 'secureTextEntry'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Masks the text and adds a reveal button. */
  isSecure?: boolean;
  icon?: IconComponent;
  trailing?: ReactNode;
}

const secureInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isSecure,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size={20} />
          </View>
        )}
        <PlainInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isSecure && !isRevealed}
          {...(isSecure && secureInputProps)}
          {...inputProps}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {isSecure && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="textMuted"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  icon: { marginLeft: 14, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minHeight: sizes.field - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  multiline: { minHeight: sizes.field * 2, paddingTop: spacing.md, paddingBottom: spacing.md },
}));
