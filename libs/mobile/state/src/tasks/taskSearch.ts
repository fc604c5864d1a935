import { forEachInSlices } from '@daykeep/core/scheduling';
import type { Task } from '@daykeep/domain/tasks';
import { matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '@daykeep/domain/text';
import { memoizeByIdentity } from '../records';

const getSearchText = memoizeByIdentity(({ title, notes, checklist = [] }: Task) =>
  normalizeSearchText([title, notes, ...checklist.map((step) => step.title)].join('\n')),
);

const listSearchTexts = memoizeByIdentity((tasks: readonly Task[]) => tasks.map(getSearchText));

/** Normalizes the text of `tasks` in time slices, so that the first keystroke does not have to. */
export async function prepareTaskSearch(tasks: readonly Task[]): Promise<void> {
  await forEachInSlices(tasks, getSearchText);
  listSearchTexts(tasks);
}

/** Returns the tasks whose title, notes or steps hold every word of `query`. */
export function searchTasks(tasks: readonly Task[], query: string): Task[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];
  const texts = listSearchTexts(tasks);
  return tasks.filter((_, index) => matchesSearchTerms(texts[index] ?? '', terms));
}
