import { z } from 'zod';

/** Any version of UUID, in the lower case that PostgreSQL returns. */
export const uuidSchema = z
  .string()
  .regex(/^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/);

/** Exactly the output of `Date.prototype.toISOString`. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
