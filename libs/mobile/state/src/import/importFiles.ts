import { ImportError, listOpenAmbiguities, type ImportFile } from '@daykeep/domain/import';
import type { Runtime } from '../app';
import { ImportJournal } from './ImportJournal';
import { applyImportPlan, type ImportPlan } from './ImportPlan';
import { parseImportFiles, previewImport, type ImportOptions } from './previewImport';

/** Takes `files` from bytes to saved records without a screen, so it refuses where that would ask. */
export async function importFiles(
  runtime: Runtime,
  files: ImportFile[],
  options: ImportOptions = {},
): Promise<{ plan: ImportPlan; journal: ImportJournal }> {
  const source = await parseImportFiles(runtime, files);
  const { plan, statement } = await previewImport(runtime, source, options);
  const [ambiguity] = statement ? listOpenAmbiguities(statement) : [];
  if (ambiguity) throw new ImportError(`“${ambiguity.example}” can be read in two ways.`);
  const journal = new ImportJournal(runtime.database.records, runtime.store.getState);
  await applyImportPlan(journal, plan);
  return { plan, journal };
}
