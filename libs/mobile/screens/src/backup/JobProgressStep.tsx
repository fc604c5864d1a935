import { BackupError, type BackupStage } from '@daykeep/core/backup';
import { Banner, Button } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { ProgressCard } from '../common/ProgressCard';
import { StepScreen } from '../entry/StepScreen';
import { getBackupErrorMessage } from './backupErrorMessages';
import type { UnfinishedJob } from './useBackupJob';

const STAGE_LABELS: Record<BackupStage, string> = {
  downloading: 'Downloading your files',
  writing: 'Encrypting your data',
  verifying: 'Checking the backup',
  restoring: 'Restoring your data',
};

export interface JobTexts {
  title: string;
  description: string;
  failureTitle: string;
  storageMessage: string;
}

interface JobProgressStepProps {
  job: UnfinishedJob;
  texts: JobTexts;
  onCancel: () => void;
}

export function JobProgressStep({ job, texts, onCancel }: JobProgressStepProps): ReactNode {
  if (job.status === 'failed') {
    // The same file would be refused again.
    const canRetry = !(job.error instanceof BackupError);
    return (
      <StepScreen
        title={texts.failureTitle}
        onBack={onCancel}
        footer={
          <>
            {canRetry && <Button label="Try again" onPress={job.retry} />}
            <Button label="Close" variant="secondary" onPress={onCancel} />
          </>
        }
      >
        <Banner
          tone="error"
          title={canRetry ? undefined : 'Nothing was changed'}
          message={getBackupErrorMessage(job.error, texts.storageMessage)}
        />
      </StepScreen>
    );
  }
  const label = job.stage ? STAGE_LABELS[job.stage] : 'Getting ready';
  return (
    <StepScreen
      title={texts.title}
      description={texts.description}
      onBack={onCancel}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <ProgressCard label={label} percent={job.percent} />
    </StepScreen>
  );
}
