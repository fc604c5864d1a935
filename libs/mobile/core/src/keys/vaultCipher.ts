import type { CryptoService } from '../platform';
import type { SecretKey } from './keyBundle';

const FORMAT_VERSION = '1';

/** The field that holds vault ciphertext, by record type. */
export const VAULT_CIPHERTEXT_FIELDS = {
  passwordEntry: 'passwordCipher',
  document: 'textCipher',
} as const;

// Vault ciphertext is `<format version>.<key id>.<base64>`. It is bound to its record by the sync
// encryption around it, so a conflict copy can hold it unchanged.

export function encryptVaultText(crypto: CryptoService, vaultKey: SecretKey, text: string): string {
  const header = `${FORMAT_VERSION}.${vaultKey.id}`;
  const plaintext = crypto.toBytes(text, 'utf8');
  const ciphertext = crypto.encrypt(vaultKey.bytes, plaintext, crypto.toBytes(header, 'utf8'));
  return `${header}.${crypto.toText(ciphertext, 'base64')}`;
}

/** Throws when `vaultCiphertext` was altered or belongs to another key. */
export function decryptVaultText(
  crypto: CryptoService,
  vaultKey: SecretKey,
  vaultCiphertext: string,
): string {
  const header = `${FORMAT_VERSION}.${vaultKey.id}`;
  if (!vaultCiphertext.startsWith(`${header}.`)) {
    throw new Error(`vault ciphertext does not have header ${header}`);
  }
  const ciphertext = crypto.toBytes(vaultCiphertext.slice(header.length + 1), 'base64');
  const plaintext = crypto.decrypt(vaultKey.bytes, ciphertext, crypto.toBytes(header, 'utf8'));
  return crypto.toText(plaintext, 'utf8');
}

export function getVaultKeyId(vaultCiphertext: string): string | undefined {
  return vaultCiphertext.split('.', 2)[1];
}
