import { z } from 'zod';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const profileSchema = z.looseObject({ currency: z.string().regex(/^[A-Z]{3}$/) });
export type Profile = RecordWith<typeof profileSchema>;

export const profileDefinition = defineRecord({ schema: profileSchema, getIdentity: () => [] });
