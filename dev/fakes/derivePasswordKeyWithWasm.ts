import type { CryptoService } from '@daykeep/core/platform';
import { argon2id } from 'hash-wasm';

/** Argon2id for Node 20 and browsers, neither of which has it built in. */
export const derivePasswordKeyWithWasm: CryptoService['derivePasswordKey'] = (
  password,
  salt,
  { memoryKib, passes, parallelism },
) =>
  argon2id({
    password,
    salt,
    memorySize: memoryKib,
    iterations: passes,
    parallelism,
    hashLength: 32,
    outputType: 'binary',
  });
