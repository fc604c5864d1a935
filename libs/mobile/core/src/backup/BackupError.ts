import type { FileErrorReason } from '../files';

export type BackupErrorReason = 'notBackup' | 'newerVersion' | 'truncated' | 'damaged';

/** The file cannot be restored. Any other rejection is the device's own, such as a full disk. */
export class BackupError extends Error {
  constructor(readonly reason: BackupErrorReason) {
    super(`backup file was refused with reason ${reason}`);
  }
}

/** No backup was made, because the files of these documents could not be downloaded. */
export class UnavailableFilesError extends Error {
  constructor(
    readonly documentTitles: string[],
    /** Of the first file that failed. */
    readonly reason: FileErrorReason,
  ) {
    super(`${documentTitles.length} blobs are unavailable, the first with reason ${reason}`);
  }
}
