import { accountSchema, type Account } from '@daykeep/domain/finance';
import { createAmountTextSchema, formatAmountInput } from '@daykeep/domain/money';
import { useFormatter } from '@daykeep/state/app';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../common/FormTextField';
import { FormAmountField } from '../parts/AmountField';

type AccountForm = UseFormReturn<
  { name: string; openingBalanceText: string },
  unknown,
  { name: string; openingBalanceCents: number }
>;

export function useAccountForm(account?: Account): AccountForm {
  const { decimalSeparator } = useFormatter();
  const schema = useMemo(() => {
    const { name, openingBalanceCents } = accountSchema.shape;
    const openingBalanceText = z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(createAmountTextSchema(openingBalanceCents, decimalSeparator));
    return z.object({ name, openingBalanceText }).transform((values) => ({
      name: values.name,
      openingBalanceCents: values.openingBalanceText,
    }));
  }, [decimalSeparator]);
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: account?.name ?? '',
      openingBalanceText: account
        ? formatAmountInput(account.openingBalanceCents, decimalSeparator)
        : '',
    },
  });
}

export function AccountFields({
  form,
  onSubmit,
}: {
  form: AccountForm;
  onSubmit: () => void;
}): ReactNode {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Account name"
        placeholder="Everyday, Savings, Cash"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('openingBalanceText')}
      />
      <FormAmountField
        control={form.control}
        name="openingBalanceText"
        label="Opening balance"
        hint="What it held before your first transaction here. Make it minus for money you owe."
        allowsNegative
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
