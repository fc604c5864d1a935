import type { Bill } from '@daykeep/domain/bills';
import { useAppSelector } from '@daykeep/state/app';
import { selectCategory } from '@daykeep/state/finance';
import { IconTile, type PaletteColor } from '@daykeep/ui';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { CategoryIcon } from '../finance/parts/CategoryIcon';
import { MoneyText } from '../finance/parts/MoneyText';

export const BILL_COLOR: PaletteColor = 'green';

export function BillIcon({ bill }: { bill: Bill }): ReactNode {
  const category = useAppSelector((state) => selectCategory(state, bill.categoryId));
  if (category) return <CategoryIcon category={category} />;
  return <IconTile icon={Receipt} color={BILL_COLOR} />;
}

export function BillAmount({ bill, isMuted }: { bill: Bill; isMuted: boolean }): ReactNode {
  const isIncome = bill.type === 'income';
  const flowColor = isIncome ? 'success' : 'text';
  return (
    <MoneyText
      variant="small"
      amountCents={bill.amountCents}
      showsPlusSign={isIncome}
      color={isMuted ? 'textMuted' : flowColor}
    />
  );
}
