import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import type { Steps } from '../importTypes';

const CHUNK_BYTES = 32 * 1024;
const SAMPLE_BYTES = 2048;
/** chardet's score for UTF-8 when the sample has no invalid sequence. */
const VALID_UTF8_CONFIDENCE = 80;
const MIN_CONFIDENCE = 50;

/** The sample starts shortly before the first non-ASCII byte, as ASCII tells encodings nothing. */
function* detectEncoding(bytes: Uint8Array): Steps<string> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const index = bytes.subarray(offset, offset + CHUNK_BYTES).findIndex((byte) => byte > 127);
    yield;
    if (index < 0) continue;
    const start = Math.max(0, offset + index - SAMPLE_BYTES / 8);
    const matches = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
    const match =
      matches.find(
        ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
      ) ?? matches.find(({ confidence }) => confidence >= MIN_CONFIDENCE);
    return match && match.name !== 'ISO-8859-1' ? match.name : 'windows-1252';
  }
  return 'UTF-8';
}

/** Removes a byte order mark. */
export function* decodeText(bytes: Uint8Array): Steps<string> {
  const encoding = yield* detectEncoding(bytes);
  const decoder = iconv.getDecoder(iconv.encodingExists(encoding) ? encoding : 'windows-1252');
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield;
    parts.push(decoder.write(Buffer.from(bytes.subarray(offset, offset + CHUNK_BYTES))));
  }
  return parts.join('') + (decoder.end() ?? '');
}
