import { and, eq } from 'drizzle-orm';
import type { Executor } from './connection';
import { signInCodes } from './tables';

type SignInCode = typeof signInCodes.$inferSelect;

export type CodeStatus = 'valid' | 'expired' | 'invalid';

/** Replaces the address's previous code. */
export async function saveSignInCode(executor: Executor, code: SignInCode): Promise<void> {
  await executor
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: code });
}

/** Deletes the code if it is valid, so that only one caller sees it as such. */
export async function consumeSignInCode(
  transaction: Executor,
  { emailHash, codeHash }: Omit<SignInCode, 'expiresAt'>,
  nowMs: number,
): Promise<CodeStatus> {
  const matchesCode = and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash));
  const [row] = await transaction.select().from(signInCodes).where(matchesCode).for('update');
  if (!row) return 'invalid';
  if (row.expiresAt.getTime() <= nowMs) return 'expired';
  await transaction.delete(signInCodes).where(matchesCode);
  return 'valid';
}
