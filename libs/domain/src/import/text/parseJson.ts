import { EXPORT_JSON_FORMAT } from '../../exports';
import { ImportError, type Steps } from '../importTypes';

const WINDOW_LENGTH = 64 * 1024;
/** The start of one of Daykeep's exports, whose last member is `rows`. */
const EXPORT_START = new RegExp(
  `^\\s*\\{\\s*"format":\\s*"${EXPORT_JSON_FORMAT}",\\s*"version":\\s*1,[^{]*"rows":\\s*\\[`,
);
const EXPORT_END = /\}\s*\]\s*\}\s*$/;
const END_LENGTH = 100;
/** Rows hold no objects and a JSON string holds no line break, so this occurs only between rows. */
const ROW_BOUNDARY = '},\n';

function parseText<Value>(text: string): Value {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('This JSON file is damaged or cut off. Export it again.');
  }
}

/** `JSON.parse` cannot be paused, so it is given the rows of a Daykeep export in windows. */
export function* parseJson(text: string): Steps<Record<string, unknown>> {
  const start = EXPORT_END.test(text.slice(-END_LENGTH)) && EXPORT_START.exec(text)?.[0];
  if (!start) return parseText(text);
  const rows: unknown[] = [];
  let offset = start.length;
  for (;;) {
    const braceOffset = text.indexOf(ROW_BOUNDARY, offset + WINDOW_LENGTH);
    if (braceOffset < 0) break;
    rows.push(...parseText<unknown[]>(`[${text.slice(offset, braceOffset + 1)}]`));
    offset = braceOffset + ROW_BOUNDARY.length;
    yield;
  }
  const json = parseText<{ rows: unknown[] }>(start + text.slice(offset));
  return { ...json, rows: rows.concat(json.rows) };
}
