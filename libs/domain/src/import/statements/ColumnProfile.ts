import type { CsvRow } from '../text/parseCsv';
import { isDateText, SERIAL_DATE } from '../text/parseDateText';
import { parseDirection, parseStatementAmount } from './amountText';
import type { HeaderMatch } from './headerRoles';
import { getCell } from './statementTypes';

/** What a column holds in the sampled rows. */
export interface ColumnProfile {
  index: number;
  header: HeaderMatch | null;
  /** The cells that are not blank. */
  texts: string[];
  /** One per sampled row, 0 where the cell is not an amount. */
  amountsCents: number[];
  content: 'empty' | 'date' | 'amount' | 'direction' | 'text';
}

const BLANK_CELL = /^([-–—]*|n\/?a|null)$/i;

export function isBlankCell(text: string): boolean {
  return text.length <= 4 && BLANK_CELL.test(text);
}

/** Without a header, five digits are more likely an amount than a spreadsheet's date. */
export function isEvidentDate(text: string): boolean {
  return !SERIAL_DATE.test(text) && isDateText(text);
}

/** Excludes `Shop 12`, which `parseStatementAmount` reads as 12 in the currency `Shop`. */
export function isEvidentAmount(text: string): boolean {
  return parseStatementAmount(text) !== null && !/[a-z]{3}/.test(text) && !isEvidentDate(text);
}

function classifyContent(texts: string[], header: HeaderMatch | null): ColumnProfile['content'] {
  const holdsForHalf = (predicate: (text: string) => boolean): boolean =>
    texts.filter(predicate).length * 2 >= texts.length;
  if (texts.length === 0) return 'empty';
  if (header?.role === 'date' ? texts.some(isDateText) : holdsForHalf(isEvidentDate)) return 'date';
  if (holdsForHalf(isEvidentAmount)) return 'amount';
  return holdsForHalf((text) => parseDirection(text) !== 0) ? 'direction' : 'text';
}

export function createColumnProfile(
  rows: readonly CsvRow[],
  index: number,
  header: HeaderMatch | null,
): ColumnProfile {
  const cells = rows.map((row) => getCell(row, index));
  const texts = cells.filter((text) => !isBlankCell(text));
  const content = classifyContent(texts, header);
  const amountsCents = cells.map(
    (text) => (content === 'amount' && parseStatementAmount(text)) || 0,
  );
  return { index, header, texts, amountsCents, content };
}
