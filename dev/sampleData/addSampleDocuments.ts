import { createTemporaryFile } from '@daykeep/core/files';
import { addLocalDays } from '@daykeep/domain/dates';
import type { DocumentFormValues } from '@daykeep/domain/vault';
import { createFileDocument, createTextDocument } from '@daykeep/state/vault';
import { TEST_KEYS } from '../testLogins';
import type { SampleContext } from './SampleContext';

const FOLDER_NAMES = ['Identity', 'Home', 'Health', 'Taxes', 'Car', 'Travel', 'Work', 'Warranties'];

/** A 400 by 300 drawing of a card. */
const SAMPLE_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAZAAAAEsCAMAAADaaRXwAAAAD1BMVEXb6v7///+Txf0eOorL1eGDhuxlAAABzElEQVR42u3byQ0AIQwEQa78YyYFJIwwu9Up1MuMKEWSJEmSJEmSJEmSJEmSJEmSJEmSJEmSJEmSJEmS9PGq9gICRECACAgQIECAAAECBAgQAQEiIECAAAECBAgQIEAEBIiAAAECBEgASDsTECBAgAABEgrSMwYECBAgQIAAAQIECBAgQIAAAQIECBAgQIDYQ+whQIAAAQIECBAgQIAAAQIECBAgQIAAAQIECBAgQIAAARICMl4ICBAgQIAAAQIECBAgQIC41IEAAQIECBAgQIAAAQIECBAgQIAAAQIECBAgQIBYDM+ugUCAAAECBAgQIECAAAECxKUOBAgQIECAAAECBAgQIECAAAECBAgQIECAAAECxGKYa0UEAgQIECBAgAABAgQIECAudSBAgAABAgQIECBAgAABAgQIECB3QQQECBAgQIAAAQIEiIAAERAgQIAAAQIECBAgAgJEaUCG1v6LAAEiIECAAAEC5GUQOQyBAAECBAgQIECACAgQAQHiLcvjIhAgQIAAAQIEiMVQDkMgAgIECBAgQIAICBABASIgQIAAAQIECBAgQATkvyCSJEmSJEmSJEmSJEmSJEmSJEmSJEmSJEmSJEmSNAH5247LJgzxswAAAABJRU5ErkJggg==';
const SAMPLE_PDF_TEXT =
  '%PDF-1.1\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n' +
  '2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n' +
  '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj\ntrailer<</Root 1 0 R>>\n';

export async function addSampleDocuments(context: SampleContext): Promise<void> {
  const { services, records, today } = context;
  const folders = FOLDER_NAMES.map((name) => records.create('folder', { name }));
  const findFolderId = (name: string): string | null =>
    folders.find((folder) => folder.name === name)?.id ?? null;

  async function addFile(name: string, details: Partial<DocumentFormValues>): Promise<void> {
    const isImage = name.endsWith('.png');
    const bytes = isImage
      ? services.crypto.toBytes(SAMPLE_PNG_BASE64, 'base64')
      : services.crypto.toBytes(SAMPLE_PDF_TEXT, 'utf8');
    const { path } = await createTemporaryFile(services, name, (filePath) =>
      services.fileSystem.append(filePath, bytes),
    );
    const mimeType = isImage ? 'image/png' : 'application/pdf';
    await createFileDocument(context, { path, name, mimeType }, details, TEST_KEYS.vaultKey);
  }

  await addFile('Laptop receipt.png', { folderId: findFolderId('Warranties') });
  await addFile('Tax return.pdf', { folderId: findFolderId('Taxes'), locked: true });
  createTextDocument(context, {
    title: 'Boiler service notes',
    text: 'Serviced in October. Pressure should stay between 1 and 1.5 bar.\n\nThe filling valve is under the left side.',
    folderId: findFolderId('Home'),
    locked: false,
    expiryDate: null,
  });
  await addFile('Lease agreement.pdf', { folderId: findFolderId('Home'), locked: true });
  await addFile('Passport scan.png', {
    folderId: findFolderId('Identity'),
    locked: true,
    expiryDate: addLocalDays(today, 240),
  });
}
