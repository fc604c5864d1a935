import { MIN_APP_PASSWORD_LENGTH } from '@daykeep/core/keys';
import { z } from 'zod';

export const newAppPasswordSchema = z
  .object({
    appPassword: z
      .string()
      .refine(
        (text) => Array.from(text.normalize('NFKC')).length >= MIN_APP_PASSWORD_LENGTH,
        `Use at least ${MIN_APP_PASSWORD_LENGTH} characters.`,
      ),
    confirmation: z.string(),
  })
  .refine(({ appPassword, confirmation }) => appPassword === confirmation, {
    path: ['confirmation'],
    message: 'The two passwords don’t match.',
  });
