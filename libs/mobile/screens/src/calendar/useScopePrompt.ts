import type { SeriesScope } from '@daykeep/domain/calendar';
import { useChoice } from '@daykeep/ui';

const SCOPE_LABELS: Record<SeriesScope, string> = {
  this: 'This event only',
  following: 'This and following events',
  all: 'All events',
};

const PROMPTS = {
  save: { title: 'Change a repeating event', message: 'Which events should change?' },
  delete: { title: 'Delete a repeating event', message: 'Which events should be deleted?' },
};

type ScopePrompt = (
  operation: keyof typeof PROMPTS,
  scopes: SeriesScope[],
) => Promise<SeriesScope | null>;

/** Asks which part of a series an operation applies to, unless there is only one. Null is Cancel. */
export function useScopePrompt(): ScopePrompt {
  const choose = useChoice();
  return async (operation, scopes) => {
    if (scopes.length === 1) return scopes[0] ?? null;
    const choices = scopes.map((value) => ({
      value,
      label: SCOPE_LABELS[value],
      isDestructive: operation === 'delete' && value === 'all',
    }));
    return choose({ ...PROMPTS[operation], choices });
  };
}
