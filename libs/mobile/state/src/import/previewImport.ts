import type { SecretKey } from '@daykeep/core/keys';
import {
  getInitialMapping,
  parseStatement,
  readImportSource,
  type ImportFile,
  type ImportSource,
  type ParsedStatement,
  type StatementMapping,
  type Steps,
} from '@daykeep/domain/import';
import type { Runtime } from '../app';
import { selectLocale, selectToday } from '../environment';
import type { ImportPlan } from './ImportPlan';
import { planEvents } from './planEvents';
import { planNotes, planPasswords, planTasks } from './planRecords';
import { planStatement, planTransactions } from './planTransactions';
import { runSteps } from './runSteps';

export interface ImportOptions {
  /** The account of a statement. */
  accountId?: string | null;
  /** Replaces the mapping that the account remembers or the file suggests. */
  mapping?: StatementMapping | null;
  /** Required for passwords. */
  vaultKey?: SecretKey;
}

export interface ImportPreview {
  plan: ImportPlan;
  statement?: ParsedStatement;
}

/** Rejects with `ImportError` for files that cannot be imported. */
export function parseImportFiles({ store }: Runtime, files: ImportFile[]): Promise<ImportSource> {
  const state = store.getState();
  return runSteps(
    readImportSource(files, { timeZone: selectLocale(state).timeZone, today: selectToday(state) }),
  );
}

function* createPreview(
  { store, database }: Runtime,
  source: ImportSource,
  options: ImportOptions,
): Steps<ImportPreview> {
  const { accountId = null, mapping, vaultKey } = options;
  const { records } = database;
  const state = store.getState();
  switch (source.kind) {
    case 'statement': {
      const importMapping = accountId && records.get('account', accountId)?.importMapping;
      const statement = yield* parseStatement(
        source.table,
        mapping ?? getInitialMapping(source.table, importMapping),
      );
      return { statement, plan: yield* planStatement(records, state, statement, accountId) };
    }
    case 'transactions':
      return { plan: yield* planTransactions(records, state, source) };
    case 'calendar':
      return { plan: yield* planEvents(records, state, source) };
    case 'notes':
      return { plan: yield* planNotes(records, state, source) };
    case 'tasks':
      return { plan: yield* planTasks(records, state, source) };
    case 'passwords':
      if (!vaultKey) throw new Error('options.vaultKey is required for a source of kind passwords');
      return { plan: yield* planPasswords(database, state, vaultKey, source) };
  }
}

export async function previewImport(
  runtime: Runtime,
  source: ImportSource,
  options: ImportOptions,
  signal?: AbortSignal,
): Promise<ImportPreview> {
  await runtime.recordsLoaded;
  return runSteps(createPreview(runtime, source, options), signal);
}
