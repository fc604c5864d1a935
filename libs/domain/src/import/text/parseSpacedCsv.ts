import type { Steps } from '../importTypes';
import { detectDelimiter, parseCsv, type CsvRow } from './parseCsv';

// papaparse does not report quoting, so Unicode noncharacters carry these facts through it.
const SPACE_MARKER = '\ufdd0';
const QUOTED_SPACE_MARKER = '\ufdd1';

/** `ambiguous` is an unquoted space, which may be part of the delimiter or of the value. */
export type LeadingSpace = 'none' | 'ambiguous' | 'beforeQuote';

export interface SpacedCsvRow extends CsvRow {
  /** What followed the delimiter before each cell. `cells` do not include that space. */
  leadingSpaces: LeadingSpace[];
}

/** Quoted cells are matched whole, so that a delimiter inside one is left alone. */
function markLeadingSpaces(text: string): string {
  const delimiter = `[${detectDelimiter(text)}]`;
  const quotedCell = `"([^"]*(?:""[^"]*)*)"(?= *(?:${delimiter}|$))`;
  const pattern = new RegExp(`(^|${delimiter})( *)${quotedCell}|(${delimiter}) `, 'gm');
  return text.replace(pattern, (match, start, spaces, quotedText, unquotedStart) => {
    if (unquotedStart) return unquotedStart + SPACE_MARKER;
    return start && spaces ? `${start}"${QUOTED_SPACE_MARKER}${quotedText}"` : match;
  });
}

function getLeadingSpace(cell: string): LeadingSpace {
  if (cell.startsWith(SPACE_MARKER)) return 'ambiguous';
  return cell.startsWith(QUOTED_SPACE_MARKER) ? 'beforeQuote' : 'none';
}

/** Like `parseCsv`, for a reader that cannot trim its cells. */
export function* parseSpacedCsv(text: string): Steps<SpacedCsvRow[]> {
  const rows: SpacedCsvRow[] = [];
  for (const { rowNumber, cells: markedCells } of yield* parseCsv(markLeadingSpaces(text))) {
    const leadingSpaces = markedCells.map(getLeadingSpace);
    const cells = markedCells.map((cell, index) =>
      leadingSpaces[index] === 'none' ? cell : cell.slice(1),
    );
    if (cells.some((cell) => cell.trim() !== '')) rows.push({ rowNumber, cells, leadingSpaces });
    yield;
  }
  return rows;
}
