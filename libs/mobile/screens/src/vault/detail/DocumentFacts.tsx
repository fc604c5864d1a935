import { toLocalDate } from '@daykeep/domain/dates';
import type { VaultDocument } from '@daykeep/domain/vault';
import { useFormatter, useRecord, useRecordRepository, useToday } from '@daykeep/state/app';
import { getRenewalTaskId, useUploadStatus } from '@daykeep/state/vault';
import { Icon, ListRow, ProgressRing, RowGroup, Text } from '@daykeep/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { openRecord } from '../../navigation/openRecord';
import { describeExpiry, describeUpload } from '../documentLabels';

interface DocumentFactsProps {
  document: VaultDocument;
  onMove: () => void;
  /** Further rows. */
  children: ReactNode;
}

export function DocumentFacts({ document, onMove, children }: DocumentFactsProps): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const folder = useRecord('folder', document.folderId);
  const renewalTask = useRecord('task', getRenewalTaskId(useRecordRepository(), document.id));
  const uploadStatus = useUploadStatus(document.blobKey);
  const expiry = document.expiryDate ? describeExpiry(document.expiryDate, today, formatter) : null;
  return (
    <>
      <RowGroup>
        <ListRow
          title="Folder"
          leading={<Icon icon={FolderIcon} color="textMuted" />}
          value={folder?.name ?? 'None'}
          hasChevron
          onPress={onMove}
        />
        {children}
        {expiry && (
          <ListRow
            title={expiry.label}
            titleColor={expiry.isUrgent ? 'warning' : undefined}
            subtitle={renewalTask && 'Open the renewal task'}
            leading={<Icon icon={CalendarClock} color="textMuted" />}
            hasChevron={renewalTask !== undefined}
            onPress={renewalTask && (() => openRecord(navigation, 'task', renewalTask.id))}
          />
        )}
        {uploadStatus && (
          <ListRow
            title={describeUpload(uploadStatus)}
            subtitle="Your other phones get it once it has uploaded"
            leading={<Icon icon={CloudUpload} color="warning" />}
            trailing={
              uploadStatus.stage === 'uploading' && (
                <ProgressRing label="Upload" progress={uploadStatus.percent / 100} size={26} />
              )
            }
          />
        )}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {`Added ${formatter.formatDate(toLocalDate(document.createdAt), 'dayMonthYear')}`}
      </Text>
    </>
  );
}
