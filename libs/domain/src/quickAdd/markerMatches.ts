import type { Task } from '../tasks';
import type { ProjectReference, QuickAddContext, TextMatch } from './QuickAddTypes';

const PRIORITY_MARKER = /(^|\s)(!(high|medium|med|low|[123]))(?=\s|$)/gi;
const PROJECT_MARKER = /(^|\s)(#\S+)/g;

const PRIORITIES_BY_WORD: Record<string, Task['priority']> = {
  high: 'high',
  medium: 'med',
  med: 'med',
  low: 'low',
  1: 'high',
  2: 'med',
  3: 'low',
};

/** Finds `!high`, `!med`, `!low`, or `!1` to `!3`. */
export function findPriorityMatch(
  text: string,
  { rejectedTexts }: QuickAddContext,
): TextMatch<Task['priority']> | null {
  for (const match of text.matchAll(PRIORITY_MARKER)) {
    const [, separator = '', marker = '', word = ''] = match;
    const value = PRIORITIES_BY_WORD[word.toLowerCase()];
    if (value && !rejectedTexts.includes(marker))
      return { index: match.index + separator.length, text: marker, value };
  }
  return null;
}

/** Finds `#` followed by a project's whole name, or by a prefix that only one project has. */
export function findProjectMatch(
  text: string,
  { projects, rejectedTexts }: QuickAddContext,
): TextMatch<ProjectReference> | null {
  for (const match of text.matchAll(PROJECT_MARKER)) {
    const [, separator = '', marker = ''] = match;
    const index = match.index + separator.length;
    const namedProject = findProjectByName(text.slice(index + 1), projects);
    const value = namedProject ?? findProjectByPrefix(marker.slice(1), projects);
    const matchedText = namedProject
      ? text.slice(index, index + 1 + namedProject.name.length)
      : marker;
    if (value && !rejectedTexts.includes(matchedText)) return { index, text: matchedText, value };
  }
  return null;
}

/** Returns the project with the longest name that `text` starts with. */
function findProjectByName(
  text: string,
  projects: readonly ProjectReference[],
): ProjectReference | undefined {
  const paddedText = `${text.toLowerCase()} `;
  return projects
    .filter(({ name }) => paddedText.startsWith(`${name.toLowerCase()} `))
    .sort((left, right) => right.name.length - left.name.length)[0];
}

function findProjectByPrefix(
  prefix: string,
  projects: readonly ProjectReference[],
): ProjectReference | undefined {
  const candidates = projects.filter(({ name }) =>
    name.toLowerCase().startsWith(prefix.toLowerCase()),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}
