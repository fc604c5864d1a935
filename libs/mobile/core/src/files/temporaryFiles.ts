import type { FileSystem } from '../platform';
import type { FileServices } from './fileCipher';

export interface TemporaryFile {
  path: string;
  /** Never rejects. */
  remove(): Promise<void>;
}

/** Never rejects: `emptyTemporaryDirectory` removes at the next start what is left. */
export function discardTemporaryPath(fileSystem: FileSystem, path: string): Promise<void> {
  return fileSystem.remove(path).catch(() => undefined);
}

/** `fileName` is one path segment. If `writeFile` rejects, nothing is left behind. */
export async function createTemporaryFile(
  { crypto, fileSystem }: FileServices,
  fileName: string,
  writeFile: (path: string) => Promise<void>,
): Promise<TemporaryFile> {
  const directory = `${fileSystem.temporaryDirectory}/${crypto.createUuid()}`;
  const file = {
    path: `${directory}/${fileName}`,
    remove: () => discardTemporaryPath(fileSystem, directory),
  };
  try {
    await fileSystem.createDirectory(directory);
    await writeFile(file.path);
    return file;
  } catch (error) {
    await file.remove();
    throw error;
  }
}

export async function emptyTemporaryDirectory(fileSystem: FileSystem): Promise<void> {
  const { temporaryDirectory } = fileSystem;
  await fileSystem.createDirectory(temporaryDirectory);
  for (const fileName of await fileSystem.listFileNames(temporaryDirectory)) {
    await discardTemporaryPath(fileSystem, `${temporaryDirectory}/${fileName}`);
  }
}
