import { removeUnreferencedBlobs } from '@daykeep/core/files';
import { DELETED_RETENTION_MS, purgeDeletedRecords } from '@daykeep/core/records';
import {
  createFileDocument,
  createTextDocument,
  deleteDocument,
  lockDocument,
  readDocumentContent,
  saveDocumentEdits,
  unlockDocument,
} from '@daykeep/state/vault';
import type { SimulatedPhone } from '../sync/SimulatedPhone';
import {
  createFormValues,
  createPhones,
  createPickedFile,
  getOnlyRecord,
  listFilePaths,
  readDocumentText,
  vaultKey,
} from './vaultFixtures';

let phone: SimulatedPhone;
beforeEach(async () => {
  [phone] = await createPhones();
});

describe('adding a file', () => {
  test('leaves only its queued blob on the disk', async () => {
    const document = await createFileDocument(phone, await createPickedFile(phone));

    expect(document).toMatchObject({ title: 'Lease', fileExtension: 'pdf', sizeBytes: 9 });
    expect(listFilePaths(phone)).toEqual([`/data/blobs/${document.blobKey}`]);
    expect(phone.database.blobUploads.list()).toEqual([document.blobKey]);
  });

  test('one byte over 25 MB saves nothing', async () => {
    const file = await createPickedFile(phone, new Uint8Array(26_214_401));

    await expect(createFileDocument(phone, file)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(phone.listRecords('document')).toEqual([]);
  });

  test.each([
    ['a full disk', () => (phone.services.fileSystem.isDiskFull = true)],
    ['a failing store', () => (phone.services.keyValueStore.areWritesFailing = true)],
  ])('%s saves nothing and keeps the picked file for another try', async (_fault, causeFault) => {
    const file = await createPickedFile(phone);
    causeFault();

    await expect(createFileDocument(phone, file)).rejects.toThrow();
    expect(phone.listRecords('document')).toEqual([]);
    expect(listFilePaths(phone)).toEqual([file.path]);
  });

  test('a locked one cannot be read without the vault key', async () => {
    const document = await createFileDocument(
      phone,
      await createPickedFile(phone),
      { locked: true },
      vaultKey,
    );

    expect(document.content).toBeNull();
    await expect(readDocumentText(phone, document, null)).rejects.toThrow('vaultKey is required');
  });
});

describe('locking', () => {
  test('replaces the file key and the blob', async () => {
    const original = await createFileDocument(phone, await createPickedFile(phone));

    await lockDocument(phone, original.id, vaultKey);

    const document = getOnlyRecord(phone, 'document');
    expect(document.blobKey).not.toBe(original.blobKey);
    expect(readDocumentContent(phone.services.crypto, document, vaultKey)).not.toBe(
      original.content,
    );
    expect(listFilePaths(phone)).toEqual([`/data/blobs/${document.blobKey}`]);
    expect(phone.database.blobUploads.list()).toEqual([document.blobKey]);
    expect(await readDocumentText(phone, document)).toBe('the lease');
  });

  test('also locks the conflict copies', async () => {
    const loadedDocument = createTextDocument(phone, createFormValues());
    await saveDocumentEdits(phone, loadedDocument, createFormValues({ text: 'second' }), null);
    await saveDocumentEdits(phone, loadedDocument, createFormValues({ text: 'third' }), null);

    await lockDocument(phone, loadedDocument.id, vaultKey);

    expect(phone.listRecords('document')).toMatchObject([
      { locked: true, content: null },
      { locked: true, content: null, conflictOfId: loadedDocument.id },
    ]);
  });

  test('on a full disk leaves the document as it was', async () => {
    const original = await createFileDocument(phone, await createPickedFile(phone));
    phone.services.fileSystem.isDiskFull = true;

    await expect(lockDocument(phone, original.id, vaultKey)).rejects.toThrow('ENOSPC');
    expect(getOnlyRecord(phone, 'document')).toBe(original);
    expect(listFilePaths(phone)).toEqual([`/data/blobs/${original.blobKey}`]);
  });

  test('is reversed by unlocking', async () => {
    const { id } = await createFileDocument(
      phone,
      await createPickedFile(phone),
      { locked: true },
      vaultKey,
    );

    unlockDocument(phone, id, vaultKey);

    expect(await readDocumentText(phone, getOnlyRecord(phone, 'document'), null)).toBe('the lease');
  });
});

describe('editing', () => {
  test('an unchanged locked text writes nothing', async () => {
    const values = createFormValues({ locked: true });
    const document = createTextDocument(phone, values, vaultKey);

    await saveDocumentEdits(phone, document, values, vaultKey);

    expect(getOnlyRecord(phone, 'document')).toBe(document);
  });

  test('keeps a lock that arrived while the editor was open', async () => {
    const loadedDocument = createTextDocument(phone, createFormValues());
    await lockDocument(phone, loadedDocument.id, vaultKey);

    await saveDocumentEdits(phone, loadedDocument, createFormValues({ text: 'second' }), vaultKey);

    const document = phone.records.get('document', loadedDocument.id);
    expect(document).toMatchObject({ locked: true, content: null });
    expect(await readDocumentText(phone, document)).toBe('second');
  });
});

describe('the blob of a deleted document', () => {
  async function cleanUpAfter(elapsedMs: number): Promise<void> {
    const { id } = await createFileDocument(phone, await createPickedFile(phone));
    deleteDocument(phone.records, id);
    const now = phone.services.clock.now() + elapsedMs;
    await purgeDeletedRecords(phone.database.store, { now, hasAccount: false });
    await removeUnreferencedBlobs(phone);
  }

  test('stays while the document can be restored', async () => {
    await cleanUpAfter(DELETED_RETENTION_MS - 1000);

    expect(listFilePaths(phone)).toHaveLength(1);
  });

  test('is removed after the purge', async () => {
    await cleanUpAfter(DELETED_RETENTION_MS + 1000);

    expect(listFilePaths(phone)).toEqual([]);
  });
});
