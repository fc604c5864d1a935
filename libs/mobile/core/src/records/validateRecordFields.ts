import { parseRecordFields, type RecordFields, type RecordType } from '@daykeep/domain/records';
import type { CryptoService } from '../platform';

/** The server's 4 MiB ciphertext limit, less room for the format header, nonce and tag. */
const MAX_FIELDS_BYTES = 4 * 1024 * 1024 - 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** `message` is written for users. */
export class RecordValidationError extends Error {}

/** Returns `fields` with defaults applied. Throws `RecordValidationError`. */
export function validateRecordFields(
  crypto: CryptoService,
  type: RecordType,
  fields: unknown,
): RecordFields {
  const result = parseRecordFields(type, fields);
  if (!result.success) throw new RecordValidationError(result.error.issues[0]?.message);

  const json = JSON.stringify(result.data);
  const couldBeTooLarge = json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_FIELDS_BYTES;
  if (couldBeTooLarge && crypto.toBytes(json, 'utf8').length > MAX_FIELDS_BYTES) {
    throw new RecordValidationError('This is too long to save. Shorten it and try again.');
  }
  return result.data;
}
