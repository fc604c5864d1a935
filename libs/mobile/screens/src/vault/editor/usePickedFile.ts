import { discardTemporaryPath } from '@daykeep/core/files';
import { usePlatformServices, type FilePickResult, type PickedFile } from '@daykeep/core/platform';
import { measurePickedFile } from '@daykeep/state/vault';
import { useEffect, useRef, useState } from 'react';
import { getFileErrorMessage } from '../fileErrorMessages';

const MESSAGES_BY_OUTCOME = {
  cancelled: null,
  permissionDenied: 'Daykeep doesn’t have access. Allow it in your phone’s settings.',
  unavailable: 'This phone has no camera available.',
  failed: 'Couldn’t read that file. Free up some space on this phone and try again.',
};

export interface MeasuredFile extends PickedFile {
  sizeBytes: number;
}

export interface FileSelection {
  file: MeasuredFile | null;
  errorMessage: string | null;
  pickFile(openPicker: () => Promise<FilePickResult>): Promise<void>;
  clearFile(): void;
}

/** Owns the picked plaintext copy, and removes it when it is cleared or the screen closes. */
export function usePickedFile(onPicked?: (file: PickedFile) => void): FileSelection {
  const { fileSystem } = usePlatformServices();
  const [file, setFile] = useState<MeasuredFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (file) return () => void discardTemporaryPath(fileSystem, file.path);
  }, [fileSystem, file]);

  async function pickFile(openPicker: () => Promise<FilePickResult>): Promise<void> {
    setErrorMessage(null);
    const result = await openPicker();
    if (result.outcome !== 'picked') return setErrorMessage(MESSAGES_BY_OUTCOME[result.outcome]);
    const [pickedFile] = result.files;
    if (!pickedFile) return;
    try {
      const sizeBytes = await measurePickedFile(fileSystem, pickedFile);
      if (isMounted.current) {
        setFile({ ...pickedFile, sizeBytes });
        onPicked?.(pickedFile);
        return;
      }
    } catch (error) {
      setErrorMessage(getFileErrorMessage(error, MESSAGES_BY_OUTCOME.failed));
    }
    await discardTemporaryPath(fileSystem, pickedFile.path);
  }

  return { file, errorMessage, pickFile, clearFile: () => setFile(null) };
}
