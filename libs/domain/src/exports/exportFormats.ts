import Papa from 'papaparse';
import { EXPORT_COLUMNS, type ExportScope } from './exportRows';

/** Makes a spreadsheet read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * A cell that a spreadsheet would run as a formula gets a leading apostrophe; a negative amount
 * does not. Apostrophes before such a cell count too, so that an import can remove exactly one.
 */
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)'*[=+\-@\t\r]/;

export const EXPORT_JSON_FORMAT = 'daykeep-export';

/** A file is its start, its rows and its end, so that it can be written in pieces. */
export interface ExportEncoder {
  mimeType: string;
  encodeStart(scope: ExportScope): string;
  encodeRow(row: Record<string, string>, rowIndex: number): string;
  end: string;
}

function encodeCsvLine(cells: readonly string[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export const EXPORT_ENCODERS = {
  csv: {
    mimeType: 'text/csv',
    encodeStart: (scope) => BYTE_ORDER_MARK + encodeCsvLine(EXPORT_COLUMNS[scope]),
    encodeRow: (row) => encodeCsvLine(Object.values(row)),
    end: '',
  },
  json: {
    mimeType: 'application/json',
    encodeStart: (scope) =>
      `{"format":"${EXPORT_JSON_FORMAT}","version":1,"scope":"${scope}","columns":${JSON.stringify(EXPORT_COLUMNS[scope])},"rows":[`,
    encodeRow: (row, rowIndex) => `${rowIndex > 0 ? ',' : ''}\n${JSON.stringify(row)}`,
    end: '\n]}\n',
  },
} satisfies Record<string, ExportEncoder>;

export type ExportFormat = keyof typeof EXPORT_ENCODERS;

/** Reverses the protection against formulas in a cell of an exported CSV file. */
export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
