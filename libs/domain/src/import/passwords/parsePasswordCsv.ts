import type { PasswordFields } from '../../passwords';
import { collectItems } from '../collectItems';
import { ImportError, type ParsedItems, type Steps } from '../importTypes';
import { findHeaderIndex, normalizeHeader, type CsvRow } from '../text/parseCsv';
import { parseSpacedCsv } from '../text/parseSpacedCsv';
import {
  createPasswordFields,
  DELETED_ENTRY_REASON,
  getPasswordTitle,
  type PasswordSource,
} from './createPasswordFields';
import { AMBIGUOUS_SPACE_REASON, resolveLeadingSpaces } from './resolveLeadingSpaces';

const FIELD_HEADERS = {
  title: /^(title|name|account|itemname)$/,
  username: /^((login)?username|login(name)?|user|email)$/,
  password: /^(login)?password$/,
  site: /^((login)?ur[il]s?|website|site)$/,
  note: /^(notes?|notesplain|extra|comments?)$/,
  totp: /^((login)?totp|otp(auth|secret|url)?|onetimepassword)$/,
  favorite: /^(favou?rite|fav)$/,
};
/** The other app's bookkeeping, which means nothing to the user. */
const IGNORED_HEADERS =
  /^(type|reprompt|icon|guid|uuid|formactionorigin|time(created|lastused|passwordchanged)|lastmodified|created)$/;
const TRASH_GROUP =
  /^([^/]*\/)?(recycle bin|trash|papierkorb|corbeille|papelera|cestino|prullenbak)(\/|$)/i;
/** LastPass writes these for a secure note and for an entry without a site. */
const PLACEHOLDER_SITE = /^https?:\/\/(sn)?$/;

const removeSpaces = (name: string): string => name.replaceAll(' ', '');

export function findPasswordHeaderIndex(rows: readonly CsvRow[]): number {
  return findHeaderIndex(
    rows,
    (names) =>
      names.length > 1 && names.some((name) => FIELD_HEADERS.password.test(removeSpaces(name))),
  );
}

/** Cells are not trimmed or unescaped, so secrets arrive exactly as written. */
export function* parsePasswordCsv(text: string): Steps<ParsedItems<PasswordFields>> {
  const fileRows = yield* parseSpacedCsv(text);
  const headerIndex = findPasswordHeaderIndex(fileRows);
  const header = fileRows[headerIndex];
  if (!header) throw new Error('text has no header with a password column');
  const labels = header.cells.map((label) => label.trim());
  const names = labels.map((label) => removeSpaces(normalizeHeader(label)));
  const findColumn = (pattern: RegExp): number => names.findIndex((name) => pattern.test(name));
  const indexesByField = new Map(
    Object.entries(FIELD_HEADERS).map(([field, pattern]) => [field, findColumn(pattern)]),
  );
  const fieldIndexes = [...indexesByField.values()];
  const groupIndex = findColumn(/^group$/);

  function readSource({ cells }: CsvRow): PasswordSource {
    const getField = (field: keyof typeof FIELD_HEADERS): string =>
      cells[indexesByField.get(field) ?? -1] ?? '';
    const [site = '', ...otherSites] = getField('site')
      .trim()
      .split(/,(?=[a-z]+:\/\/)/);
    const extraFields = otherSites.map((otherSite): [string, string] => ['Other site', otherSite]);
    cells.forEach((cell, index) => {
      const name = names[index] ?? '';
      const isDefault =
        (name === 'archived' && /^false$/i.test(cell)) || (name === 'group' && cell === 'Root');
      if (fieldIndexes.includes(index) || IGNORED_HEADERS.test(name) || isDefault) return;
      extraFields.push([name === 'fields' ? '' : (labels[index] ?? ''), cell]);
    });
    return {
      title: getField('title'),
      username: getField('username'),
      password: getField('password'),
      site: PLACEHOLDER_SITE.test(site) ? '' : site,
      note: getField('note'),
      totp: getField('totp'),
      isFavorite: /^(1|true|yes)$/i.test(getField('favorite').trim()),
      extraFields,
    };
  }

  const headerText = labels.join();
  const rows = resolveLeadingSpaces(
    header,
    fileRows.slice(headerIndex + 1).filter(({ cells }) => cells.join() !== headerText),
    {
      passwordIndex: findColumn(FIELD_HEADERS.password),
      noteIndex: findColumn(FIELD_HEADERS.note),
    },
  );
  return yield* collectItems(
    rows,
    (row) => `Row ${row.rowNumber}: ${getPasswordTitle(readSource(row))}`,
    (row) => {
      if (TRASH_GROUP.test(row.cells[groupIndex] ?? ''))
        throw new ImportError(DELETED_ENTRY_REASON);
      if (row.cells.slice(labels.length).some(Boolean)) {
        throw new ImportError('It has more values than the file has columns.');
      }
      if (row.cells.length === 1) throw new ImportError('It has only one value.');
      if (row.isPasswordAmbiguous) throw new ImportError(AMBIGUOUS_SPACE_REASON);
      return createPasswordFields(readSource(row));
    },
  );
}
