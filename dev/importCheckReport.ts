import {
  EventSeries,
  getFirstOccurrence,
  getOccurrenceStartAt,
  overlapsDates,
  type CalendarEvent,
} from '@daykeep/domain/calendar';
import { addLocalDays } from '@daykeep/domain/dates';
import {
  listOpenAmbiguities,
  parseStatement,
  readImportSource,
  type Ambiguity,
  type ImportContext,
  type ImportedEvent,
  type ImportedTransaction,
  type ImportFile,
  type ParsedItems,
  type SkippedItem,
} from '@daykeep/domain/import';
import { sumCents } from '@daykeep/domain/money';
import { runSteps } from '@daykeep/state/import';

/** Bounds a series that has no end, when the range has none either. */
const DEFAULT_SPAN_DAYS = 3653;

interface DateRange {
  from?: string;
  to?: string;
}

export interface ImportReport {
  kind: string;
  recordCount: number;
  skippedRowCount: number;
  /** The questions that the app would ask. While there are any, the figures are provisional. */
  ambiguities: Ambiguity[];
  signedSum?: string;
  firstDate?: string | null;
  lastDate?: string | null;
  occurrenceStarts?: string[];
  skippedRows: SkippedItem[];
  records: unknown[];
}

function summarizeItems(kind: string, { items, skippedItems }: ParsedItems<unknown>): ImportReport {
  const counts = { recordCount: items.length, skippedRowCount: skippedItems.length };
  return { kind, ...counts, ambiguities: [], skippedRows: skippedItems, records: items };
}

function summarizeTransactions(
  kind: string,
  parsed: ParsedItems<ImportedTransaction>,
): ImportReport {
  const dates = parsed.items.map(({ date }) => date).sort();
  return {
    ...summarizeItems(kind, parsed),
    signedSum: (sumCents(parsed.items, ({ signedCents }) => signedCents) / 100).toFixed(2),
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
  };
}

/** The range is in UTC, as the printed starts are. */
function listOccurrenceStarts({ fields, replacements }: ImportedEvent, range: DateRange): string[] {
  const firstDate = range.from ?? '1900-01-01';
  const lastDate =
    range.to ?? addLocalDays(range.from ?? fields.startAt.slice(0, 10), DEFAULT_SPAN_DAYS);
  const replacedStarts = replacements.map(({ replacedStartAt }) => replacedStartAt);
  return [fields, ...replacements.map((replacement) => replacement.fields)]
    .map((eventFields) => eventFields as CalendarEvent)
    .flatMap((event) =>
      event.repeatRule
        ? new EventSeries(event, replacedStarts).listOccurrences(firstDate, lastDate, 'UTC')
        : [getFirstOccurrence(event, 'UTC')],
    )
    .filter((occurrence) => overlapsDates(occurrence, firstDate, lastDate))
    .map((occurrence) => getOccurrenceStartAt(occurrence).replace(/:\d\d\.\d+Z$/, 'Z'));
}

export async function createImportReport(
  files: ImportFile[],
  context: ImportContext,
  range: DateRange = {},
): Promise<ImportReport> {
  const source = await runSteps(readImportSource(files, context));
  if (source.kind === 'statement') {
    const statement = await runSteps(parseStatement(source.table, source.table.detectedMapping));
    return {
      ...summarizeTransactions(source.kind, statement),
      ambiguities: listOpenAmbiguities(statement),
    };
  }
  if (source.kind === 'transactions') return summarizeTransactions(source.kind, source);
  if (source.kind !== 'calendar') return summarizeItems(source.kind, source);
  const items = source.items.flatMap(({ uid, fields, replacements }) => [
    { uid, ...fields },
    ...replacements.map((replacement) => ({
      uid,
      replacedStartAt: replacement.replacedStartAt,
      ...replacement.fields,
    })),
  ]);
  return {
    ...summarizeItems(source.kind, { ...source, items }),
    occurrenceStarts: source.items.flatMap((event) => listOccurrenceStarts(event, range)).sort(),
  };
}
