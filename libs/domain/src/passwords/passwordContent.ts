import { z } from 'zod';
import { createTextSchema, createTitleSchema } from '../records/fieldSchemas';
import { parseTotp } from './totp';

export const MAX_EARLIER_PASSWORD_COUNT = 20;

/** Only the title is trimmed: spaces can be part of a credential. */
export const passwordFieldsSchema = z.object({
  title: createTitleSchema(200, 'Give the password a title.'),
  username: createTextSchema(500).default(''),
  password: createTextSchema(1000).default(''),
  site: createTextSchema(2000).default(''),
  note: createTextSchema(20_000).default(''),
  /** A base32 secret or an `otpauth://totp/` URI. */
  totp: createTextSchema(2000)
    .refine(
      (text) => text.trim() === '' || parseTotp(text) !== null,
      'Enter the setup key or the otpauth:// link that the site shows.',
    )
    .default(''),
  isFavorite: z.boolean().default(false),
});
export type PasswordFieldsInput = z.input<typeof passwordFieldsSchema>;
export type PasswordFields = z.output<typeof passwordFieldsSchema>;

export interface EarlierPassword {
  password: string;
  replacedAt: string;
}

/** The plaintext of `passwordCipher`, as JSON. Times are ISO 8601 in UTC. */
export interface PasswordContent extends PasswordFields {
  passwordChangedAt: string;
  /** Newest first. */
  earlierPasswords: EarlierPassword[];
}

export function createPasswordContent(fields: PasswordFields, time: string): PasswordContent {
  return { ...fields, passwordChangedAt: time, earlierPasswords: [] };
}

/** A replaced password moves to `earlierPasswords`. Fields of later versions are kept. */
export function applyPasswordChanges(
  content: PasswordContent,
  changes: Partial<PasswordFields>,
  time: string,
): PasswordContent {
  const editedContent = { ...content, ...changes };
  if (editedContent.password === content.password) return editedContent;
  const replacedPasswords = content.password
    ? [{ password: content.password, replacedAt: time }]
    : [];
  const earlierPasswords = [...replacedPasswords, ...content.earlierPasswords];
  return {
    ...editedContent,
    passwordChangedAt: time,
    earlierPasswords: earlierPasswords.slice(0, MAX_EARLIER_PASSWORD_COUNT),
  };
}
