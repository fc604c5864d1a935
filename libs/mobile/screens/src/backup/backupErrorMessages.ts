import { BackupError, UnavailableFilesError, type BackupErrorReason } from '@daykeep/core/backup';
import type { FileErrorReason } from '@daykeep/core/files';

const MAX_LISTED_TITLE_COUNT = 10;

const MESSAGES_BY_REASON: Record<BackupErrorReason, string> = {
  notBackup: 'This isn’t a Daykeep backup. Choose a file whose name ends in .daykeep.',
  newerVersion: 'This backup was made by a newer version of Daykeep. Update the app and try again.',
  truncated: 'This backup is cut short. Copy or download the whole file again.',
  damaged: 'This backup is damaged. Try another copy or an earlier backup.',
};

const ADVICE_BY_FILE_REASON: Partial<Record<FileErrorReason, string>> = {
  offline: 'Connect to the internet so that Daykeep can download them.',
  signInRequired: 'Sign in again in Settings so that Daykeep can download them.',
  missing: 'Open Daykeep on the phone that added them, or delete them from the Vault.',
};

/** `storageMessage` is for an error of the phone's own storage. */
export function getBackupErrorMessage(error: unknown, storageMessage: string): string {
  if (error instanceof BackupError) return MESSAGES_BY_REASON[error.reason];
  if (!(error instanceof UnavailableFilesError)) return storageMessage;

  const { documentTitles, reason } = error;
  const lines = documentTitles.slice(0, MAX_LISTED_TITLE_COUNT).map((title) => `• ${title}`);
  const unlistedCount = documentTitles.length - lines.length;
  if (unlistedCount > 0) lines.push(`and ${unlistedCount} more`);
  const advice = ADVICE_BY_FILE_REASON[reason] ?? 'Check your connection and free space.';
  return ['These files aren’t on this phone:', ...lines, '', advice].join('\n');
}
