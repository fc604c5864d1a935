import type { ColumnProfile } from './ColumnProfile';
import type { StatementColumns, StatementMapping } from './statementTypes';

export interface AmountLayout {
  columns: Pick<StatementColumns, 'amount' | 'debit' | 'credit'>;
  chargeSign?: StatementMapping['chargeSign'];
}

/** Counts the rows where `balances` moves by the row's amount, in oldest- or newest-first order. */
function countBalanceMatches(amounts: number[], balances: number[]): number {
  return balances.slice(1).filter((balance, index) => {
    const change = balance - (balances[index] ?? 0);
    return change !== 0 && (change === amounts[index + 1] || -change === amounts[index]);
  }).length;
}

function isBalanceOf(column: ColumnProfile, other: ColumnProfile): boolean {
  const matchCount = countBalanceMatches(other.amountsCents, column.amountsCents);
  return matchCount > countBalanceMatches(column.amountsCents, other.amountsCents);
}

function areComplementary(left: ColumnProfile, right: ColumnProfile): boolean {
  return left.amountsCents.every((cents, index) => cents === 0 || right.amountsCents[index] === 0);
}

/** Leaves `chargeSign` open when neither a sign nor a balance shows which column is the debit. */
function orderPair(left: ColumnProfile, right: ColumnProfile, all: ColumnProfile[]): AmountLayout {
  const scoreAsDebit = (debit: ColumnProfile, credit: ColumnProfile): number => {
    const amounts = debit.amountsCents.map(
      (cents, index) => (credit.amountsCents[index] ?? 0) - Math.abs(cents),
    );
    const balances = all.filter((column) => column !== debit && column !== credit);
    const matchCounts = balances.map((column) => countBalanceMatches(amounts, column.amountsCents));
    return Math.max(0, ...matchCounts) + debit.amountsCents.filter((cents) => cents < 0).length;
  };
  const preference = scoreAsDebit(left, right) - scoreAsDebit(right, left);
  const [debit, credit] = preference < 0 ? [right, left] : [left, right];
  const columns = { debit: debit.index, credit: credit.index };
  return preference === 0 ? { columns } : { columns, chargeSign: 'negative' };
}

/** Finds the amounts by content, for a file whose headers do not name them. */
export function detectAmountColumns(profiles: ColumnProfile[]): AmountLayout {
  const numericColumns = profiles.filter(
    ({ content, amountsCents }) => content === 'amount' && amountsCents.some(Boolean),
  );
  // A column of numbers under "Debit/Credit" holds signed amounts.
  const unnamedColumns = numericColumns.filter(
    ({ header }) => !header || header.role === 'direction',
  );
  // Account and cheque numbers have neither a fraction nor a sign.
  const moneyColumns = unnamedColumns.filter(({ texts }) =>
    texts.some((text) => /^[-−(]|[.,]\d\d?\D*$/.test(text)),
  );
  const candidates = moneyColumns.length > 0 ? moneyColumns : unnamedColumns;
  for (const left of candidates) {
    const right = unnamedColumns.find(
      (column) => Math.abs(column.index - left.index) === 1 && areComplementary(left, column),
    );
    if (right) return orderPair(left, right, numericColumns);
  }
  const amount = candidates.find(
    (column) => !candidates.some((other) => isBalanceOf(column, other)),
  );
  return { columns: { amount: (amount ?? candidates[0])?.index } };
}
