// Prints what the app's parser reads from a file:
// npm run --silent import:check -- <file>... [--from YYYY-MM-DD --to YYYY-MM-DD]
import { toLocalDate } from '@daykeep/domain/dates';
import { ImportError } from '@daykeep/domain/import';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createImportReport } from './importCheckReport';

const USAGE = 'Usage: import:check -- <file>... [--from YYYY-MM-DD --to YYYY-MM-DD]';
const rangeSchema = z.object({ from: z.iso.date().optional(), to: z.iso.date().optional() });

async function printReport(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { from: { type: 'string' }, to: { type: 'string' } },
  });
  const range = rangeSchema.safeParse(values).data;
  if (positionals.length === 0 || !range) throw new ImportError(USAGE);
  // npm runs scripts in the repository's root, and passes the caller's directory as INIT_CWD.
  const files = positionals.map((filePath) => ({
    name: path.basename(filePath),
    bytes: readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath)),
  }));
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const report = await createImportReport(
    files,
    { timeZone, today: toLocalDate(Date.now()) },
    range,
  );
  console.log(JSON.stringify(report, null, 2));
}

printReport().catch((error: Error) => {
  console.error(error instanceof ImportError || 'code' in error ? error.message : error);
  process.exitCode = 1;
});
