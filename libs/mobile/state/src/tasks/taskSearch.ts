import { forEachInSlices } from '@daykeep/core/scheduling';
import type { Task } from '@daykeep/domain/tasks';
import { matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '@daykeep/domain/text';
import { memoizeByIdentity } from '../records';

const getSearchText = memoizeByIdentity(({ title, notes, checklist = [] }: Task) =>
  normalizeSearchText([title, notes, ...checklist.map((step) => step.title)].join('\n')),
);

/** Normalizes the text of `tasks` in time slices, so that the first keystroke does not have to. */
export function prepareTaskSearch(tasks: readonly Task[]): Promise<void> {
  return forEachInSlices(tasks, getSearchText);
}

/** Returns the tasks whose title, notes or steps hold every word of `query`. */
export function searchTasks(tasks: readonly Task[], query: string): Task[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];
  return tasks.filter((task) => matchesSearchTerms(getSearchText(task), terms));
}
