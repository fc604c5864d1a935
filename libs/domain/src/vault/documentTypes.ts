import type { VaultDocument } from './records';

/** The formats that both platforms can draw. */
const VIEWABLE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];
const MAX_VIEWABLE_TEXT_FILE_BYTES = 100 * 1024;

type TypeFields = Pick<VaultDocument, 'kind' | 'mime' | 'fileExtension' | 'sizeBytes'>;

/** How the app shows a document. `other` is handed to another app. */
export type DocumentFormat = 'text' | 'textFile' | 'image' | 'other';

export function getDocumentFormat({ kind, mime, sizeBytes }: TypeFields): DocumentFormat {
  if (kind === 'text') return 'text';
  if (mime && VIEWABLE_IMAGE_TYPES.includes(mime)) return 'image';
  return mime === 'text/plain' && sizeBytes <= MAX_VIEWABLE_TEXT_FILE_BYTES ? 'textFile' : 'other';
}

export function getDocumentTypeLabel({ kind, fileExtension }: TypeFields): string {
  return kind === 'text' ? 'Text' : (fileExtension?.toUpperCase() ?? 'File');
}
