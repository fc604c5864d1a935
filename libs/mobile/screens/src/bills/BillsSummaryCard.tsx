import { getMonthlyAverageCents, sumOpenExpenseCents } from '@daykeep/domain/bills';
import { getLocalMonth } from '@daykeep/domain/dates';
import { useFormatter, useRecords, useToday } from '@daykeep/state/app';
import { useMonthBillOccurrences } from '@daykeep/state/bills';
import { Divider, Inline } from '@daykeep/ui';
import { useMemo, type ReactNode } from 'react';
import { BalanceCard } from '../finance/parts/BalanceCard';
import { Figure } from '../finance/parts/Figure';

export function BillsSummaryCard(): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const bills = useRecords('bill');
  const occurrences = useMonthBillOccurrences(getLocalMonth(today));
  const { expenseCents, incomeCents } = useMemo(
    () => ({
      expenseCents: getMonthlyAverageCents(bills, 'expense', today),
      incomeCents: getMonthlyAverageCents(bills, 'income', today),
    }),
    [bills, today],
  );
  return (
    <BalanceCard label="Bills in an average month" balanceCents={expenseCents}>
      <Divider />
      <Inline justify="space-between" isWrapping>
        <Figure
          label={`Left to pay in ${formatDate(today, 'month')}`}
          amountCents={sumOpenExpenseCents(occurrences)}
        />
        {incomeCents > 0 && (
          <Figure label="Monthly income" amountCents={incomeCents} color="success" />
        )}
      </Inline>
    </BalanceCard>
  );
}
