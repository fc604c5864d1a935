import { formatFileSize } from '@daykeep/domain/vault';
import { Banner, IconButton, ListRow, RowGroup } from '@daykeep/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { openRecord } from '../navigation/openRecord';
import { DocumentIcon } from '../vault/DocumentIcon';
import type { ReceiptDraft } from './useReceiptDraft';

/** The picked file, the saved receipt, or the reason why picking failed. */
export function ReceiptRow({ receipt }: { receipt: ReceiptDraft }): ReactNode {
  const navigation = useAppNavigation();
  const { document, selection, removeReceipt } = receipt;
  const { file, errorMessage } = selection;
  if (errorMessage) return <Banner tone="error" message={errorMessage} />;

  const removeButton = (
    <IconButton icon={X} color="textMuted" label="Remove receipt" onPress={removeReceipt} />
  );
  return (
    <RowGroup>
      {file && (
        <ListRow
          title={file.name}
          subtitle={`${formatFileSize(file.sizeBytes)} · Will be kept in your vault`}
          leading={<DocumentIcon mime={file.mimeType} />}
          trailingControl={removeButton}
        />
      )}
      {document && !file && (
        <ListRow
          title="Receipt"
          subtitle={`${formatFileSize(document.sizeBytes)} · In your vault`}
          leading={<DocumentIcon mime={document.mime} />}
          trailingControl={removeButton}
          onPress={() => openRecord(navigation, 'document', document.id)}
        />
      )}
    </RowGroup>
  );
}
