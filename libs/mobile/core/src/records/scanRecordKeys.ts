import { getRecordDefinition, isRecordType } from '@daykeep/domain/records';
import type { KeyValueStore } from '../platform';
import { forEachInChunks } from '../scheduling';
import { DELETED_PARTITION, getKeyPrefix, RECORD_KEY_PREFIX } from './recordEntry';

/** The keys of a partition are adjacent, so loading replaces each Redux partition about once. */
interface RecordKeys {
  initialKeys: string[];
  deferredKeys: string[];
  deferredPrefixes: string[];
}

/** Splits the stored records into those that Home needs on `today` and the rest. */
export async function scanRecordKeys(storage: KeyValueStore, today: string): Promise<RecordKeys> {
  const keysByPrefix = new Map<string, string[]>();
  await forEachInChunks(storage.getAllKeys(), (key) => {
    const prefix = getKeyPrefix(key);
    const keys = keysByPrefix.get(prefix);
    if (keys) keys.push(key);
    else keysByPrefix.set(prefix, [key]);
  });
  const listKeys = (prefixes: string[]): string[] =>
    ([] as string[]).concat(...prefixes.map((prefix) => keysByPrefix.get(prefix) ?? []));
  const prefixes = [...keysByPrefix.keys()].filter((prefix) =>
    prefix.startsWith(RECORD_KEY_PREFIX),
  );
  const deferredPrefixes = prefixes.filter((prefix) => isDeferred(prefix, today));
  return {
    initialKeys: listKeys(prefixes.filter((prefix) => !isDeferred(prefix, today))),
    deferredKeys: listKeys(deferredPrefixes),
    deferredPrefixes,
  };
}

function isDeferred(keyPrefix: string, today: string): boolean {
  const [, type = '', partition = ''] = keyPrefix.split('/');
  if (!isRecordType(type)) throw new Error(`storage holds records of unknown type ${type}`);
  if (partition === DELETED_PARTITION) return true;
  return getRecordDefinition(type).isLoadDeferred?.(partition, today) ?? false;
}
