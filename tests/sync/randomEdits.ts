import type { SeededRandom } from '../../dev/SeededRandom';
import type { SimulatedPhone } from './SimulatedPhone';

const HABIT_ID = '33333333-3333-4333-8333-333333333333';

export interface EditLog {
  /** Each note edit appends one unique word. */
  writtenWords: Set<string>;
  /** The words that were in a note when a user deleted it. */
  deletedWords: Set<string>;
}

type Edit = (phone: SimulatedPhone, random: SeededRandom, log: EditLog) => void;

const appendToNote: Edit = (phone, random, log) => {
  const notes = phone.listRecords('note');
  const word = random.createUuid();
  if (notes.length < 2) {
    phone.records.create('note', { title: 'Note', body: word });
  } else {
    const { id, body } = random.pickItem(notes);
    phone.records.update('note', id, { body: `${body} ${word}` });
  }
  log.writtenWords.add(word);
};

const deleteNote: Edit = (phone, random, log) => {
  const notes = phone.listRecords('note');
  if (notes.length === 0) return;
  const { id, body } = random.pickItem(notes);
  body.split(' ').forEach((word) => log.deletedWords.add(word));
  phone.records.remove('note', id);
};

/** A change of status moves the task to another partition, which takes two storage writes. */
const editTask: Edit = (phone, random) => {
  const tasks = phone.listRecords('task');
  const fields = { title: random.createUuid(), status: random.pickItem(['todo', 'done'] as const) };
  if (tasks.length < 2) phone.records.create('task', fields);
  else phone.records.update('task', random.pickItem(tasks).id, fields);
};

const toggleHabitCheck: Edit = (phone) => {
  const [check] = phone.listRecords('habitCheck');
  if (check) phone.records.remove('habitCheck', check.id);
  else phone.records.create('habitCheck', { habitId: HABIT_ID, date: '2027-01-12' });
};

const toggleDeletion: Edit = (phone, random) => {
  const entries = phone.database.store.listLoadedEntries();
  if (entries.length === 0) return;
  const { type, record } = random.pickItem(entries);
  if (record.deletedAt) phone.records.restore(type, record.id);
  else if (type !== 'note') phone.records.remove(type, record.id);
};

const EDITS = [
  ...[appendToNote, appendToNote, appendToNote, appendToNote],
  ...[editTask, editTask, deleteNote, toggleHabitCheck, toggleDeletion],
];

export const makeRandomEdit: Edit = (phone, random, log) =>
  random.pickItem(EDITS)(phone, random, log);
