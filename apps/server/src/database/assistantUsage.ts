import { and, eq, lt, sql } from 'drizzle-orm';
import type { Executor } from './connection';
import { assistantUsage } from './tables';

/** Counts one request atomically. Returns the day's count, or undefined if it was at the limit. */
export async function reserveAssistantRequest(
  executor: Executor,
  ownerId: string,
  day: string,
  maxRequestCount: number,
): Promise<number | undefined> {
  const [row] = await executor
    .insert(assistantUsage)
    .values({ ownerId, day, requestCount: 1 })
    .onConflictDoUpdate({
      target: [assistantUsage.ownerId, assistantUsage.day],
      set: { requestCount: sql`${assistantUsage.requestCount} + 1` },
      setWhere: lt(assistantUsage.requestCount, maxRequestCount),
    })
    .returning();
  return row?.requestCount;
}

export async function refundAssistantRequest(
  executor: Executor,
  ownerId: string,
  day: string,
): Promise<void> {
  await executor
    .update(assistantUsage)
    .set({ requestCount: sql`${assistantUsage.requestCount} - 1` })
    .where(and(eq(assistantUsage.ownerId, ownerId), eq(assistantUsage.day, day)));
}

export async function deleteAssistantUsage(executor: Executor, ownerId: string): Promise<void> {
  await executor.delete(assistantUsage).where(eq(assistantUsage.ownerId, ownerId));
}
