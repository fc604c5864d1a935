import type { FileSystem, FileTransfer, NetworkMonitor } from '@daykeep/core/platform';
import { Buffer } from 'buffer';
import { createMemoryMap, type MapFactory } from './MapFactory';

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export class FakeFileSystem implements FileSystem {
  readonly dataDirectory = '/data';
  readonly temporaryDirectory = '/temporary';
  /** While true, `append` and `download` reject. */
  isDiskFull = false;
  /** File contents by absolute path. */
  readonly files: Map<string, Uint8Array<ArrayBuffer>>;
  private readonly directories: Map<string, true>;

  constructor(
    private readonly networkMonitor?: NetworkMonitor,
    createMap: MapFactory = createMemoryMap,
  ) {
    this.files = createMap('files');
    this.directories = createMap('directories');
    this.directories.set(this.dataDirectory, true).set(this.temporaryDirectory, true);
  }

  async exists(path: string): Promise<boolean> {
    return this.files.has(path) || this.directories.has(path);
  }

  async getSize(path: string): Promise<number> {
    return this.readFile(path).length;
  }

  async readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
    return this.readFile(path).slice(offset, offset + byteCount);
  }

  async append(path: string, bytes: Uint8Array): Promise<void> {
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    combinedBytes.set(existingBytes);
    combinedBytes.set(bytes, existingBytes.length);
    this.writeFile(path, combinedBytes);
  }

  async move(sourcePath: string, destinationPath: string): Promise<void> {
    if (await this.exists(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
    this.assertDirectoryExists(getParentDirectory(destinationPath));
    this.files.set(destinationPath, this.readFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async remove(path: string): Promise<void> {
    for (const entries of [this.files, this.directories]) {
      for (const entryPath of [...entries.keys()]) {
        if (entryPath === path || entryPath.startsWith(`${path}/`)) entries.delete(entryPath);
      }
    }
  }

  async createDirectory(path: string): Promise<void> {
    for (let directory = path; directory; directory = getParentDirectory(directory)) {
      this.directories.set(directory, true);
    }
  }

  async listFileNames(directory: string): Promise<string[]> {
    this.assertDirectoryExists(directory);
    return [...this.files.keys(), ...this.directories.keys()]
      .filter((path) => getParentDirectory(path) === directory)
      .map((path) => path.slice(directory.length + 1));
  }

  async getImageUri(path: string): Promise<string> {
    // Image decoders detect the format from the bytes.
    return `data:image/png;base64,${Buffer.from(this.readFile(path)).toString('base64')}`;
  }

  async upload({ url, path, headers, onProgress }: FileTransfer): Promise<number> {
    const body = new Blob([this.readFile(path)]);
    const response = await this.sendRequest(url, { method: 'PUT', headers, body });
    await response.arrayBuffer();
    onProgress?.(1);
    return response.status;
  }

  async download({ url, path, headers, onProgress }: FileTransfer): Promise<number> {
    const response = await this.sendRequest(url, { headers });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.ok) this.writeFile(path, bytes);
    onProgress?.(1);
    return response.status;
  }

  readFile(path: string): Uint8Array<ArrayBuffer> {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  private writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): void {
    if (this.isDiskFull) throw new Error(`ENOSPC: no space left on device for ${path}`);
    this.assertDirectoryExists(getParentDirectory(path));
    this.files.set(path, bytes);
  }

  private assertDirectoryExists(directory: string): void {
    if (!this.directories.has(directory)) throw new Error(`ENOENT: ${directory}`);
  }

  private sendRequest(url: string, options: RequestInit): Promise<Response> {
    if (this.networkMonitor?.isConnected() === false) throw new Error('Network request failed');
    return fetch(url, options);
  }
}
