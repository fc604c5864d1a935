import { groupNotes } from '@daykeep/domain/notes';
import { getLiveNoteCatalog, keepCopyAsNote, replaceOriginalWithCopy } from '@daykeep/state/notes';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';

async function createConflict() {
  const runtime = await startTestRuntime();
  const { records } = runtime.database;
  const original = records.create('note', { title: 'Lisbon', body: 'Winner', pinned: true });
  const copy = records.create('note', {
    title: 'Lisbon',
    body: 'Loser',
    conflictOfId: original.id,
  });
  const catalog = getLiveNoteCatalog(runtime).getCompleteIndex();
  const listConflictedBodies = () =>
    groupNotes(catalog.listNotes()).conflicted.map(({ body }) => body);
  return { runtime, records, original, copy, catalog, listConflictedBodies };
}

test('a copy is listed after its original', async () => {
  const { listConflictedBodies } = await createConflict();
  expect(listConflictedBodies()).toEqual(['Winner', 'Loser']);
});

test('a copy stays listed when its original is deleted', async () => {
  const { records, original, listConflictedBodies } = await createConflict();
  records.remove('note', original.id);
  expect(listConflictedBodies()).toEqual(['Loser']);
});

test('links lead to the original', async () => {
  const { catalog } = await createConflict();
  expect(catalog.findLinkTarget('Lisbon')?.body).toBe('Winner');
});

test('keeping the copy leaves one note, with the id and pin of the original', async () => {
  const { runtime, original, copy, catalog } = await createConflict();
  replaceOriginalWithCopy(runtime, original, copy);
  expect(catalog.listNotes()).toMatchObject([{ id: original.id, body: 'Loser', pinned: true }]);
});

test('undo brings back both versions', async () => {
  const { runtime, original, copy, listConflictedBodies } = await createConflict();
  const undo = replaceOriginalWithCopy(runtime, original, copy);
  undo();
  expect(listConflictedBodies()).toEqual(['Winner', 'Loser']);
});

test('keeping both retitles the copy and clears its mark', async () => {
  const { runtime, records, copy, listConflictedBodies } = await createConflict();
  keepCopyAsNote(runtime, copy);
  expect(records.get('note', copy.id)?.title).toBe('Lisbon (copy)');
  expect(listConflictedBodies()).toEqual([]);
});

test('the copy of a deleted note keeps its title', async () => {
  const { runtime, records, original, copy } = await createConflict();
  records.remove('note', original.id);
  keepCopyAsNote(runtime, copy);
  expect(records.get('note', copy.id)?.title).toBe('Lisbon');
});
