import type { VaultDocument } from '@daykeep/domain/vault';
import { useFormatter, useRecord, useToday } from '@daykeep/state/app';
import { useIsDocumentLocked, useUploadStatus } from '@daykeep/state/vault';
import { Icon, ListRow, Text } from '@daykeep/ui';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { DocumentIcon } from './DocumentIcon';
import { describeDocumentType, describeExpiry, describeUpload } from './documentLabels';

export const DocumentRow = memo(function DocumentRow({
  document,
}: {
  document: VaultDocument;
}): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatter = useFormatter();
  const folder = useRecord('folder', document.folderId);
  const isLocked = useIsDocumentLocked(document);
  const uploadStatus = useUploadStatus(document.blobKey);
  const expiry = document.expiryDate ? describeExpiry(document.expiryDate, today, formatter) : null;

  const warningText = joinLabels(
    document.conflictOfId && 'Conflict copy',
    uploadStatus && describeUpload(uploadStatus),
  );
  return (
    <ListRow
      title={document.title}
      subtitle={
        <>
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {warningText !== '' && (
              <Text variant="caption" color="warning" weight="semibold">{`${warningText} · `}</Text>
            )}
            {joinLabels(folder?.name, describeDocumentType(document))}
          </Text>
          {expiry && (
            <Text variant="caption" color={expiry.isUrgent ? 'warning' : 'textMuted'}>
              {expiry.label}
            </Text>
          )}
        </>
      }
      leading={<DocumentIcon mime={document.mime} />}
      trailing={isLocked && <Icon icon={Lock} color="secure" size={18} label="Locked" />}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    />
  );
});

function joinLabels(...labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
