import type { LocalDatabase } from '@daykeep/core/database';

const SUBKEY_LABEL = 'daykeep/reminder-text';

/** The text of a reminder's notification record. */
export interface ReminderText {
  title: string;
  body: string;
}

/** A response waits in unencrypted storage until the app runs, so it carries only ciphertext. */
export function encryptReminderText(
  { crypto, syncKey }: LocalDatabase,
  text: ReminderText,
): string {
  const key = crypto.deriveSubkey(syncKey.bytes, SUBKEY_LABEL);
  const plaintext = crypto.toBytes(JSON.stringify(text), 'utf8');
  return crypto.toText(
    crypto.encrypt(key, plaintext, crypto.toBytes(syncKey.id, 'utf8')),
    'base64',
  );
}

/** Returns null when joining an account has replaced the key since `textCipher` was made. */
export function decryptReminderText(
  { crypto, syncKey }: LocalDatabase,
  textCipher: string,
): ReminderText | null {
  const key = crypto.deriveSubkey(syncKey.bytes, SUBKEY_LABEL);
  try {
    const ciphertext = crypto.toBytes(textCipher, 'base64');
    const plaintext = crypto.decrypt(key, ciphertext, crypto.toBytes(syncKey.id, 'utf8'));
    return JSON.parse(crypto.toText(plaintext, 'utf8')) as ReminderText;
  } catch {
    return null;
  }
}
