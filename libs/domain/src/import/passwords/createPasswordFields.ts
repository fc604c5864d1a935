import { getSiteHost, parseTotp, passwordFieldsSchema, type PasswordFields } from '../../passwords';

export const DELETED_ENTRY_REASON = 'It was in the other app’s trash.';

export interface PasswordSource extends PasswordFields {
  /** Labels and values that Daykeep has no field for. */
  extraFields: [string, string][];
}

export function getPasswordTitle({
  title,
  site,
  username,
}: Pick<PasswordFields, 'title' | 'site' | 'username'>): string {
  return title.trim() || getSiteHost(site) || site.trim() || username.trim() || 'Untitled';
}

/** Throws a `ZodError` rather than shorten a value. */
export function createPasswordFields({ extraFields, ...fields }: PasswordSource): PasswordFields {
  const isTotpValid = parseTotp(fields.totp) !== null;
  const extraLines = [...extraFields, ['One-time code key', isTotpValid ? '' : fields.totp]]
    .filter(([, value]) => value)
    .map(([label, value]) => (label ? `${label}: ${value}` : value));
  return passwordFieldsSchema.parse({
    ...fields,
    title: getPasswordTitle(fields),
    totp: isTotpValid ? fields.totp : '',
    note: [fields.note, extraLines.join('\n')].filter(Boolean).join('\n\n'),
  });
}
