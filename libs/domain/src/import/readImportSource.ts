import type { ExportRow } from '../exports';
import type { PasswordFields } from '../passwords';
import { formatFileSize, MAX_FILE_BYTES } from '../vault';
import { parseCalendar, type ParsedCalendar } from './calendars/parseCalendar';
import { collectItems } from './collectItems';
import { parseFinanceExport } from './daykeep/parseFinanceExport';
import { parseNoteExport, parseTaskExport, type ImportedTask } from './daykeep/parseRecordExports';
import { readExportCsv, readExportJson, type ExportTable } from './daykeep/readExportTable';
import {
  ImportError,
  type ImportContext,
  type ImportFile,
  type ParsedItems,
  type Steps,
} from './importTypes';
import { parseMarkdownNote, type ImportedNote } from './notes/parseMarkdownNote';
import { bitwardenExportSchema, parseBitwardenJson } from './passwords/parseBitwardenJson';
import { findPasswordHeaderIndex, parsePasswordCsv } from './passwords/parsePasswordCsv';
import { readCsvStatement } from './statements/readCsvStatement';
import { readOfxStatement } from './statements/readOfxStatement';
import { readQifStatement } from './statements/readQifStatement';
import type { ImportedTransaction, StatementTable } from './statements/statementTypes';
import { decodeText } from './text/decodeText';
import { parseCsv } from './text/parseCsv';
import { parseJson } from './text/parseJson';

export type ImportSource =
  | { kind: 'statement'; table: StatementTable }
  | ({ kind: 'transactions' } & ParsedItems<ImportedTransaction>)
  | ({ kind: 'passwords' } & ParsedItems<PasswordFields>)
  | ({ kind: 'calendar' } & ParsedCalendar)
  | ({ kind: 'notes' } & ParsedItems<ImportedNote>)
  | ({ kind: 'tasks' } & ParsedItems<ImportedTask>);

const HEAD_LENGTH = 4096;
const MARKDOWN_FILE_NAME = /\.(md|markdown|mdown)$/i;
const TEXT_FILE_NAME = /\.txt$/i;
const SUPPORTED_FORMATS = 'Choose a CSV, OFX, QFX, QIF, ICS, JSON or Markdown file.';

export function assertImportSize(fileName: string, sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new ImportError(
    `“${fileName}” is larger than ${formatFileSize(MAX_FILE_BYTES)}. Export it in smaller parts.`,
  );
}

function* readText({ name, bytes }: ImportFile): Steps<string> {
  assertImportSize(name, bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === 'PK\x03\x04') {
    throw new ImportError(
      `“${name}” is a spreadsheet or a ZIP archive. Save it as CSV, or unzip it first.`,
    );
  }
  if (signature === '%PDF') throw new ImportError(`“${name}” is a PDF. ${SUPPORTED_FORMATS}`);
  const text = yield* decodeText(bytes);
  yield;
  if (text.slice(0, HEAD_LENGTH).includes('\0')) {
    throw new ImportError(`“${name}” isn’t a text file. ${SUPPORTED_FORMATS}`);
  }
  return text;
}

function* readNotes(files: ImportFile[]): Steps<ImportSource> {
  const sources: { name: string; text: string }[] = [];
  for (const file of files) {
    if (!MARKDOWN_FILE_NAME.test(file.name) && !TEXT_FILE_NAME.test(file.name)) {
      throw new ImportError(
        `Only Markdown notes can be imported together. Import “${file.name}” by itself.`,
      );
    }
    sources.push({ name: file.name, text: yield* readText(file) });
  }
  const notes = yield* collectItems(
    sources,
    ({ name }) => name,
    ({ name, text }) => parseMarkdownNote(name, text),
  );
  return { kind: 'notes', ...notes };
}

function* parseExport({ scope, rows }: ExportTable): Steps<ImportSource> {
  if (scope === 'tasks')
    return { kind: 'tasks', ...(yield* parseTaskExport(rows as ExportRow<'tasks'>[])) };
  if (scope === 'notes')
    return { kind: 'notes', ...(yield* parseNoteExport(rows as ExportRow<'notes'>[])) };
  return { kind: 'transactions', ...(yield* parseFinanceExport(rows as ExportRow<'finance'>[])) };
}

function* readJson(text: string): Steps<ImportSource | null> {
  const json = yield* parseJson(text);
  yield;
  if (json.encrypted === true) {
    throw new ImportError('This export is encrypted. Export it again as unencrypted JSON or CSV.');
  }
  const exportTable = yield* readExportJson(json);
  if (exportTable) return yield* parseExport(exportTable);
  const { data } = bitwardenExportSchema.safeParse(json);
  return data ? { kind: 'passwords', ...(yield* parseBitwardenJson(data)) } : null;
}

function* readCsv(text: string): Steps<ImportSource | null> {
  const rows = yield* parseCsv(text);
  const exportTable = yield* readExportCsv(rows);
  if (exportTable) return yield* parseExport(exportTable);
  yield;
  if (findPasswordHeaderIndex(rows) >= 0)
    return { kind: 'passwords', ...(yield* parsePasswordCsv(text)) };
  yield;
  const table = yield* readCsvStatement(rows);
  return table && { kind: 'statement', table };
}

function* readContent(text: string, context: ImportContext): Steps<ImportSource | null> {
  const head = text.slice(0, HEAD_LENGTH).trimStart();
  if (/^BEGIN:VCALENDAR/i.test(head))
    return { kind: 'calendar', ...(yield* parseCalendar(text, context)) };
  if (/^OFXHEADER|^(<[?!][^>]*>\s*)*<OFX/i.test(head))
    return { kind: 'statement', table: yield* readOfxStatement(text) };
  if (/^!(type|account|option)/i.test(head))
    return { kind: 'statement', table: yield* readQifStatement(text) };
  return yield* head.startsWith('{') ? readJson(text) : readCsv(text);
}

/** Recognizes notes by their names and every other format by content. Throws `ImportError`. */
export function* readImportSource(
  files: ImportFile[],
  context: ImportContext,
): Steps<ImportSource> {
  const [file] = files;
  if (!file || files.length > 1 || MARKDOWN_FILE_NAME.test(file.name))
    return yield* readNotes(files);
  const text = yield* readText(file);
  if (!/\S/.test(text)) throw new ImportError(`“${file.name}” is empty.`);
  const source = yield* readContent(text, context);
  if (source) return source;
  if (TEXT_FILE_NAME.test(file.name)) return yield* readNotes(files);
  throw new ImportError(
    `“${file.name}” holds no transactions, passwords, events or notes that Daykeep recognizes. ${SUPPORTED_FORMATS}`,
  );
}
