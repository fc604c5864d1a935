import type { FilePicker, FilePickResult, FileSystem, PickedFile } from '@daykeep/core/platform';
import { Buffer } from 'buffer';

export interface SelectedFile {
  name: string;
  mimeType: string | null;
  /** A string is encoded as UTF-8. */
  content: Uint8Array | string;
}

export type PickFailure = Exclude<FilePickResult['outcome'], 'picked'>;
export type PickSelection = SelectedFile[] | PickFailure;
export type PickSource = 'file' | 'files' | 'photo' | 'camera';

export class FakeFilePicker implements FilePicker {
  private readonly queuedSelections: PickSelection[] = [];
  private copyCount = 0;

  /** `requestSelection` answers a pick for which nothing is queued. */
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly requestSelection: (source: PickSource) => Promise<PickSelection> = async () =>
      'cancelled',
  ) {}

  pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<FilePickResult> {
    return this.pickFrom(allowsMultiple ? 'files' : 'file');
  }

  pickPhoto(): Promise<FilePickResult> {
    return this.pickFrom('photo');
  }

  takePhoto(): Promise<FilePickResult> {
    return this.pickFrom('camera');
  }

  /** Sets the files, or the failure, that the next pick yields. */
  queueSelection(selection: PickSelection): void {
    this.queuedSelections.push(selection);
  }

  private async pickFrom(source: PickSource): Promise<FilePickResult> {
    const selection = this.queuedSelections.shift() ?? (await this.requestSelection(source));
    if (typeof selection === 'string') return { outcome: selection };
    const selectedFiles = source === 'files' ? selection : selection.slice(0, 1);
    try {
      const files = await Promise.all(selectedFiles.map((file) => this.copyFile(file)));
      return { outcome: 'picked', files };
    } catch {
      return { outcome: 'failed' };
    }
  }

  private async copyFile({ name, mimeType, content }: SelectedFile): Promise<PickedFile> {
    this.copyCount += 1;
    const path = `${this.fileSystem.temporaryDirectory}/picked-${this.copyCount}-${name}`;
    await this.fileSystem.remove(path);
    await this.fileSystem.append(
      path,
      typeof content === 'string' ? Buffer.from(content) : content,
    );
    return { path, name, mimeType };
  }
}
