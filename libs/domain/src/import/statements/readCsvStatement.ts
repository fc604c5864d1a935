import type { Steps } from '../importTypes';
import {
  findCommonWidth,
  findHeaderIndex,
  MAX_PREAMBLE_ROW_COUNT,
  normalizeHeader,
  type CsvRow,
} from '../text/parseCsv';
import { parseDirection } from './amountText';
import {
  createColumnProfile,
  isEvidentAmount,
  isEvidentDate,
  type ColumnProfile,
} from './ColumnProfile';
import { detectAmountColumns, type AmountLayout } from './detectAmountColumns';
import { matchHeader, type HeaderRole } from './headerRoles';
import type { StatementColumns, StatementTable } from './statementTypes';

const SAMPLE_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 100;

function isStatementHeader(names: string[]): boolean {
  const roles = names.map((name) => (/\d\d/.test(name) ? undefined : matchHeader(name)?.role));
  return roles.includes('date') && (roles.includes('amount') || roles.includes('debit'));
}

/** A header in an unknown language is the row of plain text just above the first amount. */
function locateRows(rows: CsvRow[]): { header: string[] | null; firstRowIndex: number } {
  const headerIndex = findHeaderIndex(rows, isStatementHeader);
  const header = rows[headerIndex]?.cells;
  if (header) return { header, firstRowIndex: headerIndex + 1 };

  const sample = rows.slice(0, MAX_PREAMBLE_ROW_COUNT).map(({ cells }) => cells);
  const { width } = findCommonWidth(sample);
  const firstRowIndex = sample.findIndex(
    (cells) =>
      cells.some((cell) => isEvidentAmount(cell.trim())) &&
      (cells.length >= width || cells.some(isEvidentDate)),
  );
  const previousCells = sample[firstRowIndex - 1] ?? [];
  const isHeader = previousCells.filter(Boolean).length > 1 && !previousCells.some(isEvidentDate);
  return { header: isHeader ? previousCells : null, firstRowIndex: Math.max(0, firstRowIndex) };
}

function listNamedColumns(profiles: ColumnProfile[], role: HeaderRole): ColumnProfile[] {
  return profiles
    .filter(({ header }) => header?.role === role)
    .sort((left, right) => (left.header?.rank ?? 0) - (right.header?.rank ?? 0));
}

function findAmountLayout(profiles: ColumnProfile[]): AmountLayout {
  const findNumeric = (role: HeaderRole): ColumnProfile | undefined =>
    listNamedColumns(profiles, role).find(
      ({ content }) => content === 'amount' || content === 'empty',
    );
  const [debit, credit] = [findNumeric('debit'), findNumeric('credit')];
  const amounts = listNamedColumns(profiles, 'amount');
  const amount = amounts.find(({ content }) => content === 'amount') ?? amounts[0];
  const hasPair = debit && credit && debit.texts.length + credit.texts.length > 0;
  if (amount && !hasPair) return { columns: { amount: amount.index } };
  if (!debit && !credit) return detectAmountColumns(profiles);
  return { columns: { debit: debit?.index, credit: credit?.index }, chargeSign: 'negative' };
}

/** The column with the most distinct text describes the rows best. */
function findRichestColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  const measureText = ({ texts }: ColumnProfile): number => [...new Set(texts)].join('').length;
  return profiles
    .filter(({ content, header }) => content === 'text' && !header)
    .sort((left, right) => measureText(right) - measureText(left))[0];
}

function findOtherColumns(profiles: ColumnProfile[]): StatementColumns {
  const listNamed = (role: HeaderRole): ColumnProfile[] => listNamedColumns(profiles, role);
  const dates = [...listNamed('date'), ...profiles];
  const directions = [
    ...listNamed('direction').filter(({ texts }) => texts.some(parseDirection)),
    ...profiles.filter(
      ({ content, header }) => content === 'direction' && header?.role !== 'status',
    ),
  ];
  const [description = findRichestColumn(profiles), secondDescription] = listNamed(
    'description',
  ).filter(({ content }) => content !== 'direction' && content !== 'empty');
  const account = listNamed('account').find(
    ({ content, texts }) => content === 'text' && new Set(texts).size > 1,
  );
  return {
    date: dates.find(({ content }) => content === 'date')?.index,
    direction: directions[0]?.index,
    description: description?.index,
    memo: (listNamed('memo')[0] ?? secondDescription)?.index,
    category: listNamed('category')[0]?.index,
    status: listNamed('status')[0]?.index,
    account: account?.index,
  };
}

/** Returns null when the rows hold no dates and amounts. */
export function* readCsvStatement(allRows: CsvRow[]): Steps<StatementTable | null> {
  const { header, firstRowIndex } = locateRows(allRows);
  const rows = allRows.slice(firstRowIndex);
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(header?.length ?? 0, ...sample.map(({ cells }) => cells.length));
  const columnNames: string[] = [];
  const profiles: ColumnProfile[] = [];
  for (let index = 0; index < Math.min(columnCount, MAX_COLUMN_COUNT); index++) {
    yield;
    const name = header?.[index]?.trim() ?? '';
    columnNames.push(name);
    profiles.push(createColumnProfile(sample, index, matchHeader(normalizeHeader(name))));
  }

  const { columns: amountColumns, chargeSign } = findAmountLayout(profiles);
  const columns = { ...findOtherColumns(profiles), ...amountColumns };
  const hasAmounts = (columns.amount ?? columns.debit ?? columns.credit) !== undefined;
  if (!hasAmounts || (columns.date === undefined && !header)) return null;
  const layout = `csv:${columnNames.map(normalizeHeader).join()}`;
  return { rows, columnNames, detectedMapping: { layout, columns, chargeSign } };
}
