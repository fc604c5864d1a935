import Papa from 'papaparse';
import { normalizeSearchText } from '../../text';
import { ImportError, type Steps } from '../importTypes';

/** On a tie the earlier one wins, because a comma may also be a decimal mark. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 8192;
const WINDOW_LENGTH = 16_384;
/** How many rows may precede a header. */
export const MAX_PREAMBLE_ROW_COUNT = 40;

export interface CsvRow {
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
}

interface Dialect {
  delimiter: string;
  newline: '\r' | '\n';
}

/** Returns the most common cell count above 1, and the number of rows that have it. */
export function findCommonWidth(rows: readonly string[][]): { width: number; rowCount: number } {
  const rowCountsByWidth = new Map<number, number>();
  let best = { width: 1, rowCount: 0 };
  for (const { length: width } of rows) {
    const rowCount = (rowCountsByWidth.get(width) ?? 0) + 1;
    rowCountsByWidth.set(width, rowCount);
    if (width > 1 && rowCount >= best.rowCount) best = { width, rowCount };
  }
  return best;
}

// papaparse's own guess reads ten rows and is misled by a preamble and by decimal commas.
function detectDialect(sample: string): Dialect {
  const unquotedText = sample.replace(/"[^"]*"/g, '_');
  const isCrOnly = unquotedText.split(/\r(?![\r\n])/).length > unquotedText.split('\n').length;
  const newline = isCrOnly ? '\r' : '\n';
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(unquotedText, { delimiter, newline });
    const { width, rowCount } = findCommonWidth(data);
    return rowCount * (width - 1);
  });
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
  // A space that follows every delimiter, in the header too, belongs to the delimiter.
  const isSpaced = unquotedText
    .trimEnd()
    .split(delimiter)
    .slice(1)
    .filter(Boolean)
    .every((text) => text.startsWith(' '));
  return {
    delimiter: isSpaced && unquotedText.includes(`${delimiter} `) ? `${delimiter} ` : delimiter,
    newline,
  };
}

/** Returns the delimiter without the space that may follow it. */
export function detectDelimiter(text: string): string {
  return detectDialect(text.slice(0, SAMPLE_LENGTH)).delimiter.charAt(0);
}

interface WindowRow {
  cells: string[];
  endOffset: number;
  hasQuoteError: boolean;
}

function parseWindow(text: string, dialect: Dialect): WindowRow[] {
  const rows: WindowRow[] = [];
  Papa.parse<string[]>(text, {
    ...dialect,
    step: ({ data: cells, errors, meta }) => {
      // Rows are split at LF, so that a file may mix LF and CRLF.
      const lastCell = cells[cells.length - 1];
      if (lastCell?.endsWith('\r') && text[meta.cursor - 2] === '\r') {
        cells[cells.length - 1] = lastCell.replace(/\r+$/, '');
      }
      rows.push({ cells, endOffset: meta.cursor, hasQuoteError: errors.length > 0 });
    },
  });
  return rows;
}

/** Leaves out blank rows. Cells are not trimmed. */
export function* parseCsv(text: string): Steps<CsvRow[]> {
  const dialect = detectDialect(text.slice(0, SAMPLE_LENGTH));
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let offset = 0;
  let windowLength = WINDOW_LENGTH;
  while (offset < text.length) {
    yield;
    const windowRows = parseWindow(text.slice(offset, offset + windowLength), dialect);
    const isLastWindow = offset + windowLength >= text.length;
    // The window may end inside its last row, which the next window reads again.
    if (!isLastWindow) windowRows.pop();
    for (const { cells, hasQuoteError } of windowRows) {
      rowNumber++;
      if (hasQuoteError) {
        throw new ImportError(
          `Row ${rowNumber} has a quotation mark that isn’t closed properly. Correct it or export the file again.`,
        );
      }
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ rowNumber, cells });
    }
    if (isLastWindow) break;
    offset += windowRows[windowRows.length - 1]?.endOffset ?? 0;
    windowLength = windowRows.length > 0 ? WINDOW_LENGTH : windowLength * 2;
  }
  return rows;
}

/** Returns lowercase words without accents: `Login_URI ` and `loginUri` both give `login uri`. */
export function normalizeHeader(header: string): string {
  return normalizeSearchText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[\s!-/:-@[-`{-~]+/g, ' ')
    .trim();
}

/** Returns the index of the first row whose normalized cells pass `isHeader`, or -1. */
export function findHeaderIndex(
  rows: readonly CsvRow[],
  isHeader: (names: string[]) => boolean,
): number {
  return rows
    .slice(0, MAX_PREAMBLE_ROW_COUNT)
    .findIndex(({ cells }) => isHeader(cells.map((cell) => normalizeHeader(cell.slice(0, 80)))));
}
