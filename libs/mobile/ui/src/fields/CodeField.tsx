import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { CodeField as ConfirmationCodeField } from 'react-native-confirmation-code-field';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { Field } from './Field';

const digitCount = 6;

interface CodeFieldProps {
  /** Accessible name. */
  label: string;
  value: string;
  onChangeText: (digits: string) => void;
  /** Called when an edit leaves all six digits entered. */
  onComplete?: (code: string) => void;
  error?: string | null;
  autoFocus?: boolean;
  editable?: boolean;
  ref?: Ref<TextInput>;
}

export function CodeField({
  label,
  onChangeText,
  onComplete,
  error,
  ...inputProps
}: CodeFieldProps): ReactNode {
  const styles = useStyles();

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, digitCount);
    if (digits === inputProps.value) return;
    onChangeText(digits);
    if (digits.length === digitCount) onComplete?.(digits);
  }

  return (
    <Field error={error}>
      <ConfirmationCodeField
        {...inputProps}
        aria-label={label}
        cellCount={digitCount}
        // A pasted code may contain spaces, which must not count towards the limit.
        maxLength={undefined}
        inputMode="numeric"
        textContentType="oneTimeCode"
        onChangeText={handleChangeText}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, isFocused && styles.focused, Boolean(error) && styles.invalid]}
          >
            <Text variant="titleLarge" weight="semibold" maxFontSizeMultiplier={1.4}>
              {symbol}
            </Text>
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  input: { color: 'transparent' },
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
