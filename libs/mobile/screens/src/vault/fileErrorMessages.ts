import { FileError, type FileErrorReason } from '@daykeep/core/files';
import { formatFileSize, MAX_FILE_BYTES } from '@daykeep/domain/vault';
import { getWriteErrorMessage } from '../common/useAttemptWrite';

const MESSAGES_BY_REASON: Record<FileErrorReason, string> = {
  tooLarge: `This file is larger than ${formatFileSize(MAX_FILE_BYTES)}. Choose a smaller one.`,
  damaged: 'This file is damaged or incomplete, so it can’t be opened.',
  missing:
    'This file isn’t on this phone or in your account. Open Daykeep on the phone that added it.',
  offline: 'This file isn’t on this phone yet. Connect to the internet to download it.',
  signInRequired: 'Sign in again in Settings to download this file.',
  downloadFailed:
    'The download didn’t finish. Check your connection and free space, then try again.',
};

/** `fallbackMessage` is for an error of the phone's own storage. */
export function getFileErrorMessage(
  error: unknown,
  fallbackMessage = getWriteErrorMessage(error),
): string {
  return error instanceof FileError ? MESSAGES_BY_REASON[error.reason] : fallbackMessage;
}
