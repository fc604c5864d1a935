import type { Argon2Parameters, CryptoService } from '../platform';

// The PIN gates the interface and encrypts nothing, so its hash favours a quick unlock.
const PIN_KDF_PARAMETERS: Argon2Parameters = { memoryKib: 8192, passes: 2, parallelism: 1 };
const SALT_LENGTH = 16;

export interface PinHash {
  hash: string;
  salt: string;
  digitCount: number;
}

export async function createPinHash(crypto: CryptoService, pin: string): Promise<PinHash> {
  const salt = crypto.toText(crypto.getRandomBytes(SALT_LENGTH), 'base64');
  const hash = crypto.toText(await hashPin(crypto, pin, salt), 'base64');
  return { hash, salt, digitCount: pin.length };
}

export async function verifyPin(
  crypto: CryptoService,
  { hash, salt }: PinHash,
  pin: string,
): Promise<boolean> {
  return crypto.areBytesEqual(await hashPin(crypto, pin, salt), crypto.toBytes(hash, 'base64'));
}

function hashPin(crypto: CryptoService, pin: string, salt: string): Promise<Uint8Array> {
  const saltBytes = crypto.toBytes(salt, 'base64');
  return crypto.derivePasswordKey(crypto.toBytes(pin, 'utf8'), saltBytes, PIN_KDF_PARAMETERS);
}
