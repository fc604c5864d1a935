import { z } from 'zod';
import {
  EXPORT_COLUMNS,
  EXPORT_JSON_FORMAT,
  unescapeCsvCell,
  type ExportScope,
} from '../../exports';
import { recordIdSchema } from '../../records/fieldSchemas';
import { ImportError, type Steps } from '../importTypes';
import { mapInSteps } from '../steps';
import { findHeaderIndex, normalizeHeader, type CsvRow } from '../text/parseCsv';

export interface ExportTable {
  scope: ExportScope;
  /** Each row has every column of `scope`. */
  rows: Record<string, string>[];
}

const SCOPES = Object.keys(EXPORT_COLUMNS) as ExportScope[];

const exportJsonSchema = z.object({
  version: z.literal(1),
  scope: z.enum(SCOPES),
  rows: z.custom<(Record<string, unknown> | null)[]>(Array.isArray),
});

/** A row that was added in a spreadsheet has no id. */
export function getExportedId(row: { 'Daykeep ID': string }): string | undefined {
  return recordIdSchema.safeParse(row['Daykeep ID'].trim().toLowerCase()).data;
}

function* createTable<Source>(
  scope: ExportScope,
  sources: readonly Source[],
  getValue: (source: Source, columnName: string, columnIndex: number) => string,
): Steps<ExportTable> {
  const rows = yield* mapInSteps(sources, (source) => {
    const row: Record<string, string> = {};
    EXPORT_COLUMNS[scope].forEach((name, index) => (row[name] = getValue(source, name, index)));
    return row;
  });
  return { scope, rows };
}

/** Returns null for any other CSV file. */
export function* readExportCsv(rows: CsvRow[]): Steps<ExportTable | null> {
  const headerIndex = findHeaderIndex(rows, (names) => names.includes('daykeep id'));
  const names = rows[headerIndex]?.cells.map(normalizeHeader) ?? [];
  for (const scope of SCOPES) {
    const cellIndexes = EXPORT_COLUMNS[scope].map((name) => names.indexOf(normalizeHeader(name)));
    if (cellIndexes.includes(-1)) continue;
    return yield* createTable(scope, rows.slice(headerIndex + 1), ({ cells }, _, columnIndex) =>
      unescapeCsvCell(cells[cellIndexes[columnIndex] ?? -1] ?? ''),
    );
  }
  return null;
}

/** Returns null for any other JSON file. */
export function* readExportJson(json: Record<string, unknown>): Steps<ExportTable | null> {
  if (json.format !== EXPORT_JSON_FORMAT) return null;
  const { data } = exportJsonSchema.safeParse(json);
  if (!data)
    throw new ImportError('This export is damaged, or it needs a newer version of Daykeep.');
  return yield* createTable(data.scope, data.rows, (row, name) => String(row?.[name] ?? ''));
}
