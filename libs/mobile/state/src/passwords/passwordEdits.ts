import type { LocalDatabase } from '@daykeep/core/database';
import { encryptVaultText, type SecretKey } from '@daykeep/core/keys';
import { RecordValidationError } from '@daykeep/core/records';
import {
  applyPasswordChanges,
  createPasswordContent,
  passwordFieldsSchema,
  type PasswordEntry,
  type PasswordFields,
  type PasswordFieldsInput,
} from '@daykeep/domain/passwords';
import type { DecryptedEntry } from './decryptedEntries';

type PasswordDatabase = Pick<LocalDatabase, 'crypto' | 'clock' | 'records'>;

/** Only `title` is required. Throws `RecordValidationError` or the storage's error. */
export function addPasswordEntry(
  { crypto, clock, records }: PasswordDatabase,
  vaultKey: SecretKey,
  input: PasswordFieldsInput,
): PasswordEntry {
  const result = passwordFieldsSchema.safeParse(input);
  if (!result.success) throw new RecordValidationError(result.error.issues[0]?.message);
  const content = createPasswordContent(result.data, new Date(clock.now()).toISOString());
  const passwordCipher = encryptVaultText(crypto, vaultKey, JSON.stringify(content));
  return records.create('passwordEntry', { passwordCipher });
}

/** A version that arrived after `loadedEntry` was read is kept as a conflict copy. */
export function savePasswordEdits(
  { crypto, clock, records }: PasswordDatabase,
  vaultKey: SecretKey,
  loadedEntry: Pick<DecryptedEntry, 'record' | 'content'>,
  changes: Partial<PasswordFields>,
): void {
  const time = new Date(clock.now()).toISOString();
  const json = JSON.stringify(applyPasswordChanges(loadedEntry.content, changes, time));
  // Ciphertexts always differ, so the plaintext decides whether anything is written.
  if (json === JSON.stringify(loadedEntry.content)) return;
  const passwordCipher = encryptVaultText(crypto, vaultKey, json);
  records.saveEdits('passwordEntry', loadedEntry.record, { passwordCipher });
}
