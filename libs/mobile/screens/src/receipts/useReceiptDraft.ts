import type { Transaction, TransactionFields } from '@daykeep/domain/finance';
import type { VaultDocument } from '@daykeep/domain/vault';
import { useFormatter, useRecord, useRuntime } from '@daykeep/state/app';
import { createReceiptDocument } from '@daykeep/state/receipts';
import { deleteDocument } from '@daykeep/state/vault';
import { useSnackbar } from '@daykeep/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState } from 'react';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { usePickedFile, type FileSelection } from '../vault/editor/usePickedFile';
import { getFileErrorMessage } from '../vault/fileErrorMessages';

export interface ReceiptDraft {
  selection: FileSelection;
  /** The saved receipt, unless the draft removes it. */
  document: VaultDocument | undefined;
  isDirty: boolean;
  removeReceipt(): void;
  /** Puts a picked file in the vault, then calls `write`, which returns whether it saved. */
  saveWithReceipt(
    fields: TransactionFields,
    write: (fields: TransactionFields) => boolean,
  ): Promise<void>;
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
  const { file } = selection;
  const isDirty = file !== null || isRemoved;

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const saveWithReceipt: ReceiptDraft['saveWithReceipt'] = async (fields, write) => {
    if (isSaving.current) return;
    if (!isDirty) return void write(fields);
    isSaving.current = true;
    try {
      const document = file && (await createReceiptDocument(runtime, file, fields, formatter));
      const isSaved = isMounted.current && write({ ...fields, receiptDocumentId: document?.id });
      const unusedDocument = isSaved ? isRemoved && savedDocument : document;
      if (unusedDocument) attemptWrite(() => deleteDocument(records, unusedDocument.id));
      if (isSaved) return;
      // Encryption has consumed the picked copy.
      selection.clearFile();
    } catch (error) {
      if (isMounted.current) showSnackbar({ message: getFileErrorMessage(error), icon: CircleAlert });
    }
    isSaving.current = false;
  };

  return {
    selection,
    document: isRemoved ? undefined : savedDocument,
    isDirty,
    removeReceipt: () => (file ? selection.clearFile() : setRemoved(true)),
    saveWithReceipt,
  };
}
