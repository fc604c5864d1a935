import type { CsvRow } from '../text/parseCsv';
import type { SpacedCsvRow } from '../text/parseSpacedCsv';

export const AMBIGUOUS_SPACE_REASON =
  'The file has a space after only some separators, so the space before this password may or may not be part of it. Put the password in quotation marks and import the file again.';

export interface PasswordRow extends CsvRow {
  isPasswordAmbiguous?: boolean;
}

/** Some writers leave out the space before a quoted or empty cell. */
function isFullySpaced({ cells, prefixes }: SpacedCsvRow): boolean {
  return cells.every((cell, index) => index === 0 || !cell || prefixes[index] !== 'none');
}

function restoreSpaces({ rowNumber, cells, prefixes }: SpacedCsvRow): PasswordRow {
  return {
    rowNumber,
    cells: cells.map((cell, index) => (prefixes[index] === 'space' ? ` ${cell}` : cell)),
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
  const hasDelimiterSpace = ({ prefixes }: SpacedCsvRow): boolean =>
    prefixes.some(
      (prefix, index) =>
        prefix === 'spaceAndQuote' ||
        (prefix === 'space' && index !== passwordIndex && index !== noteIndex),
    );
  const isHeaderSpaced = header.prefixes.includes('space') || hasDelimiterSpace(header);
  if (!isHeaderSpaced && !rows.some(hasDelimiterSpace)) return rows.map(restoreSpaces);
  if (isFullySpaced(header) && rows.every(isFullySpaced)) return rows;
  return rows.map((row) => ({
    ...row,
    isPasswordAmbiguous:
      row.prefixes[passwordIndex] === 'space' &&
      row.cells[passwordIndex] !== '' &&
      !(isFullySpaced(row) && hasDelimiterSpace(row)),
  }));
}
