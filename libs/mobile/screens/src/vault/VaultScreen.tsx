import { formatCount } from '@daykeep/domain/text';
import type { Folder, VaultDocument } from '@daykeep/domain/vault';
import { useAppSelector, useRecord } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import { filterDocuments, selectDocuments } from '@daykeep/state/vault';
import { Button, EmptyState, IconButton, Screen, SearchField, SectionListBody } from '@daykeep/ui';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPen from 'lucide-react-native/icons/folder-pen';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { NoMatchesState } from '../common/NoMatchesState';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { useLock } from '../lock/LockContext';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import { ReplacedKeyBanner } from '../unlock/ReplacedKeyBanner';
import { DocumentRow } from './DocumentRow';
import { FolderChips } from './FolderChips';
import { UploadFailureBanner } from './UploadFailureBanner';
import { useFolderSheet } from './useFolderSheet';

const getDocumentKey = (document: VaultDocument): string => document.id;
const renderDocument = (document: VaultDocument): ReactNode => <DocumentRow document={document} />;

export function VaultScreen(): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const { lock } = useLock();
  const refreshProps = usePullToRefresh();
  const { openFolderSheet, folderSheet } = useFolderSheet();
  const documents = useAppSelector(selectDocuments);
  const hasFolders = useAppSelector((state) => selectRecordCount(state, 'folder') > 0);
  const [query, setQuery] = useState('');
  const [selectedFolderId, setSelectedFolderId] = useState<string | null>(null);
  const folder = useRecord('folder', selectedFolderId);
  const folderId = folder?.id ?? null;

  const sections = useMemo(() => {
    const items = filterDocuments(documents, { folderId, query });
    return [{ key: 'documents', title: formatCount(items.length, 'document'), items }];
  }, [documents, folderId, query]);

  function clearFilters(): void {
    setQuery('');
    setSelectedFolderId(null);
  }

  const actions = (
    <>
      {folder && (
        <IconButton icon={FolderPen} label="Edit folder" onPress={() => openFolderSheet(folder)} />
      )}
      <IconButton icon={FolderPlus} label="New folder" onPress={() => openFolderSheet()} />
      <IconButton icon={Lock} color="secure" label="Lock Daykeep" onPress={lock} />
    </>
  );
  return (
    <Screen
      header={{ title: 'Vault', back, actions }}
      footer={
        <Button
          label="New document"
          icon={Plus}
          onPress={() => navigation.navigate('DocumentEditor', { folderId: folder?.id })}
        />
      }
    >
      <SectionListBody
        {...refreshProps}
        sections={sections}
        getKey={getDocumentKey}
        renderItem={renderDocument}
        header={
          <>
            {(documents.length > 0 || query !== '') && (
              <SearchField label="Search documents" value={query} onChangeText={setQuery} />
            )}
            {hasFolders && (
              <FolderChips
                nullLabel="All"
                folderId={folderId}
                onSelect={setSelectedFolderId}
                onLongPress={openFolderSheet}
              />
            )}
            <ReplacedKeyBanner type="document" />
            <UploadFailureBanner />
          </>
        }
        empty={
          query.trim() ? (
            <NoMatchesState pluralNoun="documents" onClearFilters={folder && clearFilters} />
          ) : (
            <NoDocuments folder={folder} />
          )
        }
      />
      {folderSheet}
    </Screen>
  );
}

function NoDocuments({ folder }: { folder?: Folder }): ReactNode {
  return (
    <EmptyState
      icon={folder ? FolderOpen : FolderLock}
      color="secure"
      title={folder ? 'This folder is empty' : 'No documents yet'}
      message="Add a file, a photo or some text. Everything is encrypted on this phone."
    />
  );
}
