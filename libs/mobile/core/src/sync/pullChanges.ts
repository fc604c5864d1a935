import type { PullResponse } from '@daykeep/api-client';
import { yieldToEventLoop } from '../scheduling';
import { applyEnvelope } from './applyEnvelope';
import { beginRestoreRecovery, reconcileEnvelope } from './restoreRecovery';
import { updateServerOffset, type SyncContext } from './SyncContext';

export interface PullSummary {
  keyRevision: number;
  /** Records were marked for a resend to a restored server. */
  wasServerRestored: boolean;
}

/** Pulls every page after the cursor. `onProgress` is called between pages. */
export async function pullChanges(
  context: SyncContext,
  onProgress: (pulledRecordCount: number) => void,
): Promise<PullSummary> {
  const { transport, checkpoint } = context;
  let pulledRecordCount = 0;
  let page = await transport.pullRecords(checkpoint.get().cursor);
  for (;;) {
    updateServerOffset(context, page.serverTime);
    const knownEpoch = checkpoint.get().syncEpoch;
    if (knownEpoch !== null && knownEpoch !== page.syncEpoch) {
      await beginRestoreRecovery(context, page.syncEpoch);
      page = await transport.pullRecords(0);
      continue;
    }
    if (!page.hasMore) break;
    pulledRecordCount += page.records.length;
    page = await savePageAndPullNext(context, page);
    onProgress(pulledRecordCount);
  }
  await savePage(context, page);
  const wasServerRestored = checkpoint.get().cursorBeforeRestore !== null;
  if (wasServerRestored || checkpoint.get().basesAheadOfCursor) {
    checkpoint.update({ cursorBeforeRestore: null, basesAheadOfCursor: null });
  }
  return { keyRevision: page.keyRevision, wasServerRestored };
}

/** The next page downloads while this one is decrypted. Both settle before an error is thrown. */
async function savePageAndPullNext(
  context: SyncContext,
  page: PullResponse,
): Promise<PullResponse> {
  const nextPage = context.transport.pullRecords(page.nextCursor);
  // The request leaves only once this task ends.
  const savedPage = yieldToEventLoop().then(() => savePage(context, page));
  await Promise.allSettled([nextPage, savedPage]);
  await savedPage;
  return nextPage;
}

/** Saves the records, then the cursor, so that a crash repeats a page and never skips one. */
async function savePage(context: SyncContext, page: PullResponse): Promise<void> {
  const { store, checkpoint } = context;
  const { cursor, syncEpoch, cursorBeforeRestore } = checkpoint.get();
  if (syncEpoch === null) checkpoint.update({ syncEpoch: page.syncEpoch });
  await store.forEachInBatches(page.records, (envelope) => {
    if (cursorBeforeRestore === null) applyEnvelope(context, envelope);
    else reconcileEnvelope(context, envelope, cursorBeforeRestore);
  });
  if (page.nextCursor !== cursor) checkpoint.update({ cursor: page.nextCursor });
}
