import { getUnassignedCents, type SplitFormValues } from '@daykeep/domain/finance';
import { formatAmountInput, parseAmountCents } from '@daykeep/domain/money';
import { useFormatter } from '@daykeep/state/app';
import {
  Button,
  FieldError,
  IconButton,
  Inline,
  RowGroup,
  Section,
  spacing,
  Stack,
  Text,
} from '@daykeep/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CategoryPickerRow } from '../categories/CategoryPickerRow';
import { AmountField } from '../parts/AmountField';
import { changeFormValues, type TransactionForm } from './useTransactionForm';

export function SplitParts({
  form,
  onPartFocus,
}: {
  form: TransactionForm;
  onPartFocus: () => void;
}): ReactNode {
  const { decimalSeparator, formatMoney } = useFormatter();
  const [amountText, splits] = useWatch({ control: form.control, name: ['amountText', 'splits'] });
  const { errors } = useFormState({ control: form.control });
  const unassignedCents = getUnassignedCents({ amountText, splits }, decimalSeparator);

  function changePart(partIndex: number, changes: Partial<SplitFormValues>): void {
    changeFormValues(form, {
      splits: splits.map((part, index) => (index === partIndex ? { ...part, ...changes } : part)),
    });
  }

  function removePart(partIndex: number): void {
    const parts = splits.filter((_part, index) => index !== partIndex);
    changeFormValues(
      form,
      parts.length > 1
        ? { splits: parts }
        : { splits: [], categoryId: parts[0]?.categoryId ?? null },
    );
  }

  /** Adds what is unassigned to the first empty part, or else to the last one. */
  function assignRest(): void {
    const emptyIndex = splits.findIndex((part) => part.amountText === '');
    const partIndex = emptyIndex < 0 ? splits.length - 1 : emptyIndex;
    const partCents = parseAmountCents(splits[partIndex]?.amountText ?? '', decimalSeparator) ?? 0;
    changePart(partIndex, {
      amountText: formatAmountInput(partCents + unassignedCents, decimalSeparator),
    });
  }

  function describeUnassigned(): string {
    if (unassignedCents === 0) return 'Nothing left to assign';
    return `${formatMoney(Math.abs(unassignedCents))} ${unassignedCents > 0 ? 'left to assign' : 'too much'}`;
  }

  return (
    <Section
      title="Split"
      action={unassignedCents > 0 ? { label: 'Assign the rest', onPress: assignRest } : undefined}
    >
      <RowGroup>
        {splits.map((part, index) => (
          <View key={index}>
            <CategoryPickerRow
              title={`Part ${index + 1}`}
              categoryId={part.categoryId}
              onChange={(categoryId) => changePart(index, { categoryId })}
            />
            <Inline gap="xs" align="flex-start" style={styles.amountLine}>
              <Stack flex={1}>
                <AmountField
                  label={`Amount of part ${index + 1}`}
                  isLabelHidden
                  value={part.amountText}
                  error={errors.splits?.[index]?.amountText?.message}
                  onChangeText={(text) => changePart(index, { amountText: text })}
                  onFocus={onPartFocus}
                />
              </Stack>
              <IconButton
                icon={X}
                color="textMuted"
                label={`Remove part ${index + 1}`}
                onPress={() => removePart(index)}
              />
            </Inline>
          </View>
        ))}
      </RowGroup>
      <FieldError message={errors.splits?.message ?? errors.splits?.root?.message} />
      <Inline justify="space-between" isWrapping>
        <Text variant="small" color={unassignedCents === 0 ? 'textMuted' : 'warning'} isTabular>
          {describeUnassigned()}
        </Text>
        <Button
          label="Add a part"
          icon={Plus}
          variant="text"
          size="small"
          onPress={() =>
            changeFormValues(form, { splits: [...splits, { categoryId: null, amountText: '' }] })
          }
        />
      </Inline>
    </Section>
  );
}

const styles = StyleSheet.create({
  amountLine: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.md },
});
