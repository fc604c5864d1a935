import type { CryptoService, TextEncoding } from '@daykeep/core/platform';

const CIPHER_NAME = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const SUBKEY_LENGTH = 32;

interface GcmStream {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of `node:crypto` that the app uses. react-native-quick-crypto has the same shape. */
export interface CryptoModule {
  randomBytes(byteCount: number): Uint8Array;
  randomUUID(): string;
  createCipheriv(
    name: typeof CIPHER_NAME,
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmStream & { getAuthTag(): Uint8Array };
  createDecipheriv(
    name: typeof CIPHER_NAME,
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmStream & { setAuthTag(tag: Uint8Array): unknown };
  createHmac(
    name: 'sha256',
    key: Uint8Array,
  ): { update(data: Uint8Array): { digest(): Uint8Array } };
  hkdfSync(
    name: 'sha256',
    key: Uint8Array,
    salt: Uint8Array,
    info: string,
    byteCount: number,
  ): ArrayBuffer | Uint8Array;
  timingSafeEqual(left: Uint8Array, right: Uint8Array): boolean;
}

/** The part of Node's `Buffer` class that the app uses. */
export interface BufferClass {
  from(text: string, encoding: TextEncoding): Uint8Array;
  from(
    buffer: ArrayBufferLike,
    byteOffset: number,
    byteLength: number,
  ): { toString(encoding: TextEncoding): string };
  concat(parts: Uint8Array[]): Uint8Array;
}

export function createCryptoService(
  cryptoModule: CryptoModule,
  bufferClass: BufferClass,
  derivePasswordKey: CryptoService['derivePasswordKey'],
): CryptoService {
  return {
    getRandomBytes: (byteCount) => cryptoModule.randomBytes(byteCount),
    createUuid: () => cryptoModule.randomUUID(),
    encrypt(key, plaintext, associatedData) {
      const nonce = cryptoModule.randomBytes(NONCE_LENGTH);
      const cipher = cryptoModule.createCipheriv(CIPHER_NAME, key, nonce);
      cipher.setAAD(associatedData);
      const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return bufferClass.concat(parts);
    },
    decrypt(key, ciphertext, associatedData) {
      // setAuthTag accepts short tags, so the length is checked here.
      if (ciphertext.length < NONCE_LENGTH + TAG_LENGTH) {
        throw new Error(`ciphertext of ${ciphertext.length} bytes cannot hold a nonce and a tag`);
      }
      const tagOffset = ciphertext.length - TAG_LENGTH;
      const nonce = ciphertext.subarray(0, NONCE_LENGTH);
      const decipher = cryptoModule.createDecipheriv(CIPHER_NAME, key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.subarray(tagOffset));
      const plaintext = decipher.update(ciphertext.subarray(NONCE_LENGTH, tagOffset));
      return bufferClass.concat([plaintext, decipher.final()]);
    },
    computeHmac: (key, message) => cryptoModule.createHmac('sha256', key).update(message).digest(),
    deriveSubkey: (key, label) =>
      new Uint8Array(cryptoModule.hkdfSync('sha256', key, new Uint8Array(), label, SUBKEY_LENGTH)),
    derivePasswordKey,
    areBytesEqual: (left, right) =>
      left.length === right.length && cryptoModule.timingSafeEqual(left, right),
    toBytes: (text, encoding) => bufferClass.from(text, encoding),
    toText: (bytes, encoding) =>
      bufferClass.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString(encoding),
  };
}
