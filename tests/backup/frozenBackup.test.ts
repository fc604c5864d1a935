import { restoreBackup } from '@daykeep/core/backup';
import { decryptVaultText, unwrapKeys } from '@daykeep/core/keys';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_APP_PASSWORD, TEST_KEYS } from '../../dev/testLogins';
import { listRecords } from '../account/phones';
import { readDocumentText } from '../vault/vaultFixtures';
import { createPhone, createRestoreRequest } from './backupFixtures';

// Users keep backups for years. Never regenerate this file: add one for each new format version.
const VERSION_1_PATH = path.join(__dirname, 'version1.daykeep');

test('a backup of format version 1 opens with its app password', async () => {
  const phone = await createPhone();
  const { crypto } = phone.services;
  const { file } = await createRestoreRequest(phone, readFileSync(VERSION_1_PATH));
  const backupKeys = await unwrapKeys(crypto, file.header.bundle, TEST_APP_PASSWORD);
  if (!backupKeys) throw new Error('TEST_APP_PASSWORD does not open the bundle');

  await restoreBackup(phone, { file, backupKeys });

  const passwordTexts = listRecords(phone, 'passwordEntry').map(({ passwordCipher }) =>
    decryptVaultText(crypto, TEST_KEYS.vaultKey, passwordCipher),
  );
  const fileTexts = listRecords(phone, 'document').map((file) => readDocumentText(phone, file));
  expect(listRecords(phone, 'note')).toMatchObject([{ title: 'Café ideas ☕' }]);
  expect(passwordTexts).toEqual(['hunter2']);
  expect(await Promise.all(fileTexts)).toEqual(['the lease']);
}, 30_000);
