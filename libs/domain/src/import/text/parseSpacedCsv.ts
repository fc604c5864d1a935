import type { Steps } from '../importTypes';
import { detectDelimiter, parseCsv, type CsvRow } from './parseCsv';

// papaparse does not report quoting, so Unicode noncharacters carry these facts through it.
const MARKERS = { space: '\ufdd0', quote: '\ufdd1', spaceAndQuote: '\ufdd2' };
const PREFIXES_BY_MARKER = new Map(
  Object.entries(MARKERS).map(([prefix, marker]) => [marker, prefix as CellPrefix]),
);

/** What follows the delimiter. A `space` may be part of the delimiter or of the value. */
export type CellPrefix = keyof typeof MARKERS | 'none';

export interface SpacedCsvRow extends CsvRow {
  /** One for each of `cells`, which do not include them. */
  prefixes: CellPrefix[];
}

/** Quoted cells are matched whole, so that a delimiter inside one is left alone. */
function markPrefixes(text: string): string {
  const delimiter = `[${detectDelimiter(text)}]`;
  const quotedCell = `"([^"]*(?:""[^"]*)*)"(?= *(?:${delimiter}|$))`;
  const pattern = new RegExp(`(^|${delimiter})( *)${quotedCell}|(${delimiter}) `, 'gm');
  return text.replace(pattern, (match, start, spaces, quotedText, unquotedStart) => {
    if (unquotedStart) return unquotedStart + MARKERS.space;
    if (!start) return match;
    return `${start}"${spaces ? MARKERS.spaceAndQuote : MARKERS.quote}${quotedText}"`;
  });
}

/** Like `parseCsv`, for a reader that cannot trim its cells. */
export function* parseSpacedCsv(text: string): Steps<SpacedCsvRow[]> {
  const rows: SpacedCsvRow[] = [];
  for (const { rowNumber, cells: markedCells } of yield* parseCsv(markPrefixes(text))) {
    const prefixes = markedCells.map((cell) => PREFIXES_BY_MARKER.get(cell.charAt(0)) ?? 'none');
    const cells = markedCells.map((cell, index) =>
      prefixes[index] === 'none' ? cell : cell.slice(1),
    );
    if (cells.some((cell) => cell.trim() !== '')) rows.push({ rowNumber, cells, prefixes });
    yield;
  }
  return rows;
}
