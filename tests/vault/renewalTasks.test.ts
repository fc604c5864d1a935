import type { DocumentFormValues } from '@daykeep/domain/vault';
import { createTextDocument, deleteDocument, saveDocumentEdits } from '@daykeep/state/vault';
import type { SimulatedPhone } from '../sync/SimulatedPhone';
import { createFormValues, createPhones, getOnlyRecord, vaultKey } from './vaultFixtures';

const values = createFormValues({ expiryDate: '2027-09-01', locked: true });

let phone: SimulatedPhone;
beforeEach(async () => {
  [phone] = await createPhones();
  createTextDocument(phone, values, vaultKey);
});

function editDocument(changes: Partial<DocumentFormValues>): Promise<void> {
  return saveDocumentEdits(
    phone,
    getOnlyRecord(phone, 'document'),
    { ...values, ...changes },
    vaultKey,
  );
}

test('an expiry date creates a task with only the title and the date', () => {
  expect(getOnlyRecord(phone, 'task')).toMatchObject({
    title: 'Renew Passport',
    notes: null,
    dueAt: '2027-09-01',
    sourceDocumentId: getOnlyRecord(phone, 'document').id,
  });
});

test('the task follows a rename and a new date', async () => {
  await editDocument({ title: 'Visa', expiryDate: '2028-01-01' });

  expect(getOnlyRecord(phone, 'task')).toMatchObject({ title: 'Renew Visa', dueAt: '2028-01-01' });
});

test('a title that the owner gave the task survives a rename', async () => {
  phone.records.update('task', getOnlyRecord(phone, 'task').id, { title: 'Book the office' });

  await editDocument({ title: 'Visa' });

  expect(getOnlyRecord(phone, 'task').title).toBe('Book the office');
});

test('a new date reopens the completed task', async () => {
  const doneAt = '2027-01-12T10:00:00.000Z';
  phone.records.update('task', getOnlyRecord(phone, 'task').id, { status: 'done', doneAt });

  await editDocument({ expiryDate: '2037-09-01' });

  expect(getOnlyRecord(phone, 'task')).toMatchObject({ status: 'todo', doneAt: null });
});

test('a task that the owner deleted stays deleted after a rename', async () => {
  phone.records.remove('task', getOnlyRecord(phone, 'task').id);

  await editDocument({ title: 'Visa' });

  expect(phone.listRecords('task')).toEqual([]);
});

test('clearing the date removes the task', async () => {
  await editDocument({ expiryDate: null });

  expect(phone.listRecords('task')).toEqual([]);
});

test('deleting the document removes the task until Undo', () => {
  const undo = deleteDocument(phone.records, getOnlyRecord(phone, 'document').id);
  expect(phone.listRecords('task')).toEqual([]);

  undo();

  expect(phone.listRecords('task')).toHaveLength(1);
});
