import type { Steps } from '../importTypes';
import { forEachInSteps, mapInSteps } from '../steps';
import {
  findDecimalSeparator,
  parseAmountDirection,
  parseDirection,
  parseStatementAmount,
  type Direction,
} from './amountText';
import { isBlankCell } from './ColumnProfile';
import {
  getCell,
  type StatementColumns,
  type StatementMapping,
  type StatementRow,
} from './statementTypes';

type ChargeSign = StatementMapping['chargeSign'];

export function getAmountTexts(row: StatementRow, columns: StatementColumns): string[] {
  const indexes = columns.amount === undefined ? [columns.debit, columns.credit] : [columns.amount];
  return indexes.map((index) => getCell(row, index)).filter((text) => !isBlankCell(text));
}

/** `ambiguousText` is an amount such as `1,234` in a file whose other amounts prove nothing. */
export function* inferDecimalSeparator(
  rows: readonly StatementRow[],
  { columns, decimalSeparator }: StatementMapping,
): Steps<{ decimalSeparator?: '.' | ','; ambiguousText?: string }> {
  let ambiguousText: string | undefined;
  for (const row of rows) {
    for (const text of getAmountTexts(row, columns)) {
      const provenSeparator = findDecimalSeparator(text);
      if (provenSeparator) return { decimalSeparator: provenSeparator };
      if (/^\D*\d{1,3}[.,]\d{3}\D*$/.test(text)) ambiguousText ??= text;
    }
    yield;
  }
  return { decimalSeparator, ambiguousText };
}

export interface InferredAmounts {
  /** One per row: the change to the balance, or null where the row has no valid amount. */
  amountsCents: (number | null)[];
  chargeSign: ChargeSign;
  /** An amount that could be money in or money out. */
  ambiguousText?: string;
}

/** Some banks write every debit as negative. Where most are positive, a negative one is a reversal. */
function* inferPairAmounts(
  rows: readonly StatementRow[],
  mapping: StatementMapping,
): Steps<InferredAmounts> {
  const { columns, decimalSeparator, chargeSign } = mapping;
  const parseCell = (text: string): number | null =>
    isBlankCell(text) ? 0 : parseStatementAmount(text, decimalSeparator);
  const pairs: { debit: number | null; credit: number | null }[] = [];
  let debitSignSum = 0;
  let debitText: string | undefined;
  yield* forEachInSteps(rows, (row) => {
    const debit = parseCell(getCell(row, columns.debit));
    pairs.push({ debit, credit: parseCell(getCell(row, columns.credit)) });
    debitSignSum += Math.sign(debit ?? 0);
    if (debit) debitText ??= getCell(row, columns.debit);
  });
  const debitFactor = debitSignSum > 0 ? -1 : 1;
  const factor = chargeSign === 'positive' ? -1 : 1;
  const amountsCents = yield* mapInSteps(pairs, ({ debit, credit }) =>
    debit === null || credit === null ? null : factor * (credit + debitFactor * debit),
  );
  return { amountsCents, chargeSign, ambiguousText: chargeSign ? undefined : debitText };
}

interface SignEvidence {
  negativeCount: number;
  positiveCount: number;
  /** Rows whose sign agrees with their debit or credit mark, less those that contradict it. */
  agreementSum: number;
  marks: Set<Direction>;
}

function inferChargeSign({
  negativeCount,
  positiveCount,
  agreementSum,
  marks,
}: SignEvidence): ChargeSign {
  if (negativeCount > 0) {
    if (agreementSum !== 0) return agreementSum > 0 ? 'negative' : 'positive';
    // A card statement has many positive charges and a few negative payments.
    return positiveCount > 2 * negativeCount ? undefined : 'negative';
  }
  if (marks.has(1) === marks.has(-1) || !marks.has(0)) return undefined;
  // Only one direction is marked, so the unmarked rows are the other.
  return marks.has(1) ? 'positive' : 'negative';
}

function* inferSingleAmounts(
  rows: readonly StatementRow[],
  mapping: StatementMapping,
): Steps<InferredAmounts> {
  const { columns, decimalSeparator } = mapping;
  const evidence: SignEvidence = {
    negativeCount: 0,
    positiveCount: 0,
    agreementSum: 0,
    marks: new Set(),
  };
  const amounts: { cents: number | null; mark: Direction }[] = [];
  let unmarkedText: string | undefined;
  yield* forEachInSteps(rows, (row) => {
    const text = getCell(row, columns.amount);
    const directionText = getCell(row, columns.direction);
    const cents = parseStatementAmount(text, decimalSeparator);
    const mark = (directionText && parseDirection(directionText)) || parseAmountDirection(text);
    amounts.push({ cents, mark });
    if (!cents) return;
    evidence[cents < 0 ? 'negativeCount' : 'positiveCount']++;
    evidence.agreementSum += Math.sign(cents) * mark;
    evidence.marks.add(mark);
    if (cents > 0 && mark === 0) unmarkedText ??= text;
  });
  const provenSign = inferChargeSign(evidence);
  const chargeSign = mapping.chargeSign ?? provenSign;
  const ambiguousText = provenSign ? undefined : unmarkedText;
  const factor = chargeSign === 'positive' || (!chargeSign && ambiguousText) ? -1 : 1;
  const isSigned = evidence.negativeCount > 0;
  const amountsCents = yield* mapInSteps(
    amounts,
    ({ cents, mark }) => cents && cents * (isSigned ? factor : mark || factor),
  );
  return { amountsCents, chargeSign, ambiguousText };
}

export function inferAmounts(
  rows: readonly StatementRow[],
  mapping: StatementMapping,
): Steps<InferredAmounts> {
  return mapping.columns.amount === undefined
    ? inferPairAmounts(rows, mapping)
    : inferSingleAmounts(rows, mapping);
}
