import { hasOtherKeys, type RestoreRequest, type RestoreSummary } from '@daykeep/core/backup';
import { useRuntime } from '@daykeep/state/app';
import { syncAndRestoreBackup } from '@daykeep/state/backup';
import { useStoredValue } from '@daykeep/state/device';
import type { ReactNode } from 'react';
import { useVerifiedKeys } from '../../account/useVerifiedKeys';
import { AppPasswordForm } from '../../common/AppPasswordForm';
import { StepScreen } from '../../entry/StepScreen';
import { useLeaveScreen } from '../../settings/useLeaveScreen';
import { JobProgressStep, type JobTexts } from '../JobProgressStep';
import { useBackupJob } from '../useBackupJob';
import { BackupPasswordStep } from './BackupPasswordStep';
import { ChooseBackupStep } from './ChooseBackupStep';
import { RestoreSummaryStep } from './RestoreSummaryStep';
import { useBackupFile } from './useBackupFile';

const OUTCOME = {
  title: 'Your newer changes stay',
  description: 'What’s missing comes back, including things you’ve deleted since.',
};

const JOB_TEXTS: JobTexts = {
  title: 'Restoring',
  description: 'If you cancel, what’s restored so far stays. Restoring again adds the rest.',
  failureTitle: 'Couldn’t restore',
  storageMessage:
    'Free up some space on this phone and try again. Nothing is lost, and nothing will be added twice.',
};

/** Merges a backup into the active database. */
export function RestoreBackupScreen(): ReactNode {
  const runtime = useRuntime();
  const leaveScreen = useLeaveScreen();
  const { bundle } = useStoredValue(runtime.database.keys);
  const selection = useBackupFile();
  const [backupKeys, setBackupKeys] = useVerifiedKeys();
  const [job, startJob] = useBackupJob<RestoreSummary>();
  const { file } = selection;

  function startRestore(request: RestoreRequest): void {
    setBackupKeys(null);
    startJob((options) => syncAndRestoreBackup(runtime, request, options));
  }

  if (job?.status === 'done') {
    const action = { label: 'Done', onPress: leaveScreen };
    return <RestoreSummaryStep summary={job.result} action={action} />;
  }
  if (job) return <JobProgressStep job={job} texts={JOB_TEXTS} onCancel={leaveScreen} />;
  if (!file)
    return <ChooseBackupStep selection={selection} outcome={OUTCOME} onBack={leaveScreen} />;
  if (!backupKeys) {
    const needsDeviceKeys = hasOtherKeys(file, bundle);
    return (
      <BackupPasswordStep
        file={file}
        submitLabel={needsDeviceKeys ? 'Continue' : 'Restore'}
        onVerified={(keys) =>
          needsDeviceKeys ? setBackupKeys(keys) : startRestore({ file, backupKeys: keys })
        }
        onBack={selection.clearFile}
      />
    );
  }
  return (
    <StepScreen
      title="One more password"
      description="Now enter the app password that you use on this phone. It will also open the passwords and documents from the backup."
      onBack={() => setBackupKeys(null)}
    >
      <AppPasswordForm
        bundle={bundle}
        label="This phone’s app password"
        submitLabel="Restore"
        onVerified={(deviceKeys) => startRestore({ file, backupKeys, deviceKeys })}
      />
    </StepScreen>
  );
}
