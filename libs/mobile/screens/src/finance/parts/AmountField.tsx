import { useFormatter } from '@daykeep/state/app';
import { IconButton, Text, TextField, type TextFieldProps } from '@daykeep/ui';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

interface AmountFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a sign button, because the decimal keypad has no minus key. */
  allowsNegative?: boolean;
}

/** A text field for an amount. Parse its text with `createAmountTextSchema`. */
export function AmountField({ allowsNegative, ...fieldProps }: AmountFieldProps): ReactNode {
  const { currencySymbol, decimalSeparator } = useFormatter();
  const { value, onChangeText } = fieldProps;
  const trailing = (
    <>
      <Text color="textMuted" style={!allowsNegative && styles.symbol}>
        {currencySymbol}
      </Text>
      {allowsNegative && (
        <IconButton
          icon={Diff}
          label="Switch between plus and minus"
          onPress={() => onChangeText(/^[-−]/.test(value) ? value.slice(1) : `-${value}`)}
        />
      )}
    </>
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder={`0${decimalSeparator}00`}
      trailing={trailing}
      {...fieldProps}
    />
  );
}

interface FormAmountFieldProps<Values extends FieldValues, Output> extends Omit<
  AmountFieldProps,
  'value' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An `AmountField` bound to a react-hook-form field and its validation message. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormAmountFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <AmountField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ symbol: { paddingRight: 14 } });
