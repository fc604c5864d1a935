import type { TemporaryFile } from '@daykeep/core/files';
import type { SecretKey } from '@daykeep/core/keys';
import type { VaultDocument } from '@daykeep/domain/vault';
import { useRuntime } from '@daykeep/state/app';
import { createPlaintextCopy } from '@daykeep/state/vault';
import { useEffect, useRef, useState } from 'react';
import { getFileErrorMessage } from '../fileErrorMessages';

const OPEN_FAILURE_MESSAGE = 'Couldn’t open this. Free up some space on this phone and try again.';

export type CopyStatus =
  | { stage: 'idle' | 'decrypting' }
  | { stage: 'downloading'; progress: number }
  | { stage: 'failed'; message: string };

interface PlaintextCopies {
  status: CopyStatus;
  /** Decrypts the document and passes the copy's path to `readCopy`. Never rejects. */
  readPlaintextCopy(readCopy: (path: string) => Promise<unknown>): Promise<void>;
}

/**
 * The copies are removed when the component unmounts, and no sooner, because an Android app reads
 * a shared file after the share sheet has closed.
 */
export function usePlaintextCopies(
  document: VaultDocument,
  vaultKey: SecretKey | null,
): PlaintextCopies {
  const runtime = useRuntime();
  const [status, setStatus] = useState<CopyStatus>({ stage: 'idle' });
  const openCopies = useRef<TemporaryFile[] | null>(null);

  useEffect(() => {
    const copies: TemporaryFile[] = [];
    openCopies.current = copies;
    return () => {
      openCopies.current = null;
      copies.forEach((copy) => void copy.remove());
    };
  }, []);

  async function readPlaintextCopy(readCopy: (path: string) => Promise<unknown>): Promise<void> {
    setStatus({ stage: 'decrypting' });
    try {
      const copy = await createPlaintextCopy(runtime, document, vaultKey, (progress) =>
        setStatus(progress < 1 ? { stage: 'downloading', progress } : { stage: 'decrypting' }),
      );
      if (!openCopies.current) return await copy.remove();
      openCopies.current.push(copy);
      await readCopy(copy.path);
      setStatus({ stage: 'idle' });
    } catch (error) {
      setStatus({ stage: 'failed', message: getFileErrorMessage(error, OPEN_FAILURE_MESSAGE) });
    }
  }

  return { status, readPlaintextCopy };
}
