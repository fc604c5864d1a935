import type { SecretKey } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { getDocumentFormat, type VaultDocument } from '@daykeep/domain/vault';
import { useAppSelector, useRecord, useRecordRepository } from '@daykeep/state/app';
import { deleteDocument, keepDocumentCopy, selectFolders } from '@daykeep/state/vault';
import { Button, HeaderButton, IconButton, OptionSheet, Screen, ScrollBody } from '@daykeep/ui';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { DetailHeading } from '../../common/DetailHeading';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { ConflictCopyNotice } from '../ConflictCopyNotice';
import { DocumentGate } from '../DocumentGate';
import { DocumentIcon } from '../DocumentIcon';
import { describeDocumentType } from '../documentLabels';
import { CopyStatusView } from './CopyStatusView';
import { DocumentFacts } from './DocumentFacts';
import { DocumentLockRow } from './DocumentLockRow';
import { DocumentPreview } from './DocumentPreview';
import { useConflictCopyLocking } from './useConflictCopyLocking';
import { usePlaintextCopies } from './usePlaintextCopies';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactNode {
  const document = useRecord('document', route.params.documentId);
  if (!document) return <MissingRecordScreen />;
  return (
    <DocumentGate key={document.id} document={document}>
      {(vaultKey) => <DocumentDetail document={document} vaultKey={vaultKey} />}
    </DocumentGate>
  );
}

interface DocumentDetailProps {
  document: VaultDocument;
  vaultKey: SecretKey | null;
}

function DocumentDetail({ document, vaultKey }: DocumentDetailProps): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const { shareSheet } = usePlatformServices();
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const writeWithUndo = useUndoableWrite();
  const folders = useAppSelector(selectFolders);
  const { status, readPlaintextCopy } = usePlaintextCopies(document, vaultKey);
  const [isMoveSheetVisible, setMoveSheetVisible] = useState(false);
  const { id: documentId, title, mime } = document;
  const needsOtherApp = getDocumentFormat(document) === 'other';
  useConflictCopyLocking(document, vaultKey);

  function shareDocument(): Promise<void> {
    const mimeType = mime ?? 'application/octet-stream';
    return readPlaintextCopy((path) => shareSheet.shareFile({ path, mimeType }));
  }

  function removeDocument(): void {
    if (writeWithUndo('Document deleted', () => deleteDocument(records, documentId))) {
      navigation.goBack();
    }
  }

  const actions = (
    <>
      <IconButton icon={Trash} label="Delete document" onPress={removeDocument} />
      <HeaderButton
        label="Edit"
        onPress={() => navigation.navigate('DocumentEditor', { documentId })}
      />
    </>
  );
  return (
    <Screen
      header={{ title, variant: 'detail', back, actions }}
      footer={
        <>
          <CopyStatusView status={status} />
          <Button
            label={needsOtherApp ? 'Open or share' : 'Share'}
            variant={needsOtherApp ? 'primary' : 'secondary'}
            icon={Share}
            isLoading={status.stage === 'decrypting' || status.stage === 'downloading'}
            onPress={shareDocument}
          />
        </>
      }
    >
      <ScrollBody>
        <DetailHeading
          icon={<DocumentIcon mime={mime} size={56} />}
          title={title}
          subtitle={describeDocumentType(document)}
        />
        {document.conflictOfId && (
          <ConflictCopyNotice
            onKeep={() => attemptWrite(() => keepDocumentCopy(records, documentId))}
            onRemove={removeDocument}
          />
        )}
        <DocumentPreview document={document} vaultKey={vaultKey} />
        <DocumentFacts document={document} onMove={() => setMoveSheetVisible(true)}>
          {!document.conflictOfId && <DocumentLockRow document={document} />}
        </DocumentFacts>
      </ScrollBody>
      <OptionSheet
        title="Move to folder"
        isVisible={isMoveSheetVisible}
        onClose={() => setMoveSheetVisible(false)}
        options={[
          { value: null, label: 'None' },
          ...folders.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={folders.find(({ id }) => id === document.folderId)?.id ?? null}
        onSelect={(folderId) =>
          attemptWrite(() => records.saveEdits('document', document, { folderId }))
        }
      />
    </Screen>
  );
}
