import { usePlatformServices } from '@daykeep/core/platform';
import { appendAmountKey, applyAmountEdit, groupAmountText } from '@daykeep/domain/money';
import { useFormatter } from '@daykeep/state/app';
import {
  createStyles,
  FieldError,
  Inline,
  Keypad,
  PlainInput,
  Stack,
  Text,
  typography,
} from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { changeFormValues, type TransactionForm } from './useTransactionForm';

const MAX_FULL_SIZE_LENGTH = 8;
const MIN_FONT_SIZE = 24;

interface AmountDisplayProps {
  form: TransactionForm;
  onActivate: () => void;
  /** Shown below the amount while it has no error. */
  children: ReactNode;
}

/** A real text input without the system keyboard, so that an amount can also be pasted. */
export function AmountDisplay({ form, onActivate, children }: AmountDisplayProps): ReactNode {
  const styles = useStyles();
  const { currencySymbol, decimalSeparator, formatNumber } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name: 'amountText' });
  const groupedText = groupAmountText(field.value, formatNumber);
  const scale = Math.min(1, MAX_FULL_SIZE_LENGTH / groupedText.length);
  const font = {
    fontFamily: typography.hero.fontFamily,
    fontSize: Math.max(MIN_FONT_SIZE, typography.hero.fontSize * scale),
  };
  return (
    <Stack gap="none" align="center" justify="center" style={styles.area}>
      <Inline gap="none" style={styles.line}>
        <Text variant="titleLarge" color="textMuted" maxFontSizeMultiplier={1}>
          {currencySymbol}
        </Text>
        <View style={styles.inputFrame}>
          <PlainInput
            aria-label="Amount"
            placeholder="0"
            value={field.value}
            onChangeText={(text) =>
              field.onChange(applyAmountEdit(field.value, text, decimalSeparator))
            }
            onFocus={onActivate}
            onPressIn={onActivate}
            showSoftInputOnFocus={false}
            selectTextOnFocus
            autoCorrect={false}
            maxFontSizeMultiplier={1}
            style={[font, styles.input]}
          />
          {/* This copy gives the input its width, and covers it once there are digits to group. */}
          <View aria-hidden style={[styles.copy, groupedText === field.value && styles.invisible]}>
            <Text
              variant="hero"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={[font, styles.copyText]}
            >
              {groupedText || '0'}
            </Text>
          </View>
        </View>
      </Inline>
      <View style={styles.caption}>
        {fieldState.error ? <FieldError message={fieldState.error.message} /> : children}
      </View>
    </Stack>
  );
}

export const AmountKeypad = memo(function AmountKeypad({
  form,
}: {
  form: TransactionForm;
}): ReactNode {
  const { decimalSeparator } = useFormatter();
  const { haptics } = usePlatformServices();

  function editAmount(getNextText: (text: string) => string): void {
    haptics.trigger('selection');
    changeFormValues(form, { amountText: getNextText(form.getValues('amountText')) });
  }

  const appendKey = (key: string): void =>
    editAmount((text) => appendAmountKey(text, key, decimalSeparator));
  return (
    <Keypad
      size="compact"
      onDigit={appendKey}
      onDelete={() => editAmount((text) => text.slice(0, -1))}
      extraKey={{
        label: 'Decimal point',
        text: decimalSeparator,
        onPress: () => appendKey(decimalSeparator),
      }}
    />
  );
});

const useStyles = createStyles(({ colors }) => ({
  area: { flexGrow: 1 },
  line: { maxWidth: '100%' },
  inputFrame: { flexShrink: 1, minWidth: 44 },
  copy: { backgroundColor: colors.background, pointerEvents: 'none' },
  copyText: { letterSpacing: 0, paddingHorizontal: 3 },
  invisible: { opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', textAlign: 'center' },
  caption: { minHeight: typography.caption.lineHeight },
}));
