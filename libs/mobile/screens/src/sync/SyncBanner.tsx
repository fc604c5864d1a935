import { formatCount } from '@daykeep/domain/text';
import { Banner } from '@daykeep/ui';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useSyncStatus } from './useSyncStatus';

/** Shown only for a problem or during the first sync. */
export function SyncBanner(): ReactNode {
  const { condition, problem, pulledRecordCount, pendingRecordCount } = useSyncStatus();
  if (problem) {
    const { title, message, action } = problem;
    return (
      <Banner tone="warning" icon={CloudAlert} title={title} message={message} action={action} />
    );
  }
  if (condition !== 'firstSync') return null;
  return (
    <Banner
      icon={CloudDownload}
      title="Syncing for the first time"
      message={`${describeProgress(pulledRecordCount, pendingRecordCount)} You can use Daykeep meanwhile.`}
    />
  );
}

function describeProgress(pulledCount: number, pendingCount: number): string {
  if (pulledCount > 0) return `${formatCount(pulledCount, 'item')} downloaded so far.`;
  if (pendingCount > 0) return `${formatCount(pendingCount, 'item')} left to upload.`;
  return 'Looking for your data.';
}
