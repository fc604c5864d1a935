import type { PushEnvelope, StoredEnvelope } from '../schemas/sync';
import { CONFLICT_COPY_TYPES } from './recordTypes';

export type RecordVersion = PushEnvelope | StoredEnvelope;

export type Resolution =
  /** The pushed version is the stored one. */
  | { kind: 'retry' }
  | { kind: 'pushedWins'; versionToCopy?: RecordVersion }
  | { kind: 'storedWins'; storedRecord: StoredEnvelope; versionToCopy?: RecordVersion };

/** ISO 8601 UTC times of equal precision sort as strings. */
function isLaterVersion(first: RecordVersion, second: RecordVersion): boolean {
  return first.updatedAt === second.updatedAt
    ? first.versionId > second.versionId
    : first.updatedAt > second.updatedAt;
}

function getVersionToCopy(loser: RecordVersion): RecordVersion | undefined {
  return loser.deletedAt === null && CONFLICT_COPY_TYPES.includes(loser.type) ? loser : undefined;
}

/** Decides which of a pushed and a stored version wins, and whether the loser is kept. */
export function resolveVersions(
  pushed: PushEnvelope,
  stored: StoredEnvelope | undefined,
): Resolution {
  if (stored === undefined) return { kind: 'pushedWins' };
  if (pushed.versionId === stored.versionId) return { kind: 'retry' };
  // A late retry: another device has already edited on top of the pushed version.
  if (pushed.versionId === stored.baseVersionId)
    return { kind: 'storedWins', storedRecord: stored };
  if (pushed.baseVersionId === stored.versionId) return { kind: 'pushedWins' };

  return isLaterVersion(pushed, stored)
    ? { kind: 'pushedWins', versionToCopy: getVersionToCopy(stored) }
    : { kind: 'storedWins', storedRecord: stored, versionToCopy: getVersionToCopy(pushed) };
}
