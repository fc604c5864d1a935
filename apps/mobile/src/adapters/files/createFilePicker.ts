import type { FilePicker, FilePickResult, FileSystem, PickedFile } from '@daykeep/core/platform';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { hasErrorCode } from '../hasErrorCode';
import { getExtension, toFilePath } from './fileUri';

const PHOTO_ERROR_OUTCOMES = {
  camera_unavailable: 'unavailable',
  permission: 'permissionDenied',
  others: 'failed',
} as const;

function toFailureResult(error: unknown): FilePickResult {
  return { outcome: hasErrorCode(error, errorCodes.OPERATION_CANCELED) ? 'cancelled' : 'failed' };
}

export function createFilePicker(fileSystem: FileSystem, createUuid: () => string): FilePicker {
  /** The libraries write their copies outside `temporaryDirectory`, where nothing removes them. */
  async function moveToTemporaryDirectory(uri: string, name: string): Promise<string> {
    const sourcePath = toFilePath(uri);
    const path = `${fileSystem.temporaryDirectory}/${createUuid()}${getExtension(name)}`;
    try {
      await fileSystem.move(sourcePath, path);
      return path;
    } catch (error) {
      await fileSystem.remove(sourcePath);
      throw error;
    }
  }

  async function copyDocument({ uri, name, type }: DocumentPickerResponse): Promise<PickedFile> {
    // Another app supplies `name`, so it is never used as a path.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    const path = await moveToTemporaryDirectory(copy.localUri, name ?? '');
    return { path, name: name ?? 'Document', mimeType: type };
  }

  async function copyDocuments(documents: DocumentPickerResponse[]): Promise<FilePickResult> {
    const copies = await Promise.allSettled(documents.map(copyDocument));
    const files = copies.flatMap((copy) => (copy.status === 'fulfilled' ? [copy.value] : []));
    if (files.length === documents.length) return { outcome: 'picked', files };

    await Promise.all(files.map((file) => fileSystem.remove(file.path)));
    return { outcome: 'failed' };
  }

  async function copyPhoto(response: ImagePickerResponse): Promise<FilePickResult> {
    if (response.didCancel) return { outcome: 'cancelled' };
    if (response.errorCode) return { outcome: PHOTO_ERROR_OUTCOMES[response.errorCode] };
    const photo = response.assets?.[0];
    if (!photo?.uri) return { outcome: 'failed' };

    const path = await moveToTemporaryDirectory(photo.uri, photo.uri);
    const name = photo.fileName ?? `Photo${getExtension(path)}`;
    // On iOS the library reports JPEG with an unregistered type.
    const mimeType = photo.type === 'image/jpg' ? 'image/jpeg' : (photo.type ?? null);
    return { outcome: 'picked', files: [{ path, name, mimeType }] };
  }

  return {
    pickFiles: ({ allowsMultiple }) =>
      pick({ mode: 'import', allowMultiSelection: allowsMultiple })
        .then(copyDocuments)
        .catch(toFailureResult),
    pickPhoto: () =>
      // `compatible` converts HEIC to JPEG, which every synced device can display.
      launchImageLibrary({ mediaType: 'photo', assetRepresentationMode: 'compatible' })
        .then(copyPhoto)
        .catch(toFailureResult),
    takePhoto: () =>
      launchCamera({ mediaType: 'photo', saveToPhotos: false, presentationStyle: 'fullScreen' })
        .then(copyPhoto)
        .catch(toFailureResult),
  };
}
