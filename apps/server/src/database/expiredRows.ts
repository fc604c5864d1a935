import { and, inArray, isNotNull, lt } from 'drizzle-orm';
import { DAY_MS } from '../sync/limits';
import type { Executor } from './connection';
import { assistantUsage, owners, rateLimitEvents, sessions, signInCodes } from './tables';

export async function deleteExpiredRows(executor: Executor, now: Date): Promise<void> {
  const yesterday = new Date(now.getTime() - DAY_MS);
  await executor.delete(rateLimitEvents).where(lt(rateLimitEvents.expiresAt, now));
  // Kept for a day, to tell an expired code from a wrong one.
  await executor.delete(signInCodes).where(lt(signInCodes.expiresAt, yesterday));
  await executor
    .delete(assistantUsage)
    .where(lt(assistantUsage.day, yesterday.toISOString().slice(0, 10)));

  // A deleted account's sessions stay, so that a device learns of the deletion however late.
  const activeOwnerIds = executor
    .select({ id: owners.id })
    .from(owners)
    .where(isNotNull(owners.email));
  await executor
    .delete(sessions)
    .where(and(lt(sessions.expiresAt, now), inArray(sessions.ownerId, activeOwnerIds)));
}
