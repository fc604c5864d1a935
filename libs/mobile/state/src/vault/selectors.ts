import {
  compareText,
  matchesSearchTerms,
  normalizeSearchText,
  splitSearchTerms,
} from '@daykeep/domain/text';
import type { Folder, VaultDocument } from '@daykeep/domain/vault';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../app/createAppStore';
import { memoizeByIdentity, selectRecords } from '../records';

/** Ordered by name. */
export const selectFolders = createSelector(
  [(state: AppState) => selectRecords(state, 'folder')],
  (folders): Folder[] =>
    [...folders].sort((left, right) =>
      compareText(normalizeSearchText(left.name), normalizeSearchText(right.name)),
    ),
);

/** Newest first. */
export const selectDocuments = createSelector(
  [(state: AppState) => selectRecords(state, 'document')],
  (documents): VaultDocument[] =>
    [...documents].sort(
      (left, right) =>
        compareText(right.createdAt, left.createdAt) || compareText(left.title, right.title),
    ),
);

const getDocumentSearchText = memoizeByIdentity(({ title, fileExtension }: VaultDocument) =>
  normalizeSearchText(`${title} ${fileExtension ?? ''}`),
);

/** Searches titles and file types, never content. A null `folderId` matches every document. */
export function filterDocuments(
  documents: readonly VaultDocument[],
  { folderId, query }: { folderId: string | null; query: string },
): VaultDocument[] {
  const terms = splitSearchTerms(query);
  return documents.filter(
    (document) =>
      (folderId === null || document.folderId === folderId) &&
      (terms.length === 0 || matchesSearchTerms(getDocumentSearchText(document), terms)),
  );
}

export function isFolderNameTaken(
  folders: readonly Folder[],
  name: string,
  ownId: string | undefined,
): boolean {
  const normalizedName = normalizeSearchText(name);
  return folders.some(
    (folder) => folder.id !== ownId && normalizeSearchText(folder.name) === normalizedName,
  );
}
