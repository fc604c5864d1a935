import type { Argon2Parameters } from '@daykeep/core/platform';
import QuickCrypto from 'react-native-quick-crypto';
import { createCryptoService } from './createCryptoService';

const KEY_LENGTH = 32;

function derivePasswordKey(
  password: Uint8Array,
  salt: Uint8Array,
  { memoryKib, passes, parallelism }: Argon2Parameters,
): Promise<Uint8Array> {
  const parameters = {
    message: password,
    nonce: salt,
    memory: memoryKib,
    passes,
    parallelism,
    tagLength: KEY_LENGTH,
  };
  return new Promise((resolve, reject) => {
    QuickCrypto.argon2('argon2id', parameters, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export const quickCryptoService = createCryptoService(
  QuickCrypto,
  QuickCrypto.Buffer,
  derivePasswordKey,
);
