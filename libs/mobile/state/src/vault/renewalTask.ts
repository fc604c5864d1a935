import type { RecordRepository } from '@daykeep/core/records';
import type { VaultDocument } from '@daykeep/domain/vault';

const ONE_WEEK_MIN = 7 * 24 * 60;

export function getRenewalTaskId(records: RecordRepository, documentId: string): string {
  return records.deriveId('task', [documentId]);
}

function getRenewalTitle({ title }: VaultDocument): string {
  return `Renew ${title}`;
}

/**
 * Makes the task follow the edit from `previousDocument` to `document`. It holds only the title
 * and the expiry date. The owner's changes to the task stand until the expiry date changes.
 */
export function updateRenewalTask(
  records: RecordRepository,
  document: VaultDocument,
  previousDocument = document,
): void {
  const { id: sourceDocumentId, expiryDate: dueAt } = document;
  if (!dueAt || document.conflictOfId) {
    removeRenewalTask(records, sourceDocumentId);
    return;
  }
  const taskId = getRenewalTaskId(records, sourceDocumentId);
  const task = records.get('task', taskId);
  const title = getRenewalTitle(document);
  const hasNewDate = dueAt !== previousDocument.expiryDate;
  if (!task) {
    if (!hasNewDate && records.store.getEntry(taskId)) return;
    records.create('task', { title, dueAt, sourceDocumentId, reminderOffsetsMin: [ONE_WEEK_MIN] });
    return;
  }
  records.saveEdits('task', task, {
    ...(task.title === getRenewalTitle(previousDocument) && { title }),
    ...(hasNewDate && { dueAt }),
    ...(hasNewDate && task.status === 'done' && { status: 'todo', doneAt: null }),
  });
}

/** A completed task stays as history. Returns the function that reverses the removal. */
export function removeRenewalTask(records: RecordRepository, documentId: string): () => void {
  const task = records.get('task', getRenewalTaskId(records, documentId));
  if (!task || task.status === 'done') return () => {};
  records.remove('task', task.id);
  return () => records.restore('task', task.id);
}
