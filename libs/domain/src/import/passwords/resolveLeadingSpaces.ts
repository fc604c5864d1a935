import type { CsvRow } from '../text/parseCsv';
import type { SpacedCsvRow } from '../text/parseSpacedCsv';

export const AMBIGUOUS_SPACE_REASON =
  'The file has a space after only some separators, so the space before this password may or may not be part of it. Put the password in quotation marks and import the file again.';

export interface PasswordRow extends CsvRow {
  isPasswordAmbiguous?: boolean;
}

function isFullySpaced({ cells, leadingSpaces }: SpacedCsvRow): boolean {
  return cells.every((cell, index) => index === 0 || !cell || leadingSpaces[index] !== 'none');
}

function restoreSpaces({ rowNumber, cells, leadingSpaces }: SpacedCsvRow): PasswordRow {
  return {
    rowNumber,
    cells: cells.map((cell, index) => (leadingSpaces[index] === 'ambiguous' ? ` ${cell}` : cell)),
  };
}

/**
 * Decides whether the space before each cell of `rows` belongs to the delimiter. A password or a
 * note can begin with a space, so only the other columns show how the file was written.
 */
export function resolveLeadingSpaces(
  header: SpacedCsvRow,
  rows: SpacedCsvRow[],
  { passwordIndex, noteIndex }: { passwordIndex: number; noteIndex: number },
): PasswordRow[] {
  const hasDelimiterSpace = ({ leadingSpaces }: SpacedCsvRow): boolean =>
    leadingSpaces.some(
      (space, index) =>
        space === 'beforeQuote' ||
        (space === 'ambiguous' && index !== passwordIndex && index !== noteIndex),
    );
  const isHeaderSpaced = header.leadingSpaces.some((space) => space !== 'none');
  if (!isHeaderSpaced && !rows.some(hasDelimiterSpace)) return rows.map(restoreSpaces);
  if (isFullySpaced(header) && rows.every(isFullySpaced)) return rows;
  return rows.map((row) => ({
    ...row,
    isPasswordAmbiguous:
      row.leadingSpaces[passwordIndex] === 'ambiguous' &&
      row.cells[passwordIndex] !== '' &&
      !(isFullySpaced(row) && hasDelimiterSpace(row)),
  }));
}
