import type { SecretKey } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { useEffect, useState } from 'react';
import { useRecords } from '../app/hooks';
import { getLoadedPasswordList, loadPasswordList, type PasswordList } from './passwordList';

/** Returns null until the first decryption ends. Later, only changed entries are decrypted. */
export function usePasswordList(vaultKey: SecretKey): PasswordList | null {
  const { crypto } = usePlatformServices();
  const records = useRecords('passwordEntry');
  const [list, setList] = useState(() => getLoadedPasswordList(vaultKey, records));

  useEffect(() => {
    let isCurrent = true;
    void loadPasswordList(crypto, vaultKey, records).then((loadedList) => {
      if (isCurrent) setList(loadedList);
    });
    return () => {
      isCurrent = false;
    };
  }, [crypto, vaultKey, records]);

  return list;
}
