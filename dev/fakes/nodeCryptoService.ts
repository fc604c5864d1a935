import nodeCrypto from 'node:crypto';
import { createCryptoService } from '../../apps/mobile/src/adapters/createCryptoService';
import { derivePasswordKeyWithWasm } from './derivePasswordKeyWithWasm';

/** The phone's crypto adapter on Node's implementation. */
export const nodeCryptoService = createCryptoService(nodeCrypto, Buffer, derivePasswordKeyWithWasm);
