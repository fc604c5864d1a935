import type { PasswordEntry } from '@daykeep/domain/passwords';
import type { VaultDocument } from '@daykeep/domain/vault';
import type { LocalDatabase } from '../database';
import {
  decryptVaultText,
  encryptVaultText,
  getVaultKeyId,
  VAULT_CIPHERTEXT_FIELDS,
  type SecretKey,
} from '../keys';

/** A record whose vault ciphertext the current vault key cannot decrypt. */
export interface ReplacedKeyRecord {
  type: keyof typeof VAULT_CIPHERTEXT_FIELDS;
  id: string;
  vaultKeyId: string;
}

export function findReplacedKeyRecords(
  passwordEntries: readonly PasswordEntry[],
  documents: readonly VaultDocument[],
  currentKeyId: string,
): ReplacedKeyRecord[] {
  const foundRecords: ReplacedKeyRecord[] = [];
  function checkRecord(type: ReplacedKeyRecord['type'], id: string, text: string | null): void {
    const vaultKeyId = text && getVaultKeyId(text);
    if (vaultKeyId && vaultKeyId !== currentKeyId) foundRecords.push({ type, id, vaultKeyId });
  }
  for (const entry of passwordEntries) checkRecord('passwordEntry', entry.id, entry.passwordCipher);
  for (const { id, textCipher } of documents) checkRecord('document', id, textCipher);
  return foundRecords;
}

/** Re-encrypts those of `candidates` that are under `replacedKey`. Safe to repeat. */
export function recoverRecords(
  { crypto, records, store }: LocalDatabase,
  candidates: readonly ReplacedKeyRecord[],
  { replacedKey, currentKey }: { replacedKey: SecretKey; currentKey: SecretKey },
): Promise<void> {
  return store.forEachInBatches(candidates, ({ type, id }) => {
    const fieldName = VAULT_CIPHERTEXT_FIELDS[type];
    const ciphertext = records.get(type, id)?.[fieldName];
    if (typeof ciphertext !== 'string' || getVaultKeyId(ciphertext) !== replacedKey.id) return;
    const plaintext = decryptVaultText(crypto, replacedKey, ciphertext);
    records.update(type, id, { [fieldName]: encryptVaultText(crypto, currentKey, plaintext) });
  });
}
