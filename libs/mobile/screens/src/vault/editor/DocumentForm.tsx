import {
  documentFormSchema,
  getTitleFromFileName,
  type DocumentFormValues,
  type VaultDocument,
} from '@daykeep/domain/vault';
import { useRecord, useRuntime } from '@daykeep/state/app';
import { createFileDocument, createTextDocument, saveDocumentEdits } from '@daykeep/state/vault';
import { Banner, FormBody } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { EditorScreen } from '../../common/EditorScreen';
import { FormTextField } from '../../common/FormTextField';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import { useVaultKeyRequest } from '../../unlock/useVaultKeyRequest';
import { DocumentGate } from '../DocumentGate';
import { getFileErrorMessage } from '../fileErrorMessages';
import { useFolderSheet } from '../useFolderSheet';
import { DocumentOptions } from './DocumentOptions';
import { FileField } from './FileField';
import { usePickedFile } from './usePickedFile';

interface DocumentFormProps {
  loadedDocument?: VaultDocument;
  initialText: string;
  initialFolderId: string | null;
}

/** Holds the draft above the gate, so that it survives a lock. */
export function DocumentForm({
  loadedDocument,
  initialText,
  initialFolderId,
}: DocumentFormProps): ReactNode {
  const runtime = useRuntime();
  const currentDocument = useRecord('document', loadedDocument?.id) ?? loadedDocument;
  const { requestVaultKey, unlockSheet } = useVaultKeyRequest(
    `document/${loadedDocument?.id ?? 'new'}`,
  );
  const { control, formState, getValues, handleSubmit, setError, setValue, watch } = useForm({
    resolver: zodResolver(documentFormSchema),
    defaultValues: {
      title: loadedDocument?.title ?? '',
      text: initialText,
      folderId: initialFolderId,
      locked: loadedDocument?.locked ?? false,
      expiryDate: loadedDocument?.expiryDate ?? null,
    },
  });
  const selection = usePickedFile(({ name }) => {
    if (getValues('title').trim()) return;
    setValue('title', getTitleFromFileName(name), { shouldValidate: true });
  });
  const { openFolderSheet, folderSheet } = useFolderSheet((folder) =>
    setValue('folderId', folder.id, { shouldDirty: true }),
  );
  const { file } = selection;
  const writeAndClose = useWriteAndClose(formState.isDirty || file !== null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Resolves to false when the user declines to unlock. */
  async function writeDocument(values: DocumentFormValues): Promise<boolean> {
    const needsKey = values.locked || loadedDocument?.locked || currentDocument?.locked;
    const vaultKey = needsKey ? await requestVaultKey() : null;
    if (needsKey && !vaultKey) return false;
    if (loadedDocument) await saveDocumentEdits(runtime, loadedDocument, values, vaultKey);
    else if (file) await createFileDocument(runtime, file, values, vaultKey);
    else createTextDocument(runtime, values, vaultKey);
    return true;
  }

  const saveDocument = handleSubmit((values) => {
    if (!loadedDocument && !file && !values.text.trim()) {
      return setError(
        'text',
        { message: 'Write some text, or add a file.' },
        { shouldFocus: true },
      );
    }
    setErrorMessage(null);
    return writeAndClose(() =>
      writeDocument(values).catch((error: unknown) => {
        setErrorMessage(getFileErrorMessage(error));
        return false;
      }),
    );
  });

  const editorScreen = (
    <EditorScreen
      title={loadedDocument ? 'Edit document' : 'New document'}
      saveAction={{
        label: 'Save document',
        isLoading: formState.isSubmitting,
        onPress: saveDocument,
      }}
      footer={errorMessage && <Banner tone="error" message={errorMessage} />}
    >
      <FormBody>
        <FormTextField control={control} name="title" label="Title" autoFocus={!loadedDocument} />
        {!loadedDocument && <FileField selection={selection} hasText={watch('text') !== ''} />}
        {!file && loadedDocument?.kind !== 'file' && (
          <FormTextField
            control={control}
            name="text"
            label="Text"
            multiline
            autoCorrect={!watch('locked')}
            style={styles.text}
          />
        )}
        <DocumentOptions control={control} onNewFolder={() => openFolderSheet()} />
      </FormBody>
      {folderSheet}
      {unlockSheet}
    </EditorScreen>
  );
  if (!currentDocument) return editorScreen;
  return <DocumentGate document={currentDocument}>{() => editorScreen}</DocumentGate>;
}

const styles = StyleSheet.create({ text: { minHeight: 120, maxHeight: 280 } });
