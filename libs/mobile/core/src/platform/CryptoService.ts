export interface Argon2Parameters {
  memoryKib: number;
  passes: number;
  parallelism: number;
}

export type TextEncoding = 'utf8' | 'base64' | 'hex';

export interface CryptoService {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
  /** AES-256-GCM. Returns a random 12-byte nonce, the ciphertext and a 16-byte tag, concatenated. */
  encrypt(key: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array): Uint8Array;
  /** Reverses `encrypt`. Throws when authentication fails. */
  decrypt(key: Uint8Array, ciphertext: Uint8Array, associatedData: Uint8Array): Uint8Array;
  /** HMAC-SHA-256. */
  computeHmac(key: Uint8Array, message: Uint8Array): Uint8Array;
  /** HKDF-SHA-256 with an empty salt and a 32-byte output. */
  deriveSubkey(key: Uint8Array, label: string): Uint8Array;
  /** Argon2id with a 32-byte output. */
  derivePasswordKey(
    password: Uint8Array,
    salt: Uint8Array,
    parameters: Argon2Parameters,
  ): Promise<Uint8Array>;
  /** Compares in constant time. Arrays of different lengths are unequal. */
  areBytesEqual(left: Uint8Array, right: Uint8Array): boolean;
  toBytes(text: string, encoding: TextEncoding): Uint8Array;
  toText(bytes: Uint8Array, encoding: TextEncoding): string;
}
