import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import type { Steps } from '../importTypes';

const CHUNK_BYTES = 16 * 1024;
/** chardet scores a sample for 27 encodings in one call, at about 10 ms a KiB on Hermes. */
const SAMPLE_BYTES = 1024;
/** chardet's score for UTF-8 when the sample has no invalid sequence. */
const VALID_UTF8_CONFIDENCE = 80;
const MIN_CONFIDENCE = 50;

/** `findIndex` makes a call for each byte. */
function findNonAsciiIndex(bytes: Uint8Array): number {
  for (let index = 0; index < bytes.length; index++) {
    if ((bytes[index] as number) > 127) return index;
  }
  return -1;
}

/** The sample starts shortly before the first non-ASCII byte, as ASCII tells encodings nothing. */
function* detectEncoding(bytes: Uint8Array): Steps<string> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const index = findNonAsciiIndex(bytes.subarray(offset, offset + CHUNK_BYTES));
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
  yield;
  const decoder = iconv.getDecoder(iconv.encodingExists(encoding) ? encoding : 'windows-1252');
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield;
    parts.push(decoder.write(Buffer.from(bytes.subarray(offset, offset + CHUNK_BYTES))));
  }
  parts.push(decoder.end() ?? '');
  yield;
  return parts.join('');
}
