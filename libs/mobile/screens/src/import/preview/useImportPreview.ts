import type { ImportSource } from '@daykeep/domain/import';
import { useRuntime } from '@daykeep/state/app';
import { previewImport, type ImportOptions, type ImportPreview } from '@daykeep/state/import';
import { useEffect, useState } from 'react';

interface PreviewState {
  /** While `isUpdating`, the preview of the previous options. */
  preview: ImportPreview | null;
  isUpdating: boolean;
  hasFailed: boolean;
}

/** `options` must keep its identity between renders. */
export function useImportPreview(source: ImportSource, options: ImportOptions): PreviewState {
  const runtime = useRuntime();
  const [result, setResult] = useState<{ options: ImportOptions; preview: ImportPreview | null }>();

  useEffect(() => {
    const controller = new AbortController();
    void previewImport(runtime, source, options, controller.signal)
      .catch(() => null)
      .then((preview) => controller.signal.aborted || setResult({ options, preview }));
    return () => controller.abort();
  }, [runtime, source, options]);

  return {
    preview: result?.preview ?? null,
    isUpdating: result?.options !== options,
    hasFailed: result?.preview === null,
  };
}
