import type { CreatedBackup } from '@daykeep/core/backup';
import { useRuntime } from '@daykeep/state/app';
import { syncAndCreateBackup } from '@daykeep/state/backup';
import { useStoredValue } from '@daykeep/state/device';
import type { ReactNode } from 'react';
import { AppPasswordForm } from '../common/AppPasswordForm';
import { StepScreen } from '../entry/StepScreen';
import { useLeaveScreen } from '../settings/useLeaveScreen';
import { JobProgressStep, type JobTexts } from './JobProgressStep';
import { SaveBackupStep } from './SaveBackupStep';
import { useBackupJob } from './useBackupJob';

const JOB_TEXTS: JobTexts = {
  title: 'Backing up',
  description: 'Keep Daykeep open until this is done.',
  failureTitle: 'No backup was made',
  storageMessage: 'Couldn’t write the backup. Free up some space on this phone and try again.',
};

export function CreateBackupScreen(): ReactNode {
  const runtime = useRuntime();
  const leaveScreen = useLeaveScreen();
  const { bundle } = useStoredValue(runtime.database.keys);
  const [job, startJob] = useBackupJob<CreatedBackup>();

  if (job?.status === 'done') return <SaveBackupStep backup={job.result} onClose={leaveScreen} />;
  if (job) return <JobProgressStep job={job} texts={JOB_TEXTS} onCancel={leaveScreen} />;
  return (
    <StepScreen
      title="Back up"
      description="Enter your app password. You’ll need this same one to open the backup, even if you change it later."
      onBack={leaveScreen}
    >
      <AppPasswordForm
        bundle={bundle}
        submitLabel="Make backup"
        onVerified={({ vaultKey }) =>
          startJob((options) => syncAndCreateBackup(runtime, { bundle, vaultKey }, options))
        }
      />
    </StepScreen>
  );
}
