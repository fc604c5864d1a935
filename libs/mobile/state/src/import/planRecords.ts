import type { LocalDatabase } from '@daykeep/core/database';
import type { SecretKey } from '@daykeep/core/keys';
import type { RecordRepository } from '@daykeep/core/records';
import type { ImportedNote, ImportedTask, ParsedItems, Steps } from '@daykeep/domain/import';
import { formatTags } from '@daykeep/domain/notes';
import type { PasswordFields } from '@daykeep/domain/passwords';
import type { AppState } from '../app';
import { addPasswordEntry, decryptPasswordEntry } from '../passwords';
import { selectRecords } from '../records';
import { getReusableId } from './getReusableId';
import { createDuplicateTest, planAdditions, type ImportPlan } from './ImportPlan';

const getNoteKey = ({ title, body }: ImportedNote['fields']): string => `${title}\n${body}`;
const getTaskKey = ({ title, dueAt, notes }: ImportedTask['fields']): string =>
  JSON.stringify([title, dueAt, notes]);
const getPasswordKey = ({ title, username, password, site, note, totp }: PasswordFields): string =>
  JSON.stringify([title, username, password, site, note, totp]);

export function* planNotes(
  records: RecordRepository,
  state: AppState,
  parsed: ParsedItems<ImportedNote>,
): Steps<ImportPlan> {
  const hasMatch = yield* createDuplicateTest(selectRecords(state, 'note'), getNoteKey);
  return yield* planAdditions(parsed, {
    summarize: ({ fields }) => ({ title: fields.title, detail: formatTags(fields.tags) }),
    isDuplicate: ({ id, fields }) =>
      id ? records.get('note', id) !== undefined : hasMatch(getNoteKey(fields)),
    write: (journal, { id, fields }) =>
      journal.create('note', fields, getReusableId(records, 'note', id)),
  });
}

export function* planTasks(
  records: RecordRepository,
  state: AppState,
  parsed: ParsedItems<ImportedTask>,
): Steps<ImportPlan> {
  const hasMatch = yield* createDuplicateTest(selectRecords(state, 'task'), getTaskKey);
  return yield* planAdditions(parsed, {
    summarize: ({ fields, projectName }) => ({
      title: fields.title,
      detail: projectName,
      date: fields.dueAt?.slice(0, 10),
    }),
    isDuplicate: ({ id, fields }) =>
      id ? records.get('task', id) !== undefined : hasMatch(getTaskKey(fields)),
    write(journal, { id, fields, projectName }) {
      const projectId = projectName ? journal.resolveParentId('project', projectName) : null;
      journal.create('task', { ...fields, projectId }, getReusableId(records, 'task', id));
    },
  });
}

/** The plan holds plaintext and the vault key, so it must never enter Redux or navigation params. */
export function* planPasswords(
  database: LocalDatabase,
  state: AppState,
  vaultKey: SecretKey,
  parsed: ParsedItems<PasswordFields>,
): Steps<ImportPlan> {
  const hasMatch = yield* createDuplicateTest(selectRecords(state, 'passwordEntry'), (record) => {
    const entry = decryptPasswordEntry(database.crypto, vaultKey, record);
    return entry ? getPasswordKey(entry.content) : '';
  });
  return yield* planAdditions(parsed, {
    summarize: ({ title, username }) => ({ title, detail: username }),
    isDuplicate: (fields) => hasMatch(getPasswordKey(fields)),
    write: (journal, fields) =>
      journal.trackCreation('passwordEntry', addPasswordEntry(database, vaultKey, fields).id),
  });
}
