import {
  getSignedAmountCents,
  getTransactionKind,
  listCategoryParts,
  resolveCategory,
  TRANSACTION_KIND_LABELS,
  type Transaction,
} from '@daykeep/domain/finance';
import { useAppSelector, useFormatter, useRecord } from '@daykeep/state/app';
import { selectCategoryIndex } from '@daykeep/state/finance';
import { IconTile, ListRow, Text } from '@daykeep/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scale from 'lucide-react-native/icons/scale';
import Split from 'lucide-react-native/icons/split';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { openRecord } from '../../navigation/openRecord';
import { DELETED_ACCOUNT_LABEL } from '../accounts/AccountPickerRow';
import { CategoryIcon, NO_CATEGORY_LABEL } from '../parts/CategoryIcon';
import { MoneyText } from '../parts/MoneyText';

/** A larger amount would squeeze the title on a narrow phone, so it goes below. */
const MAX_TRAILING_AMOUNT_CENTS = 99_999_999;

interface TransactionRowProps {
  transaction: Transaction;
  /** For lists that are not grouped by day. */
  showsDate?: boolean;
  /** Gives a transfer the sign that it has for this account. */
  accountId?: string;
}

/** Opens the transaction's editor when pressed. */
export const TransactionRow = memo(function TransactionRow({
  transaction,
  showsDate,
  accountId,
}: TransactionRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const index = useAppSelector(selectCategoryIndex);
  const sourceName = useRecord('account', transaction.accountId)?.name ?? DELETED_ACCOUNT_LABEL;
  const destinationName =
    useRecord('account', transaction.destinationAccountId)?.name ?? DELETED_ACCOUNT_LABEL;

  const kind = getTransactionKind(transaction);
  const isTransfer = kind === 'transfer';
  const categories = listCategoryParts(transaction).map(({ categoryId }) =>
    resolveCategory(index, categoryId),
  );
  const categoryNames = categories
    .map((category) => category?.name ?? NO_CATEGORY_LABEL)
    .join(', ');
  const title =
    transaction.note ?? (categories.some(Boolean) ? categoryNames : TRANSACTION_KIND_LABELS[kind]);
  const subtitle = [
    showsDate && formatDate(transaction.date, 'dayMonthYear'),
    (kind === 'refund' || kind === 'adjustment') && TRANSACTION_KIND_LABELS[kind],
    categoryNames,
    isTransfer ? `${sourceName} → ${destinationName}` : sourceName,
  ]
    .filter((text) => text && text !== title)
    .join(' · ');
  const isUnsigned = isTransfer && accountId !== transaction.accountId;
  const amountCents = isUnsigned ? transaction.amountCents : getSignedAmountCents(transaction);
  const showsPlusSign = !isTransfer || accountId !== undefined;
  const flowColor = amountCents > 0 ? 'success' : 'text';

  function renderIcon(): ReactNode {
    if (categories.length === 1) return <CategoryIcon category={categories[0]} />;
    if (categories.length > 1) return <IconTile icon={Split} color="indigo" />;
    return <IconTile icon={isTransfer ? ArrowLeftRight : Scale} color="slate" />;
  }

  const isAmountBelow = Math.abs(amountCents) > MAX_TRAILING_AMOUNT_CENTS;
  const amount = (
    <MoneyText
      variant="small"
      amountCents={amountCents}
      showsPlusSign={showsPlusSign}
      color={categories.length > 0 ? flowColor : 'textMuted'}
    />
  );
  const subtitleWithAmount = isAmountBelow && (
    <>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {subtitle}
      </Text>
      {amount}
    </>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitleWithAmount || subtitle}
      leading={renderIcon()}
      trailing={!isAmountBelow && amount}
      onPress={() => openRecord(navigation, 'transaction', transaction.id)}
    />
  );
});
