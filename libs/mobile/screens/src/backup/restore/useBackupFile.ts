import { openBackupFile, type BackupFile } from '@daykeep/core/backup';
import { discardTemporaryPath } from '@daykeep/core/files';
import { usePlatformServices } from '@daykeep/core/platform';
import { useEffect, useState } from 'react';
import { useRequest } from '../../signIn/useRequest';
import { getBackupErrorMessage } from '../backupErrorMessages';

export interface BackupFileSelection {
  file: BackupFile | null;
  isPicking: boolean;
  errorMessage: string | null;
  pickFile(): void;
  clearFile(): void;
}

/** Holds the picked copy of a backup, and removes it when it is cleared or on unmount. */
export function useBackupFile(): BackupFileSelection {
  const services = usePlatformServices();
  const { filePicker, fileSystem } = services;
  const [file, setFile] = useState<BackupFile | null>(null);
  const { isPending, errorMessage, runRequest } = useRequest((error) =>
    getBackupErrorMessage(
      error,
      'Couldn’t read that file. Check that it’s downloaded and that this phone has free space.',
    ),
  );

  useEffect(() => {
    if (file) return () => void discardTemporaryPath(fileSystem, file.path);
    return undefined;
  }, [file, fileSystem]);

  async function pickAndOpenFile(): Promise<void> {
    // Before setup, nothing has created this directory yet.
    await fileSystem.createDirectory(fileSystem.temporaryDirectory);
    const result = await filePicker.pickFiles({ allowsMultiple: false });
    if (result.outcome === 'cancelled') return;
    const path = result.outcome === 'picked' && result.files[0]?.path;
    if (!path) throw new Error(`pickFiles gave no file, with outcome ${result.outcome}`);
    try {
      setFile(await openBackupFile(services, path));
    } catch (error) {
      await discardTemporaryPath(fileSystem, path);
      throw error;
    }
  }

  return {
    file,
    isPicking: isPending,
    errorMessage,
    pickFile: () => void runRequest(pickAndOpenFile),
    clearFile: () => setFile(null),
  };
}
