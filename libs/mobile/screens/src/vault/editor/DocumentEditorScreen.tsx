import { useRecord, useRuntime } from '@daykeep/state/app';
import { canReadDocument, readDocumentContent, useIsDocumentLocked } from '@daykeep/state/vault';
import { useState, type ReactNode } from 'react';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import type { ScreenProps } from '../../navigation/RouteTable';
import { useFirstValue } from '../../unlock/useFirstValue';
import { useVaultKey } from '../../unlock/useVaultKey';
import { DocumentGate } from '../DocumentGate';
import { DocumentForm } from './DocumentForm';

export function DocumentEditorScreen({ route }: ScreenProps<'DocumentEditor'>): ReactNode {
  const { documentId, folderId } = route.params ?? {};
  if (documentId) return <ExistingDocumentEditor documentId={documentId} />;
  return <DocumentForm initialText="" initialFolderId={folderId ?? null} />;
}

function ExistingDocumentEditor({ documentId }: { documentId: string }): ReactNode {
  const { crypto } = useRuntime().services;
  const [loadedDocument] = useState(useRecord('document', documentId));
  const isLocked = useIsDocumentLocked(loadedDocument);
  const vaultKey = useVaultKey(`document/${documentId}`);
  const initialText = useFirstValue(() => {
    if (!loadedDocument || (isLocked && !vaultKey)) return null;
    if (!canReadDocument(loadedDocument, vaultKey)) return null;
    return loadedDocument.kind === 'text'
      ? readDocumentContent(crypto, loadedDocument, vaultKey)
      : '';
  });

  if (!loadedDocument) return <MissingRecordScreen />;
  if (initialText === null)
    return <DocumentGate document={loadedDocument}>{() => null}</DocumentGate>;
  return (
    <DocumentForm
      loadedDocument={loadedDocument}
      initialText={initialText}
      initialFolderId={loadedDocument.folderId}
    />
  );
}
