import type { ImportedTransaction } from '@daykeep/domain/import';
import { createImportReport, type ImportReport } from '../importCheckReport';

const CONTEXT = { timeZone: 'Europe/Berlin', today: '2027-01-12' };

/** Runs the app's parser on a file with this content. A string is encoded as UTF-8. */
export function checkImport(content: string | Buffer, name = 'file.csv'): Promise<ImportReport> {
  return createImportReport([{ name, bytes: Buffer.from(content) }], CONTEXT);
}

/** Lists a statement's transactions as "2027-02-03 -4250 Corner shop". */
export async function describeTransactions(content: string | Buffer): Promise<string[]> {
  const { records } = await checkImport(content);
  return (records as ImportedTransaction[]).map(({ date, signedCents, note }) =>
    `${date} ${signedCents} ${note}`.trim(),
  );
}
