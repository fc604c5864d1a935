import type { RecordRepository } from '@daykeep/core/records';

/** Safe to repeat: a check's id is derived from `habitId` and `date`. */
export function setHabitChecked(
  records: RecordRepository,
  habitId: string,
  date: string,
  isChecked: boolean,
): void {
  const checkId = records.deriveId('habitCheck', [habitId, date]);
  if (!isChecked) records.remove('habitCheck', checkId);
  else if (!records.get('habitCheck', checkId)) records.create('habitCheck', { habitId, date });
}
