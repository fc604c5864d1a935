import { discardTemporaryPath } from '@daykeep/core/files';
import type { FileSystem, PickedFile } from '@daykeep/core/platform';
import { assertImportSize, type ImportFile } from '@daykeep/domain/import';

const RANGE_BYTES = 256 * 1024;

async function readPickedFile(
  fileSystem: FileSystem,
  { name, path }: PickedFile,
): Promise<ImportFile> {
  const sizeBytes = await fileSystem.getSize(path);
  assertImportSize(name, sizeBytes);
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += RANGE_BYTES) {
    bytes.set(await fileSystem.readRange(path, offset, RANGE_BYTES), offset);
  }
  return { name, bytes };
}

/** Removes the picker's plaintext copies, whether or not they could be read. */
export async function readPickedFiles(
  fileSystem: FileSystem,
  pickedFiles: PickedFile[],
): Promise<ImportFile[]> {
  try {
    const files: ImportFile[] = [];
    for (const pickedFile of pickedFiles) files.push(await readPickedFile(fileSystem, pickedFile));
    return files;
  } finally {
    await Promise.all(pickedFiles.map(({ path }) => discardTemporaryPath(fileSystem, path)));
  }
}
