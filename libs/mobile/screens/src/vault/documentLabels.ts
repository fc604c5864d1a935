import { countDaysBetween } from '@daykeep/domain/dates';
import type { DateFormatter } from '@daykeep/domain/formatting';
import { formatFileSize, getDocumentTypeLabel, type VaultDocument } from '@daykeep/domain/vault';
import type { UploadStatus } from '@daykeep/state/vault';

const EXPIRY_WARNING_DAYS = 30;

/** Returns text such as "PDF · 840 KB". */
export function describeDocumentType(document: VaultDocument): string {
  const typeLabel = getDocumentTypeLabel(document);
  if (document.kind === 'text') return typeLabel;
  return `${typeLabel} · ${formatFileSize(document.sizeBytes)}`;
}

export function describeUpload(status: UploadStatus): string {
  return status.stage === 'waiting' ? 'Waiting to upload' : `Uploading ${status.percent}%`;
}

export function describeExpiry(
  expiryDate: string,
  today: string,
  { formatDate }: DateFormatter,
): { label: string; isUrgent: boolean } {
  const dayCount = countDaysBetween(today, expiryDate);
  return {
    label: `${dayCount < 0 ? 'Expired' : 'Expires'} ${formatDate(expiryDate, 'dayMonthYear')}`,
    isUrgent: dayCount <= EXPIRY_WARNING_DAYS,
  };
}
