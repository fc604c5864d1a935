import { parseQuickAdd, type QuickAddResult } from '@daykeep/domain/quickAdd';
import { createTaskDraft, type TaskDraft } from '@daykeep/domain/tasks';
import { useAppSelector, useFormatter, useNow } from '@daykeep/state/app';
import { selectActiveProjects } from '@daykeep/state/tasks';
import { useMemo, useState } from 'react';

const SAMPLE_DATE = '2001-11-22';

interface QuickAdd {
  text: string;
  setText: (text: string) => void;
  /** Null while the text is blank. */
  result: QuickAddResult | null;
  draft: TaskDraft;
  rejectMatch: (matchedText: string) => void;
}

/** Holds the add bar's text and what was understood of it. `defaults` fill what it leaves out. */
export function useQuickAdd(defaults: Partial<TaskDraft>): QuickAdd {
  const now = useNow();
  const { formatDate } = useFormatter();
  const projects = useAppSelector(selectActiveProjects);
  const [text, setTypedText] = useState('');
  const [rejectedTexts, setRejectedTexts] = useState<string[]>([]);
  const isDayFirst = useMemo(
    () => formatDate(SAMPLE_DATE, 'dayMonth').startsWith('22'),
    [formatDate],
  );
  const result = useMemo(
    () => (text.trim() ? parseQuickAdd(text, { now, isDayFirst, projects, rejectedTexts }) : null),
    [text, now, isDayFirst, projects, rejectedTexts],
  );

  function setText(nextText: string): void {
    setTypedText(nextText);
    if (nextText === '') setRejectedTexts([]);
  }

  const draft = createTaskDraft({
    ...defaults,
    title: result?.title,
    dueAt: result?.dueAt,
    projectId: result?.project?.value.id ?? defaults.projectId,
    priority: result?.priority?.value,
    repeatRule: result?.repeatRule,
  });
  return {
    text,
    setText,
    result,
    draft,
    rejectMatch: (matchedText) => setRejectedTexts([...rejectedTexts, matchedText]),
  };
}
