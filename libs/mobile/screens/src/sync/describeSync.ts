import { formatCount } from '@daykeep/domain/text';
import type { SyncCondition, SyncOverview } from '@daykeep/state/account';
import type { ColorName, IconComponent } from '@daykeep/ui';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';

export interface SyncProblem {
  title: string;
  message: string;
  actionLabel: string;
}

export const SYNC_PROBLEMS: Partial<Record<SyncCondition, SyncProblem>> = {
  failed: {
    title: 'Couldn’t sync',
    message: 'Your changes are safe on this phone. Daykeep will keep trying.',
    actionLabel: 'Retry',
  },
  signInRequired: {
    title: 'Your sign-in has expired',
    message: 'Your changes are safe on this phone. They’ll sync once you sign in.',
    actionLabel: 'Sign in again',
  },
  storageFull: {
    title: 'Your account is full',
    message:
      'New changes stay on this phone. Deleting large files in the vault frees their space after 30 days.',
    actionLabel: 'Retry',
  },
  accountDeleted: {
    title: 'Your account was deleted',
    message: 'This phone has stopped syncing and still has its copy of your data.',
    actionLabel: 'Erase or keep',
  },
  codeRequired: {
    title: 'Confirm your app password',
    message:
      'The server went back to an earlier one. Confirm by email so that a new phone can use your current password.',
    actionLabel: 'Confirm',
  },
};

export interface SyncDescription {
  icon: IconComponent;
  color: ColorName;
  text: string;
}

/** Returns text such as "3 changes and 1 file", or an empty string. */
export function formatPendingCounts(recordCount: number, fileCount: number): string {
  return [
    recordCount && formatCount(recordCount, 'change'),
    fileCount && formatCount(fileCount, 'file'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** `lastSyncText` is such as "5 minutes ago". */
export function describeSync(overview: SyncOverview, lastSyncText: string): SyncDescription {
  const { condition, pulledRecordCount } = overview;
  const pendingText = formatPendingCounts(overview.pendingRecordCount, overview.pendingFileCount);
  const appendPending = (text: string): string =>
    pendingText ? `${text} · ${pendingText} waiting` : text;
  const problem = SYNC_PROBLEMS[condition];

  if (problem) return { icon: CloudAlert, color: 'warning', text: appendPending(problem.title) };
  if (condition === 'offlineOnly') {
    return { icon: Smartphone, color: 'textMuted', text: 'Offline only · kept on this phone' };
  }
  if (condition === 'turnedOff' || condition === 'offline') {
    const text = appendPending(condition === 'offline' ? 'Offline' : 'Sync is off');
    return { icon: CloudOff, color: 'textMuted', text };
  }
  if (pulledRecordCount > 0) {
    const text = `Downloading · ${formatCount(pulledRecordCount, 'item')} so far`;
    return { icon: CloudDownload, color: 'accent', text };
  }
  if (condition === 'firstSync' || pendingText) {
    return { icon: CloudUpload, color: 'accent', text: appendPending('Syncing') };
  }
  return { icon: CloudCheck, color: 'teal', text: `Synced ${lastSyncText} · end-to-end encrypted` };
}
