import type { CryptoService, FileSystem } from '@daykeep/core/platform';
import * as NativeFs from '@dr.pogodin/react-native-fs';
import { downloadFile, uploadFile } from './fileTransfers';
import { getExtension, toFileUri } from './fileUri';

async function getSize(path: string): Promise<number> {
  return (await NativeFs.stat(path)).size;
}

/** `dataDirectory` is absent after installation, and the system can delete caches at any time. */
function createParentDirectory(path: string): Promise<void> {
  return NativeFs.mkdir(path.slice(0, path.lastIndexOf('/')));
}

export function createFileSystem(codec: Pick<CryptoService, 'toBytes' | 'toText'>): FileSystem {
  return {
    // The native projects exclude the whole document directory from backups.
    dataDirectory: `${NativeFs.DocumentDirectoryPath}/data`,
    // On Android, react-native-share can share only from the cache directory.
    temporaryDirectory: `${NativeFs.CachesDirectoryPath}/temporary`,
    exists: NativeFs.exists,
    getSize,
    async readRange(path, offset, byteCount) {
      // Android rejects a read at the end of the file, and iOS reads all of it for a length of 0.
      const length = Math.min(byteCount, (await getSize(path)) - offset);
      if (length <= 0) return new Uint8Array();
      return codec.toBytes(await NativeFs.read(path, length, offset, 'base64'), 'base64');
    },
    async append(path, bytes) {
      await createParentDirectory(path);
      await NativeFs.appendFile(path, codec.toText(bytes, 'base64'), 'base64');
    },
    async move(sourcePath, destinationPath) {
      await createParentDirectory(destinationPath);
      await NativeFs.moveFile(sourcePath, destinationPath);
    },
    async remove(path) {
      if (await NativeFs.exists(path)) await NativeFs.unlink(path);
    },
    createDirectory: (path) => NativeFs.mkdir(path),
    async listFileNames(directory) {
      return (await NativeFs.exists(directory)) ? NativeFs.readdir(directory) : [];
    },
    async getImageUri(path) {
      if (getExtension(path)) return toFileUri(path);
      // On iOS, Image appends `.png` to a file URI that has no extension.
      return `data:application/octet-stream;base64,${await NativeFs.readFile(path, 'base64')}`;
    },
    upload: uploadFile,
    async download(transfer) {
      await createParentDirectory(transfer.path);
      return downloadFile(transfer);
    },
  };
}
