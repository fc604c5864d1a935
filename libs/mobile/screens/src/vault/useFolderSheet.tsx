import { folderSchema, type Folder } from '@daykeep/domain/vault';
import { useRecordRepository, useRecords } from '@daykeep/state/app';
import { isFolderNameTaken } from '@daykeep/state/vault';
import { Button, Sheet } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../common/FormTextField';
import { getWriteErrorMessage } from '../common/useAttemptWrite';
import { useDeleteWithUndo } from '../common/useUndoableWrite';

const folderFormSchema = folderSchema.pick({ name: true });

interface FolderSheet {
  /** Without a `folder`, the sheet creates one. */
  openFolderSheet(folder?: Folder): void;
  /** Render it in the screen. */
  folderSheet: ReactNode;
}

export function useFolderSheet(onCreated?: (folder: Folder) => void): FolderSheet {
  const records = useRecordRepository();
  const folders = useRecords('folder');
  const deleteWithUndo = useDeleteWithUndo();
  const [isVisible, setVisible] = useState(false);
  const [folder, setFolder] = useState<Folder>();
  const isSaved = useRef(false);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(folderFormSchema),
    defaultValues: { name: '' },
  });

  function openFolderSheet(editedFolder?: Folder): void {
    isSaved.current = false;
    reset({ name: editedFolder?.name ?? '' });
    setFolder(editedFolder);
    setVisible(true);
  }

  const saveFolder = handleSubmit(({ name }) => {
    if (isSaved.current) return;
    if (isFolderNameTaken(folders, name, folder?.id)) {
      return setError('name', { message: 'You already have a folder with this name.' });
    }
    try {
      const savedFolder = folder
        ? records.saveEdits('folder', folder, { name })
        : records.create('folder', { name });
      isSaved.current = true;
      setVisible(false);
      if (!folder) onCreated?.(savedFolder);
    } catch (error) {
      setError('name', { message: getWriteErrorMessage(error) });
    }
  });

  // Documents keep their `folderId`, so that Undo puts them back in the folder.
  function deleteFolder(folderId: string): void {
    setVisible(false);
    deleteWithUndo('folder', folderId, 'Folder deleted. Its documents are in All.');
  }

  const folderSheet = (
    <Sheet
      title={folder ? 'Edit folder' : 'New folder'}
      isVisible={isVisible}
      onClose={() => setVisible(false)}
      footer={
        <>
          <Button label={folder ? 'Rename folder' : 'Create folder'} onPress={saveFolder} />
          {folder && (
            <Button
              label="Delete folder"
              variant="text"
              color="danger"
              onPress={() => deleteFolder(folder.id)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Folder name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => saveFolder()}
      />
    </Sheet>
  );
  return { openFolderSheet, folderSheet };
}
