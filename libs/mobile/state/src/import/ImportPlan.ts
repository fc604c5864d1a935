import {
  forEachInSteps,
  type ParsedItems,
  type SkippedItem,
  type Steps,
} from '@daykeep/domain/import';
import type { ImportJournal } from './ImportJournal';

export const DUPLICATE_REASON = 'It’s already in Daykeep.';

export interface ItemSummary {
  title: string;
  detail?: string;
  date?: string;
  signedCents?: number;
}

export interface PlannedWrite extends ItemSummary {
  action: 'add' | 'update' | 'remove';
  write(journal: ImportJournal): void;
}

/** What an import would do. Making a plan changes nothing. */
export interface ImportPlan {
  writes: PlannedWrite[];
  skippedItems: SkippedItem[];
  /** Runs before `writes`. */
  prepare?(journal: ImportJournal): void;
}

/** Plans to add each item that is not a duplicate. */
export function* planAdditions<Item>(
  { items, skippedItems }: ParsedItems<Item>,
  rules: {
    summarize(item: Item): ItemSummary;
    isDuplicate(item: Item): boolean;
    write(journal: ImportJournal, item: Item): void;
  },
): Steps<ImportPlan> {
  const plan: ImportPlan = { writes: [], skippedItems: [...skippedItems] };
  yield* forEachInSteps(items, (item) => {
    const { title, detail, date, signedCents } = rules.summarize(item);
    const write = (journal: ImportJournal): void => rules.write(journal, item);
    if (rules.isDuplicate(item)) plan.skippedItems.push({ title, reason: DUPLICATE_REASON });
    else plan.writes.push({ title, detail, date, signedCents, action: 'add', write });
  });
  return plan;
}

/** Returns a test in which each record matches one item only, so look-alike items all arrive. */
export function* createDuplicateTest<Existing>(
  records: readonly Existing[],
  getKey: (record: Existing) => string,
): Steps<(key: string) => boolean> {
  const countsByKey = new Map<string, number>();
  for (const record of records) {
    const key = getKey(record);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    yield;
  }
  return (key) => {
    const count = countsByKey.get(key) ?? 0;
    if (count > 0) countsByKey.set(key, count - 1);
    return count > 0;
  };
}

/** If a write fails, the earlier ones stay, and `journal` can still reverse them. */
export async function applyImportPlan(
  journal: ImportJournal,
  { writes, prepare }: ImportPlan,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<void> {
  prepare?.(journal);
  await journal.records.store.forEachInBatches(writes, (plannedWrite, index) => {
    plannedWrite.write(journal);
    onProgress((index + 1) / writes.length);
  });
}
