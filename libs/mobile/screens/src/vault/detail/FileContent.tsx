import type { SecretKey } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { getDocumentFormat, type VaultDocument } from '@daykeep/domain/vault';
import { Skeleton } from '@daykeep/ui';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { CopyStatusView } from './CopyStatusView';
import { usePlaintextCopies } from './usePlaintextCopies';

interface FileContentProps {
  document: VaultDocument;
  vaultKey: SecretKey | null;
  /** `content` is the URI of an image, or the text of a text file. */
  children: (content: string) => ReactNode;
}

/** Downloads and decrypts a file that the app can show itself. */
export function FileContent({ document, vaultKey, children }: FileContentProps): ReactNode {
  const { crypto, fileSystem } = usePlatformServices();
  const { status, readPlaintextCopy } = usePlaintextCopies(document, vaultKey);
  const [content, setContent] = useState<string | null>(null);

  async function readContent(path: string): Promise<string> {
    if (getDocumentFormat(document) === 'image') return fileSystem.getImageUri(path);
    return crypto.toText(await fileSystem.readRange(path, 0, document.sizeBytes), 'utf8');
  }

  function loadContent(): Promise<void> {
    return readPlaintextCopy(async (path) => setContent(await readContent(path)));
  }

  // A document's file never changes, so it is loaded once.
  const loadOnMount = useEffectEvent(loadContent);
  useEffect(() => {
    void loadOnMount();
  }, []);

  if (content !== null) return children(content);
  return (
    <>
      {status.stage !== 'failed' && <Skeleton height={220} />}
      <CopyStatusView status={status} onRetry={loadContent} />
    </>
  );
}
