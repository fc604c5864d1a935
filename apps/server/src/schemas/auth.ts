import { z } from 'zod';
import { uuidSchema } from './common';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email)
  .meta({ description: 'Trimmed and lower-cased by the server.' });

/** A fresh sign-in code. Any string passes, so that a wrong or missing one is `invalid_code`. */
export const confirmationCodeSchema = z.string().max(64).optional();

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().regex(/^\d{6}$/),
});

export const refreshTokenRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const authSessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), ownerId: uuidSchema })
  .meta({ id: 'AuthSession' });

export type AuthSession = z.infer<typeof authSessionSchema>;
