import { formatCount } from '@daykeep/domain/text';
import { Banner } from '@daykeep/ui';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useSyncStatus } from './useSyncStatus';

/** Shown only for a problem or during the first sync. */
export function SyncBanner(): ReactNode {
  const { condition, problem, pulledRecordCount } = useSyncStatus();
  if (problem) {
    const { title, message, action } = problem;
    return (
      <Banner tone="warning" icon={CloudAlert} title={title} message={message} action={action} />
    );
  }
  if (condition !== 'firstSync') return null;
  const progressText =
    pulledRecordCount > 0 ? `${formatCount(pulledRecordCount, 'item')} downloaded so far. ` : '';
  return (
    <Banner
      icon={CloudDownload}
      title="Syncing for the first time"
      message={`${progressText}You can use Daykeep meanwhile.`}
    />
  );
}
