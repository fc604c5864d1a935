import type { RecordRepository } from '@daykeep/core/records';

export function setNotificationRead(records: RecordRepository, id: string, read: boolean): void {
  const notification = records.get('notification', id);
  if (notification && notification.read !== read) records.update('notification', id, { read });
}

export function setNotificationsRead(
  records: RecordRepository,
  ids: readonly string[],
  read: boolean,
): Promise<void> {
  return records.store.forEachInBatches(ids, (id) => setNotificationRead(records, id, read));
}
