import { NoteCatalog } from './NoteCatalog';

function createNote(id: string, day: number, fields = {}) {
  return {
    id,
    title: id,
    body: '',
    tags: [],
    pinned: false,
    updatedAt: `2027-01-0${day}`,
    ...fields,
  };
}

function listGroupIds(catalog: NoteCatalog) {
  const { conflicted, pinned, others } = catalog.listGroups();
  return [conflicted, pinned, others].map((notes) => notes.map(({ id }) => id));
}

test('pinning a note moves it from the others to the pinned notes', () => {
  const catalog = new NoteCatalog();
  [createNote('a', 1), createNote('b', 2), createNote('c', 3)].forEach((note) => catalog.add(note));

  catalog.remove(createNote('b', 2));
  catalog.add(createNote('b', 4, { pinned: true }));

  expect(listGroupIds(catalog)).toEqual([[], ['b'], ['c', 'a']]);
});

test('a note with a conflict copy leaves its group for the conflicted notes', () => {
  const catalog = new NoteCatalog();
  catalog.add(createNote('a', 1, { pinned: true }));

  catalog.add(createNote('copy', 2, { conflictOfId: 'a' }));

  expect(listGroupIds(catalog)).toEqual([['a', 'copy'], [], []]);
});
