import { and, count, gt, inArray, min, sql } from 'drizzle-orm';
import type { Executor } from './connection';
import { rateLimitEvents } from './tables';

/** At most `maxCount` events for one key in any `windowMs`. */
export interface RateLimit {
  keyHash: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Locks the limits until the transaction ends, so that concurrent attempts are all counted.
 * Returns the milliseconds until every limit allows an event: 0 if they do now.
 */
export async function lockRateLimits(
  transaction: Executor,
  limits: RateLimit[],
  nowMs: number,
): Promise<number> {
  // A fixed lock order prevents deadlocks.
  const keyHashes = limits.map(({ keyHash }) => keyHash).sort();
  await transaction.execute(sql`
    select pg_advisory_xact_lock(hashtextextended(key_hash, 0))
    from unnest(${sql.param(keyHashes)}::text[]) as key_hash`);

  const rows = await transaction
    .select({
      keyHash: rateLimitEvents.keyHash,
      eventCount: count(),
      firstExpiry: min(rateLimitEvents.expiresAt),
    })
    .from(rateLimitEvents)
    .where(
      and(
        inArray(rateLimitEvents.keyHash, keyHashes),
        gt(rateLimitEvents.expiresAt, new Date(nowMs)),
      ),
    )
    .groupBy(rateLimitEvents.keyHash);

  const delaysMs = limits.map(({ keyHash, maxCount }) => {
    const row = rows.find((candidate) => candidate.keyHash === keyHash);
    return row?.firstExpiry && row.eventCount >= maxCount ? row.firstExpiry.getTime() - nowMs : 0;
  });
  return Math.max(...delaysMs);
}

export async function addRateLimitEvents(
  transaction: Executor,
  limits: RateLimit[],
  nowMs: number,
): Promise<void> {
  await transaction
    .insert(rateLimitEvents)
    .values(
      limits.map(({ keyHash, windowMs }) => ({ keyHash, expiresAt: new Date(nowMs + windowMs) })),
    );
}
