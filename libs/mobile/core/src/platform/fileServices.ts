export interface FileTransfer {
  url: string;
  path: string;
  headers: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

/** Paths are absolute. Methods reject on I/O errors, such as a full disk. */
export interface FileSystem {
  /** Persistent and excluded from system backups. Holds ciphertext only. */
  dataDirectory: string;
  /** Holds picked and shared files. The app empties it at start. */
  temporaryDirectory: string;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates the file if it is absent. Its directory must exist. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Succeeds if `path` is absent. */
  remove(path: string): Promise<void>;
  /** Creates missing parents. Succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  /** Returns a URI that an `Image` can display. */
  getImageUri(path: string): Promise<string>;
  /** Sends the file as a PUT body and resolves to the HTTP status. Rejects on a network failure. */
  upload(transfer: FileTransfer): Promise<number>;
  /** Writes a GET body to the file and resolves to the HTTP status. Rejects on a network failure. */
  download(transfer: FileTransfer): Promise<number>;
}

/** A plaintext copy inside `temporaryDirectory`. The caller removes it after use. */
export interface PickedFile {
  path: string;
  name: string;
  mimeType: string | null;
}

export type FilePickResult =
  | { outcome: 'picked'; files: PickedFile[] }
  | { outcome: 'cancelled' | 'permissionDenied' | 'unavailable' | 'failed' };

export interface FilePicker {
  pickFiles(options: { allowsMultiple: boolean }): Promise<FilePickResult>;
  pickPhoto(): Promise<FilePickResult>;
  takePhoto(): Promise<FilePickResult>;
}

export interface ShareSheet {
  /** `path` must be inside `temporaryDirectory`; its last segment is the shared file's name. */
  shareFile(file: { path: string; mimeType: string }): Promise<'shared' | 'cancelled'>;
}
