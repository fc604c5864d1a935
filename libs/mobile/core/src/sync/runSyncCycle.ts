import { pullChanges } from './pullChanges';
import { pushChanges, type RejectionReason } from './pushChanges';
import type { SyncContext } from './SyncContext';

export interface SyncCycleResult {
  keyRevision: number;
  rejectionReasons: RejectionReason[];
}

/** Pushes, then pulls. Cycles on one context must not overlap. */
export async function runSyncCycle(
  context: SyncContext,
  onPullProgress: (pulledRecordCount: number) => void = () => {},
): Promise<SyncCycleResult> {
  // The first pull learns the epoch, and a recovery pull learns what a restored server lacks.
  const { syncEpoch, cursorBeforeRestore } = context.checkpoint.get();
  if (syncEpoch === null || cursorBeforeRestore !== null)
    await pullChanges(context, onPullProgress);

  const rejectionReasons = await pushChanges(context);
  const { keyRevision, wasServerRestored } = await pullChanges(context, onPullProgress);
  return wasServerRestored
    ? runSyncCycle(context, onPullProgress)
    : { keyRevision, rejectionReasons };
}
