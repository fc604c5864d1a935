import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoModule } from '../../../apps/mobile/src/adapters/createCryptoService';

const TAG_LENGTH = 16;

/** noble's GCM is not incremental, so `update` buffers the input and `final` returns the output. */
abstract class BufferedGcmStream {
  protected readonly inputParts: Uint8Array[] = [];
  protected authTag: Uint8Array = new Uint8Array();
  private associatedData: Uint8Array = new Uint8Array();

  constructor(
    private readonly key: Uint8Array,
    private readonly nonce: Uint8Array,
  ) {}

  setAAD(associatedData: Uint8Array): void {
    this.associatedData = associatedData;
  }

  update(data: Uint8Array): Uint8Array {
    this.inputParts.push(data);
    return new Uint8Array();
  }

  protected createCipher(): ReturnType<typeof gcm> {
    return gcm(this.key, this.nonce, this.associatedData);
  }
}

class GcmCipher extends BufferedGcmStream {
  final(): Uint8Array {
    const output = this.createCipher().encrypt(concatBytes(...this.inputParts));
    this.authTag = output.subarray(-TAG_LENGTH);
    return output.subarray(0, -TAG_LENGTH);
  }

  getAuthTag(): Uint8Array {
    return this.authTag;
  }
}

class GcmDecipher extends BufferedGcmStream {
  setAuthTag(authTag: Uint8Array): void {
    this.authTag = authTag;
  }

  final(): Uint8Array {
    return this.createCipher().decrypt(concatBytes(...this.inputParts, this.authTag));
  }
}

/** The app's subset of `node:crypto`. Web Crypto cannot serve, because it is asynchronous. */
export const browserCryptoModule: CryptoModule = {
  randomBytes,
  randomUUID: () => crypto.randomUUID(),
  createCipheriv: (_name, key, nonce) => new GcmCipher(key, nonce),
  createDecipheriv: (_name, key, nonce) => new GcmDecipher(key, nonce),
  createHmac: (_name, key) => hmac.create(sha256, key),
  hkdfSync: (_name, key, salt, info, byteCount) =>
    hkdf(sha256, key, salt, utf8ToBytes(info), byteCount),
  timingSafeEqual: equalBytes,
};
