import { useSyncOverview, type SyncOverview } from '@daykeep/state/account';
import { useFormatter, useNow, useRuntime } from '@daykeep/state/app';
import { syncRequested } from '@daykeep/state/sync';
import { useSnackbar, type Action } from '@daykeep/ui';
import { useState } from 'react';
import { useDeletedAccountChoice } from '../account/useDeletedAccountChoice';
import { useAppNavigation } from '../navigation/hooks';
import {
  describeSync,
  SYNC_PROBLEMS,
  type SyncDescription,
  type SyncProblem,
} from './describeSync';

interface SyncStatusView extends SyncOverview, SyncDescription {
  /** Such as "5 minutes ago". */
  lastSyncText: string;
  problem?: SyncProblem & { action: Action };
  /** True while a sync that the user asked for is running. */
  isRequested: boolean;
  requestSync(): Promise<void>;
}

export function useSyncStatus(): SyncStatusView {
  const overview = useSyncOverview();
  const now = useNow();
  const { formatTimeAgo } = useFormatter();
  const { synchronize, store, database } = useRuntime();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const offerEraseOrKeep = useDeletedAccountChoice();
  const [isRequested, setRequested] = useState(false);
  const { condition, lastSyncAt } = overview;

  async function requestSync(): Promise<void> {
    if (isRequested) return;
    setRequested(true);
    const status = await synchronize();
    // The file uploader retries on this action.
    const hasPendingFiles = database.blobUploads.list().length > 0;
    if (hasPendingFiles) store.dispatch(syncRequested());
    setRequested(false);
    if (status === 'synced' && !hasPendingFiles) showSnackbar({ message: 'Synced' });
    else if (status === 'offline')
      showSnackbar({ message: 'You’re offline. Daykeep will sync when you reconnect.' });
  }

  function resolveProblem(): void {
    if (condition === 'signInRequired') navigation.navigate('RenewSignIn');
    else if (condition === 'codeRequired') navigation.navigate('ConfirmAppPassword');
    else if (condition === 'accountDeleted') void offerEraseOrKeep();
    else void requestSync();
  }

  const problem = SYNC_PROBLEMS[condition];
  const lastSyncText = lastSyncAt === null ? 'not yet' : formatTimeAgo(lastSyncAt, now);
  return {
    ...overview,
    ...describeSync(overview, lastSyncText),
    lastSyncText,
    problem: problem && {
      ...problem,
      action: { label: isRequested ? 'Retrying…' : problem.actionLabel, onPress: resolveProblem },
    },
    isRequested,
    requestSync,
  };
}
