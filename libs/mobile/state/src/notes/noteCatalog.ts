import { NoteCatalog } from '@daykeep/domain/notes';
import { useRuntime } from '../app/hooks';
import { memoizeByIdentity } from '../records';
import { LiveIndex, useLiveIndex, type IndexSnapshot, type IndexSource } from '../search';

export const getLiveNoteCatalog = memoizeByIdentity(
  (source: IndexSource) => new LiveIndex(source, 'note', new NoteCatalog()),
);

/** Returns null while the catalog is first built. */
export function useNoteCatalog(): IndexSnapshot<NoteCatalog> | null {
  return useLiveIndex(getLiveNoteCatalog(useRuntime()));
}
