export type FileErrorReason =
  | 'tooLarge'
  /** The ciphertext is truncated or altered. */
  | 'damaged'
  /** Neither this device nor the server has the blob. */
  | 'missing'
  | 'offline'
  | 'signInRequired'
  | 'downloadFailed';

/** Any other rejection of a file operation is the file system's own, such as a full disk. */
export class FileError extends Error {
  constructor(readonly reason: FileErrorReason) {
    super(`file operation failed with reason ${reason}`);
  }
}
