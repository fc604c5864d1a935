import { ImportError, type Steps } from '../importTypes';
import { inferDates } from '../statements/inferDates';
import { forEachInSteps } from '../steps';

/** Daykeep writes ISO dates, but a spreadsheet may have saved them in its own spelling. */
export function* inferExportDates<Row>(
  rows: Row[],
  getText: (row: Row) => string,
): Steps<Map<string, string | undefined>> {
  const texts = new Set<string>();
  yield* forEachInSteps(rows, (row) => texts.add(getText(row)));
  const distinctTexts = [...texts];
  const { dates, ambiguousText } = yield* inferDates(distinctTexts);
  if (ambiguousText) {
    throw new ImportError(
      `The date “${ambiguousText}” could start with the day or the month. Import the export as Daykeep wrote it, or write its dates like 2027-01-31.`,
    );
  }
  return new Map(distinctTexts.map((text, index) => [text, dates[index] ?? undefined]));
}
