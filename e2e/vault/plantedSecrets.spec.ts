import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { TEST_APP_PASSWORD, TEST_KEYS } from '../../dev/testLogins';
import { getButton } from '../entry/entryFlows';
import { addPassword, openPasswords } from '../passwords/passwordFlows';
import { dumpDatabase } from '../support/database';
import { openFromMore, startApp } from '../support/flows';
import { getRunEnvironment } from '../support/runEnvironment';
import { expect, test } from '../support/test';
import {
  addFileDocument,
  addTextDocument,
  getRow,
  goBack,
  listFilePaths,
  PDF_FILE,
  unlockVault,
  waitForUploads,
} from './vaultFlows';

const SECRET = 'PlantedSecretQZX';
const VAULT_KEY = Buffer.from(TEST_KEYS.vaultKey.bytes);

/** Base64 has three alignments. The characters at each end depend on the surrounding bytes. */
function listEncodings(bytes: Buffer): string[] {
  const base64Forms = [0, 1, 2].map((offset) =>
    bytes.subarray(offset).toString('base64').slice(0, -4),
  );
  return [bytes.toString('utf8'), bytes.toString('hex'), ...base64Forms];
}

async function readMediaDirectory(): Promise<string> {
  const entries = await readdir(getRunEnvironment().mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  const contents = await Promise.all(
    entries
      .filter((entry) => entry.isFile())
      // Another test's upload can be renamed while the directory is read.
      .map((entry) => readFile(path.join(entry.parentPath, entry.name), 'latin1').catch(() => '')),
  );
  return contents.join('\n');
}

test('no planted secret or key reaches storage, the network, the database, media or logs', async ({
  createDevice,
  mailbox,
}) => {
  const device = await startApp(createDevice, { mailbox });
  const consoleLines: string[] = [];
  const requestLines: string[] = [];
  device.page.on('console', (message) => consoleLines.push(message.text()));
  device.page.on('request', (request) =>
    requestLines.push(`${request.url()} ${request.postData()}`),
  );

  await openPasswords(device);
  await addPassword(device, {
    Title: SECRET,
    Username: SECRET,
    Password: SECRET,
    Site: SECRET,
    'One-time code key': SECRET,
    Note: SECRET,
  });
  await goBack(device);
  await openFromMore(device, 'Vault');
  await addTextDocument(device, { title: 'Safe', text: SECRET, locked: true });
  await addFileDocument(device, { ...PDF_FILE, content: SECRET }, { locked: true });
  await addFileDocument(device, { ...PDF_FILE, name: 'Unlocked.pdf', content: SECRET });
  await getRow(device, 'Lease').click();
  await unlockVault(device);
  await getButton(device, 'Open or share').click();
  expect((await device.readSharedFile()).content.toString()).toBe(SECRET);
  await goBack(device);
  await waitForUploads(device);
  await expect.poll(() => listFilePaths(device, '/temporary')).toEqual([]);

  const contentsByLocation = {
    storage: JSON.stringify(await device.dumpStorage()),
    requests: requestLines.join('\n'),
    database: await dumpDatabase(),
    media: await readMediaDirectory(),
    serverLog: await readFile(getRunEnvironment().serverLogPath, 'utf8'),
    console: consoleLines.join('\n'),
  };
  const needles = [Buffer.from(SECRET), Buffer.from(TEST_APP_PASSWORD), VAULT_KEY].flatMap(
    listEncodings,
  );
  const leakedLocations = Object.entries(contentsByLocation)
    .filter(([, content]) => needles.some((needle) => content.includes(needle)))
    .map(([location]) => location);

  expect(contentsByLocation.requests).toContain('passwordEntry');
  expect(contentsByLocation.media).not.toBe('');
  expect(contentsByLocation.serverLog).toContain('API listening');
  expect(leakedLocations).toEqual([]);
});
