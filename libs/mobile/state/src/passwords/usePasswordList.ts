import type { SecretKey } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { yieldToEventLoop } from '@daykeep/core/scheduling';
import type { PasswordEntry } from '@daykeep/domain/passwords';
import { useEffect, useState } from 'react';
import { useRecords } from '../app/hooks';
import { memoizeByIdentity } from '../records';
import type { DecryptedEntry } from './decryptedEntries';
import { checkPasswords, type PasswordCheck } from './passwordCheck';
import { loadPasswordEntries, preparePasswordSearch } from './passwordList';

/** Each is null until its first result. The check follows the entries, so the list shows sooner. */
interface PasswordList {
  entries: DecryptedEntry[] | null;
  check: PasswordCheck | null;
}

const UNLOADED_LIST: PasswordList = { entries: null, check: null };

// Keyed weakly by the vault key, so the plaintext is released together with the key.
const getListCache = memoizeByIdentity<SecretKey, WeakMap<readonly PasswordEntry[], PasswordList>>(
  () => new WeakMap(),
);

/** Screens share a finished list. After an edit, only the changed entries are decrypted and rated. */
export function usePasswordList(vaultKey: SecretKey): PasswordList {
  const { crypto } = usePlatformServices();
  const records = useRecords('passwordEntry');
  const [list, setList] = useState(() => getListCache(vaultKey).get(records) ?? UNLOADED_LIST);

  useEffect(() => {
    let isCurrent = true;
    async function loadList(): Promise<PasswordList> {
      const entries = await loadPasswordEntries(crypto, vaultKey, records);
      if (!isCurrent) return UNLOADED_LIST;
      setList(({ check }) => ({ entries, check }));
      await yieldToEventLoop();
      await preparePasswordSearch(entries);
      const finishedList = { entries, check: await checkPasswords(entries) };
      getListCache(vaultKey).set(records, finishedList);
      return finishedList;
    }
    void Promise.resolve(getListCache(vaultKey).get(records) ?? loadList()).then((finishedList) => {
      if (isCurrent) setList(finishedList);
    });
    return () => {
      isCurrent = false;
    };
  }, [crypto, vaultKey, records]);

  return list;
}
