import { getLiveNoteCatalog, NoteEditSession } from '@daykeep/state/notes';
import { selectRecords } from '@daykeep/state/records';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';

async function openEditor(body = 'Trams') {
  const services = createFakeServices();
  const runtime = await startTestRuntime(services);
  const { records } = runtime.database;
  const note = records.create('note', { title: 'Lisbon', body });
  jest.useFakeTimers();
  return {
    services,
    runtime,
    records,
    id: note.id,
    session: new NoteEditSession(runtime, note),
    listNotes: () => selectRecords(runtime.store.getState(), 'note'),
  };
}

afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  test('saves a second after the last keystroke', async () => {
    const { records, id, session } = await openEditor();
    session.editBodyPart(0, 'Trams and trains');
    jest.advanceTimersByTime(1000);
    expect(records.get('note', id)?.body).toBe('Trams and trains');
  });

  test('saves within ten seconds of continuous typing', async () => {
    const { records, id, session } = await openEditor();
    for (let count = 1; count <= 20; count++) {
      session.editBodyPart(0, `Edit ${count}`);
      jest.advanceTimersByTime(500);
    }
    expect(records.get('note', id)?.body).toBe('Edit 20');
  });

  test('successive saves make no conflict copy', async () => {
    const { session, listNotes } = await openEditor();
    for (const body of ['One', 'Two', 'Trams']) {
      session.editBodyPart(0, body);
      session.flush();
    }
    expect(listNotes().map(({ body }) => body)).toEqual(['Trams']);
  });

  test('a body that arrives meanwhile survives two saves of other fields', async () => {
    const { records, id, session } = await openEditor();
    records.update('note', id, { body: 'From the other phone' });
    for (const tag of ['one', 'two']) {
      session.edit({ tags: [tag] });
      session.flush();
    }
    expect(records.get('note', id)).toMatchObject({ body: 'From the other phone', tags: ['two'] });
  });

  test('a body that arrives meanwhile becomes one copy when the body is edited', async () => {
    const { records, id, session, listNotes } = await openEditor();
    records.update('note', id, { body: 'Theirs' });
    for (const body of ['Mine', 'Mine again']) {
      session.editBodyPart(0, body);
      session.flush();
    }
    expect(
      listNotes()
        .map(({ body }) => body)
        .sort(),
    ).toEqual(['Mine again', 'Theirs']);
  });

  test('closing an unedited editor does not revive a deleted note', async () => {
    const { records, id, session } = await openEditor();
    records.remove('note', id);
    session.flush();
    expect(records.get('note', id)).toBeUndefined();
  });

  test('a failed save keeps the draft for the next attempt', async () => {
    const { services, records, id, session } = await openEditor();
    services.keyValueStore.areWritesFailing = true;
    session.editBodyPart(0, 'Kept');
    expect(session.flush()).toBe(false);
    services.keyValueStore.areWritesFailing = false;
    session.flush();
    expect(records.get('note', id)?.body).toBe('Kept');
  });

  test('a blank new note is not created', async () => {
    const { runtime, listNotes } = await openEditor();
    const session = new NoteEditSession(runtime, undefined);
    session.editBodyPart(0, ' \n');
    session.flush();
    expect(listNotes()).toHaveLength(1);
  });

  test('a new note without a title takes its first line', async () => {
    const { runtime, listNotes } = await openEditor();
    const session = new NoteEditSession(runtime, undefined);
    session.editBodyPart(0, 'Groceries\nMilk');
    session.flush();
    expect(
      listNotes()
        .map(({ title }) => title)
        .sort(),
    ).toEqual(['Groceries', 'Lisbon']);
  });

  test('an edit to one part of a 1 MB note leaves the rest unchanged', async () => {
    const body = '123456789\n'.repeat(100_000);
    const { records, id, session } = await openEditor(body);
    session.editBodyPart(49, `${session.state.get().bodyParts[49]}End`);
    session.flush();
    expect(records.get('note', id)?.body === `${body}End`).toBe(true);
  });
});

describe('renaming', () => {
  test('changes plain and labelled links, but not other titles or code', async () => {
    const { records, session } = await openEditor();
    const body = '[[Lisbon]] [[Lisbon|spring]] [[Lisbon food]] `[[Lisbon]]`';
    const plans = records.create('note', { title: 'Plans', body });
    session.edit({ title: 'Porto' });
    session.flush();
    expect(records.get('note', plans.id)?.body).toBe(
      '[[Porto]] [[Porto|spring]] [[Lisbon food]] `[[Lisbon]]`',
    );
  });

  test('keeps the backlinks', async () => {
    const { runtime, records, session } = await openEditor();
    records.create('note', { title: 'Plans', body: '[[Lisbon]]' });
    session.edit({ title: 'Porto' });
    session.flush();
    const catalog = getLiveNoteCatalog(runtime).getCompleteIndex();
    const note = catalog.findLinkTarget('Porto');
    expect(note && catalog.listBacklinks(note).map(({ title }) => title)).toEqual(['Plans']);
  });

  test('autosave leaves a half-typed title out', async () => {
    const { records, id, session } = await openEditor();
    session.edit({ title: 'Por' });
    jest.advanceTimersByTime(1000);
    expect(records.get('note', id)?.title).toBe('Lisbon');
  });

  test('updates the links of a note to itself in the open draft', async () => {
    const { session } = await openEditor('Back to [[Lisbon]]');
    session.edit({ title: 'Porto' });
    session.flush();
    expect(session.state.get().bodyParts).toEqual(['Back to [[Porto]]']);
  });

  test('leaves the links that lead to an older note with the same title', async () => {
    const { services, runtime, records } = await openEditor();
    const plans = records.create('note', { title: 'Plans', body: '[[Lisbon]]' });
    services.clock.advance(1000);
    const session = new NoteEditSession(runtime, records.create('note', { title: 'Lisbon' }));
    session.edit({ title: 'Porto' });
    session.flush();
    expect(records.get('note', plans.id)?.body).toBe('[[Lisbon]]');
  });

  test('refuses the title of another note while links lead here, and saves the body', async () => {
    const { records, id, session } = await openEditor();
    records.create('note', { title: 'Porto', body: '[[Lisbon]]' });
    session.edit({ title: 'porto', bodyParts: ['New text'] });
    expect(session.flush()).toBe(false);
    expect(records.get('note', id)).toMatchObject({ title: 'Lisbon', body: 'New text' });
  });

  test('a cleared title keeps the previous one', async () => {
    const { records, id, session } = await openEditor();
    session.edit({ title: ' ' });
    session.flush();
    expect(records.get('note', id)?.title).toBe('Lisbon');
  });
});
