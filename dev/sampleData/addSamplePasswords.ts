import type { PasswordFieldsInput } from '@daykeep/domain/passwords';
import {
  addPasswordEntry,
  decryptPasswordEntry,
  savePasswordEdits,
} from '@daykeep/state/passwords';
import { TEST_KEYS } from '../testLogins';
import type { SampleContext } from './SampleContext';

const username = 'sam@example.com';

const ENTRIES: PasswordFieldsInput[] = [
  {
    title: 'Mail',
    username,
    password: 'vK7#qzD2-xW9pL4@hT6m',
    site: 'mail.example',
    isFavorite: true,
  },
  {
    title: 'City library',
    username: '2048 1173',
    password: 'library2024',
    site: 'library.example',
  },
  { title: 'Home Wi-Fi', password: 'copper lantern drifts over maple' },
  { title: 'Rail tickets', username, password: 'Zt5&nQ8w-Jc3', site: 'rail.example' },
  { title: 'Streamly', username, password: 'Zt5&nQ8w-Jc3', site: 'streamly.example' },
];

export async function addSamplePasswords({ database }: SampleContext): Promise<void> {
  const { vaultKey } = TEST_KEYS;
  for (const fields of ENTRIES) addPasswordEntry(database, vaultKey, fields);

  const bankRecord = addPasswordEntry(database, vaultKey, {
    title: 'Northbank',
    username,
    password: 'an-earlier-one-41',
    site: 'northbank.example',
    totp: 'JBSWY3DPEHPK3PXP',
    note: 'Phone banking asks for the memorable word.',
    isFavorite: true,
  });
  const bankEntry = decryptPasswordEntry(database.crypto, vaultKey, bankRecord);
  if (bankEntry)
    savePasswordEdits(database, vaultKey, bankEntry, { password: 'r8$Hf2^mX5b=Gy7_Nd3k' });
}
