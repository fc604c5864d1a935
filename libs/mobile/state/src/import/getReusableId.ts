import type { RecordRepository } from '@daykeep/core/records';
import type { RecordType } from '@daykeep/domain/records';

/** An exported record keeps its id, unless an edited file names a record of another type. */
export function getReusableId(
  records: RecordRepository,
  type: RecordType,
  id: string | undefined,
): string | undefined {
  const entry = id ? records.store.getEntry(id) : undefined;
  return entry && entry.type !== type ? undefined : id;
}
