import { ObservableValue } from '@daykeep/core/storage';
import type { ImportSource } from '@daykeep/domain/import';
import type { Runtime } from '../app';
import { memoizeByIdentity } from '../records';
import { ImportJournal } from './ImportJournal';
import { applyImportPlan, type ImportPlan, type PlannedWrite } from './ImportPlan';

export interface ImportRun {
  status: 'importing' | 'imported' | 'importFailed' | 'undoing' | 'undone' | 'undoFailed';
  percent: number;
  kind: ImportSource['kind'];
  sourceName: string;
  countsByAction: Record<PlannedWrite['action'], number>;
  skippedCount: number;
}

export function isRunActive(run: ImportRun | null): boolean {
  return run?.status === 'importing' || run?.status === 'undoing';
}

export function countWritesByAction({ writes }: ImportPlan): ImportRun['countsByAction'] {
  const countsByAction = { add: 0, update: 0, remove: 0 };
  for (const { action } of writes) countsByAction[action]++;
  return countsByAction;
}

/** Outlives the Import screen, so that the user can look at the result and then undo it. */
export class ImportSession {
  private readonly run = new ObservableValue<ImportRun | null>(null);
  private journal: ImportJournal | null = null;

  constructor(private readonly runtime: Runtime) {}

  /** Returns the latest import since the app started. */
  readonly getRun = this.run.get;

  readonly subscribe = this.run.subscribe;

  /** Does nothing while an import or an undo is in progress. Never rejects. */
  async startImport(
    plan: ImportPlan,
    source: Pick<ImportRun, 'kind' | 'sourceName'>,
  ): Promise<void> {
    if (isRunActive(this.getRun())) return;
    const journal = new ImportJournal(this.runtime.database.records, this.runtime.store.getState);
    this.journal = journal;
    const counts = {
      countsByAction: countWritesByAction(plan),
      skippedCount: plan.skippedItems.length,
    };
    this.run.set({ ...source, ...counts, status: 'importing', percent: 0 });
    await applyImportPlan(journal, plan, this.reportProgress).then(
      () => this.updateRun({ status: 'imported' }),
      () => this.updateRun({ status: 'importFailed' }),
    );
  }

  /** Never rejects. */
  async undoImport(): Promise<void> {
    if (!this.journal || isRunActive(this.getRun())) return;
    this.updateRun({ status: 'undoing', percent: 0 });
    try {
      await this.journal.undo(this.reportProgress);
      this.journal = null;
      this.updateRun({ status: 'undone' });
    } catch {
      this.updateRun({ status: 'undoFailed' });
    }
  }

  private readonly reportProgress = (fraction: number): void => {
    const percent = Math.floor(fraction * 100);
    if (percent !== this.getRun()?.percent) this.updateRun({ percent });
  };

  private updateRun(changes: Partial<ImportRun>): void {
    const run = this.getRun();
    if (run) this.run.set({ ...run, ...changes });
  }
}

export const getImportSession = memoizeByIdentity((runtime: Runtime) => new ImportSession(runtime));
