import type { SyncSettings } from '@daykeep/core/database';
import type { SyncSliceState } from '../sync';
import type { UploadsState } from '../vault';

const PROBLEMS = [
  'signInRequired',
  'accountDeleted',
  'storageFull',
  'codeRequired',
  'failed',
] as const;

export type SyncCondition =
  | (typeof PROBLEMS)[number]
  | 'offline'
  | 'offlineOnly'
  | 'turnedOff'
  /** No cycle has completed on this device yet. */
  | 'firstSync'
  | 'working';

/** What the user is told. A problem stays in view while it is retried, so nothing flickers. */
export function getSyncCondition(
  { account, syncEnabled, lastSyncAt }: SyncSettings,
  { lastOutcome, pulledRecordCount }: Pick<SyncSliceState, 'lastOutcome' | 'pulledRecordCount'>,
  isConnected: boolean,
  uploadFailure: UploadsState['failure'],
): SyncCondition {
  if (!account) return 'offlineOnly';
  if (!syncEnabled) return 'turnedOff';
  if (!isConnected) return 'offline';
  // A download in progress shows that the last problem is over.
  const problem = pulledRecordCount === 0 && PROBLEMS.find((status) => status === lastOutcome);
  return problem || uploadFailure || (lastSyncAt === null ? 'firstSync' : 'working');
}
