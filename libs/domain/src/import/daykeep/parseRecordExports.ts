import type { z } from 'zod';
import type { ExportRow } from '../../exports';
import { addTags, noteSchema } from '../../notes';
import { isValidRepeatRule } from '../../recurrence';
import { taskSchema, type ChecklistItem } from '../../tasks';
import { collectItems } from '../collectItems';
import { ImportError, type ParsedItems, type Steps } from '../importTypes';
import type { ImportedNote } from '../notes/parseMarkdownNote';
import { inferExportDates } from './inferExportDates';
import { getExportedId } from './readExportTable';

export interface ImportedTask {
  id?: string;
  projectName: string;
  fields: z.output<typeof taskSchema>;
}

function parseChecklist(text: string): ChecklistItem[] | undefined {
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim());
  if (lines.length === 0) return undefined;
  return lines.map((line, index) => ({
    id: `step-${index + 1}`,
    title: line.replace(/^\[[ x]\] /i, ''),
    isDone: /^\[x\]/i.test(line),
  }));
}

function parseDueAt(text: string, date: string | undefined): string | null {
  if (!text.trim()) return null;
  if (!date) throw new ImportError(`“${text}” isn’t a date.`);
  const [, hourText, minuteText, period] = /(\d\d?):(\d\d)(?::\d\d)?\s*([ap]m)?/i.exec(text) ?? [];
  if (!hourText) return date;
  const hour = period ? (Number(hourText) % 12) + (/p/i.test(period) ? 12 : 0) : Number(hourText);
  return `${date}T${String(hour).padStart(2, '0')}:${minuteText}`;
}

export function* parseTaskExport(rows: ExportRow<'tasks'>[]): Steps<ParsedItems<ImportedTask>> {
  const datesByText = yield* inferExportDates(rows, (row) => row.Due);
  return yield* collectItems(
    rows,
    (row) => row.Title || 'Untitled task',
    (row) => {
      const dueAt = parseDueAt(row.Due, datesByText.get(row.Due));
      const rule = row.Repeat.trim();
      if (rule && !isValidRepeatRule(rule)) throw new ImportError('Its repeat rule isn’t valid.');
      const fields = taskSchema.parse({
        title: row.Title,
        status: row.Status.trim().toLowerCase() || undefined,
        priority: row.Priority.trim().toLowerCase() || undefined,
        dueAt,
        notes: row.Notes || null,
        checklist: parseChecklist(row.Checklist),
        repeat: rule && dueAt ? { rule, startAt: dueAt } : undefined,
        doneAt: row.Done.trim() || null,
      });
      return { id: getExportedId(row), projectName: row.Project.trim(), fields };
    },
  );
}

export function parseNoteExport(rows: ExportRow<'notes'>[]): Steps<ParsedItems<ImportedNote>> {
  return collectItems(
    rows,
    (row) => row.Title || 'Untitled note',
    (row) => ({
      id: getExportedId(row),
      fields: noteSchema.parse({
        title: row.Title,
        body: row.Body,
        tags: addTags([], row.Tags),
        pinned: /^(yes|true)$/i.test(row.Pinned.trim()),
      }),
    }),
  );
}
