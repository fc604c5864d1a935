import { eq } from 'drizzle-orm';
import type { Executor } from './connection';
import { owners, sessions } from './tables';

type Session = typeof sessions.$inferSelect;

export async function insertSession(executor: Executor, session: Session): Promise<void> {
  await executor.insert(sessions).values(session);
}

export async function findSession(
  executor: Executor,
  refreshTokenHash: string,
): Promise<(Session & { isAccountDeleted: boolean }) | undefined> {
  const [row] = await executor
    .select({ session: sessions, email: owners.email })
    .from(sessions)
    .innerJoin(owners, eq(owners.id, sessions.ownerId))
    .where(eq(sessions.refreshTokenHash, refreshTokenHash));
  return row && { ...row.session, isAccountDeleted: row.email === null };
}

export async function extendSession(
  executor: Executor,
  refreshTokenHash: string,
  expiresAt: Date,
): Promise<void> {
  await executor
    .update(sessions)
    .set({ expiresAt })
    .where(eq(sessions.refreshTokenHash, refreshTokenHash));
}

export async function deleteSession(executor: Executor, refreshTokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.refreshTokenHash, refreshTokenHash));
}
