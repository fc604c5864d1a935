import type { RestoreSummary } from '@daykeep/core/backup';
import { formatCount } from '@daykeep/domain/text';
import { Banner, Button, EmptyState, Screen, ScrollBody, type Action } from '@daykeep/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useScreenBackButton } from '../../common/useBackButton';

interface RestoreSummaryStepProps {
  summary: RestoreSummary;
  /** Follows the counts. */
  note?: string;
  action: Action;
}

export function RestoreSummaryStep({ summary, note, action }: RestoreSummaryStepProps): ReactNode {
  const { restoredCount, keptCount, conflictCopyCount, unreadableCount } = summary;
  const sentences = [
    restoredCount > 0 && `${formatCount(restoredCount, 'item')} restored.`,
    keptCount > 0 && `${formatCount(keptCount, 'item was', 'items were')} already up to date.`,
    note,
  ];
  useScreenBackButton(action.onPress);
  return (
    <Screen footer={<Button {...action} />}>
      <ScrollBody>
        <EmptyState
          icon={CircleCheck}
          color="success"
          title={restoredCount > 0 ? 'Backup restored' : 'Nothing new to restore'}
          message={sentences.filter(Boolean).join(' ')}
        />
        {conflictCopyCount > 0 && (
          <Banner
            tone="info"
            title={`${formatCount(conflictCopyCount, 'conflict copy', 'conflict copies')} kept`}
            message="The backup had newer versions than this phone. Look for “Conflict copy” in Notes, Passwords and Vault to see what was here."
          />
        )}
        {unreadableCount > 0 && (
          <Banner
            tone="warning"
            message={`${formatCount(unreadableCount, 'item needs', 'items need')} a newer version of Daykeep. Update the app and restore this backup again.`}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
