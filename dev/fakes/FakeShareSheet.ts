import type { FileSystem, ShareSheet } from '@daykeep/core/platform';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export class FakeShareSheet implements ShareSheet {
  outcome: 'shared' | 'cancelled' = 'shared';
  /** Copies of the shared files, oldest first. */
  readonly sharedFiles: SharedFile[] = [];

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly onShare: (file: SharedFile) => void = () => {},
  ) {}

  async shareFile(file: { path: string; mimeType: string }): Promise<'shared' | 'cancelled'> {
    const { path, mimeType } = file;
    if (!path.startsWith(`${this.fileSystem.temporaryDirectory}/`)) {
      throw new Error(`path "${path}" is outside temporaryDirectory`);
    }
    const bytes = await this.fileSystem.readRange(path, 0, await this.fileSystem.getSize(path));
    if (this.outcome === 'shared') {
      const name = path.slice(path.lastIndexOf('/') + 1);
      const sharedFile = { name, mimeType, bytes: new Uint8Array(bytes) };
      this.sharedFiles.push(sharedFile);
      this.onShare(sharedFile);
    }
    return this.outcome;
  }
}
