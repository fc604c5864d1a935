import { z } from 'zod';
import type { PasswordFields } from '../../passwords';
import { collectItems } from '../collectItems';
import { ImportError, type ParsedItems, type Steps } from '../importTypes';
import { normalizeHeader } from '../text/parseCsv';
import { createPasswordFields, DELETED_ENTRY_REASON } from './createPasswordFields';

const textSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) => String(value ?? ''));
const detailsSchema = z.record(z.string(), textSchema).nullish();

const itemSchema = z.object({
  name: textSchema,
  notes: textSchema,
  folderId: textSchema,
  deletedDate: textSchema,
  favorite: z.boolean().nullish(),
  login: z
    .object({
      username: textSchema,
      password: textSchema,
      totp: textSchema,
      uris: z.array(z.object({ uri: textSchema })).nullish(),
    })
    .nullish(),
  fields: z.array(z.object({ name: textSchema, value: textSchema })).nullish(),
  passwordHistory: z.array(z.object({ password: textSchema })).nullish(),
  card: detailsSchema,
  identity: detailsSchema,
  sshKey: detailsSchema,
});

function isItem(item: unknown): boolean {
  return typeof item === 'object' && item !== null && 'type' in item;
}

export const bitwardenExportSchema = z.object({
  folders: z.array(z.object({ id: textSchema, name: textSchema })).nullish(),
  // Each item is validated in a step of its own.
  items: z.custom<{ name?: unknown }[]>((items) => Array.isArray(items) && items.every(isItem)),
});

export function parseBitwardenJson({
  folders,
  items,
}: z.output<typeof bitwardenExportSchema>): Steps<ParsedItems<PasswordFields>> {
  const folderNamesById = new Map(folders?.map(({ id, name }) => [id, name]));
  return collectItems(
    items,
    ({ name }) => textSchema.safeParse(name).data || 'Untitled',
    (source) => {
      const { login, ...item } = itemSchema.parse(source);
      if (item.deletedDate) throw new ImportError(DELETED_ENTRY_REASON);
      const [site = '', ...otherSites] = login?.uris?.map(({ uri }) => uri) ?? [];
      const details = Object.entries({ ...item.card, ...item.identity, ...item.sshKey });
      const extraFields: [string, string][] = [];
      for (const [name, value] of details) extraFields.push([normalizeHeader(name), value]);
      for (const { name, value } of item.fields ?? []) extraFields.push([name, value]);
      for (const otherSite of otherSites) extraFields.push(['Other site', otherSite]);
      for (const { password } of item.passwordHistory ?? [])
        extraFields.push(['Earlier password', password]);
      extraFields.push(['Folder', folderNamesById.get(item.folderId) ?? '']);
      return createPasswordFields({
        title: item.name,
        username: login?.username ?? '',
        password: login?.password ?? '',
        totp: login?.totp ?? '',
        site,
        note: item.notes,
        isFavorite: item.favorite ?? false,
        extraFields,
      });
    },
  );
}
