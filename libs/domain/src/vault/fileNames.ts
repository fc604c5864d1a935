import { MAX_DOCUMENT_TITLE_LENGTH, type VaultDocument } from './records';

const EXTENSION_PATTERN = /\.([a-z0-9]{1,10})$/i;
const RESERVED_CHARACTERS = '/\\:*?"<>|%#';
/** At 4 bytes a character, the name stays under the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60;

export function getFileExtension(fileName: string): string | null {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? null;
}

export function getTitleFromFileName(fileName: string): string {
  const baseName = fileName.replace(EXTENSION_PATTERN, '').trim();
  return baseName.slice(0, MAX_DOCUMENT_TITLE_LENGTH) || 'Document';
}

/** Returns one path segment. Both fields can come from a backup, so neither is trusted. */
export function getDocumentFileName({
  title,
  fileExtension,
}: Pick<VaultDocument, 'title' | 'fileExtension'>): string {
  const baseName = Array.from(title)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .map((character) =>
      character < ' ' || RESERVED_CHARACTERS.includes(character) ? ' ' : character,
    )
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  const extension = fileExtension && getFileExtension(`.${fileExtension}`);
  return (baseName || 'Document') + (extension ? `.${extension}` : '');
}
