import type { Transaction, TransactionFields } from '@daykeep/domain/finance';
import type { VaultDocument } from '@daykeep/domain/vault';
import { useFormatter, useRecord, useRuntime } from '@daykeep/state/app';
import { createReceiptDocument } from '@daykeep/state/receipts';
import { deleteDocument } from '@daykeep/state/vault';
import { useSnackbar } from '@daykeep/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { usePickedFile, type FileSelection } from '../vault/editor/usePickedFile';
import { getFileErrorMessage } from '../vault/fileErrorMessages';

export interface ReceiptDraft {
  selection: FileSelection;
  /** The saved receipt, unless the draft removes it. */
  document: VaultDocument | undefined;
  isDirty: boolean;
  removeReceipt(): void;
  /** Puts a picked file in the vault, then calls `write`. Both report whether they saved. */
  saveWithReceipt(
    fields: TransactionFields,
    write: (fields: TransactionFields) => boolean,
  ): Promise<boolean>;
}

/** Changes nothing in the vault until the transaction is saved. */
export function useReceiptDraft(
  transaction: Transaction | undefined,
  onPicked: () => void,
): ReceiptDraft {
  const runtime = useRuntime();
  const { records } = runtime.database;
  const formatter = useFormatter();
  const showSnackbar = useSnackbar();
  const attemptWrite = useAttemptWrite();
  const selection = usePickedFile(onPicked);
  const savedDocument = useRecord('document', transaction?.receiptDocumentId);
  const [isRemoved, setRemoved] = useState(false);
  const isSaving = useRef(false);
  const isMounted = useRef(false);
  // Encryption consumes the picked copy, so a save that then fails keeps the document for a retry.
  const unattachedDocumentId = useRef<string>(undefined);
  const { file } = selection;
  const isDirty = file !== null || isRemoved;

  const discardUnattachedDocument = useCallback(() => {
    const id = unattachedDocumentId.current;
    unattachedDocumentId.current = undefined;
    if (id) attemptWrite(() => deleteDocument(records, id));
  }, [attemptWrite, records]);

  useEffect(() => discardUnattachedDocument, [discardUnattachedDocument, file]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const saveWithReceipt: ReceiptDraft['saveWithReceipt'] = async (fields, write) => {
    if (!isDirty) return write(fields);
    isSaving.current = true;
    try {
      if (file && !unattachedDocumentId.current) {
        const document = await createReceiptDocument(runtime, file, fields, formatter);
        unattachedDocumentId.current = document.id;
      }
      if (!isMounted.current) discardUnattachedDocument();
      else if (write({ ...fields, receiptDocumentId: unattachedDocumentId.current })) {
        unattachedDocumentId.current = undefined;
        if (savedDocument) attemptWrite(() => deleteDocument(records, savedDocument.id));
        return true;
      }
    } catch (error) {
      if (isMounted.current)
        showSnackbar({ message: getFileErrorMessage(error), icon: CircleAlert });
    }
    isSaving.current = false;
    return false;
  };

  return {
    selection,
    document: isRemoved ? undefined : savedDocument,
    isDirty,
    removeReceipt() {
      if (isSaving.current) return;
      if (file) selection.clearFile();
      else setRemoved(true);
    },
    saveWithReceipt,
  };
}
