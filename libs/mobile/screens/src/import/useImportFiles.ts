import { usePlatformServices } from '@daykeep/core/platform';
import { ImportError, type ImportSource } from '@daykeep/domain/import';
import { formatCount } from '@daykeep/domain/text';
import { useRuntime } from '@daykeep/state/app';
import { parseImportFiles, readPickedFiles } from '@daykeep/state/import';
import { useState } from 'react';

const READ_FAILED_MESSAGE =
  'Couldn’t read that file. Check that it’s on this phone and that there is free space, then try again.';

/** May hold passwords, so it stays in component state. */
export interface LoadedSource {
  source: ImportSource;
  sourceName: string;
}

export interface ImportFileSelection {
  loadedSource: LoadedSource | null;
  isReading: boolean;
  errorMessage: string | null;
  pickFiles(allowsMultiple: boolean): Promise<void>;
  clearSource(): void;
}

export function useImportFiles(): ImportFileSelection {
  const runtime = useRuntime();
  const { filePicker, fileSystem } = usePlatformServices();
  const [loadedSource, setLoadedSource] = useState<LoadedSource | null>(null);
  const [isReading, setReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickFiles(allowsMultiple: boolean): Promise<void> {
    setErrorMessage(null);
    const result = await filePicker.pickFiles({ allowsMultiple });
    if (result.outcome === 'cancelled') return;
    if (result.outcome !== 'picked') return setErrorMessage(READ_FAILED_MESSAGE);
    const [firstFile] = result.files;
    if (!firstFile) return;
    setReading(true);
    try {
      const source = await parseImportFiles(
        runtime,
        await readPickedFiles(fileSystem, result.files),
      );
      const sourceName =
        result.files.length > 1 ? formatCount(result.files.length, 'file') : firstFile.name;
      setLoadedSource({ source, sourceName });
    } catch (error) {
      setErrorMessage(error instanceof ImportError ? error.message : READ_FAILED_MESSAGE);
    } finally {
      setReading(false);
    }
  }

  return {
    loadedSource,
    isReading,
    errorMessage,
    pickFiles,
    clearSource: () => setLoadedSource(null),
  };
}
