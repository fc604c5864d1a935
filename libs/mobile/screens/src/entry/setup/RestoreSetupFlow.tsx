import {
  restoreToNewDatabase,
  type RestoreRequest,
  type RestoreSummary,
} from '@daykeep/core/backup';
import type { LocalDatabase } from '@daykeep/core/database';
import type { OwnerKeys } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { useDevice } from '@daykeep/state/device';
import { useState, type ReactNode } from 'react';
import { JobProgressStep, type JobTexts } from '../../backup/JobProgressStep';
import { BackupPasswordStep } from '../../backup/restore/BackupPasswordStep';
import { ChooseBackupStep } from '../../backup/restore/ChooseBackupStep';
import { RestoreSummaryStep } from '../../backup/restore/RestoreSummaryStep';
import { useBackupFile } from '../../backup/restore/useBackupFile';
import { useBackupJob } from '../../backup/useBackupJob';
import { NewPinForm } from '../NewPinForm';
import { StepScreen } from '../StepScreen';
import { LockOptionsStep } from './LockOptionsStep';

const OUTCOME = {
  title: 'Carry on where you left off',
  description: 'Everything comes back, and you keep the same app password.',
};

const JOB_TEXTS: JobTexts = {
  title: 'Restoring',
  description: 'Keep Daykeep open until this is done.',
  failureTitle: 'Couldn’t restore',
  storageMessage: 'Free up some space on this phone and try again.',
};

interface RestoredData {
  database: LocalDatabase;
  summary: RestoreSummary;
  keys: OwnerKeys;
}

/** Sets a new phone up from a backup. The restored database is inactive until the last step. */
export function RestoreSetupFlow({ onCancel }: { onCancel: () => void }): ReactNode {
  const services = usePlatformServices();
  const { device } = useDevice();
  const selection = useBackupFile();
  const [job, startJob] = useBackupJob<RestoredData>();
  const { file } = selection;

  function startRestore(request: RestoreRequest): void {
    startJob(async (options) => ({
      ...(await restoreToNewDatabase(services, device, request, options)),
      keys: request.backupKeys,
    }));
  }

  if (job?.status === 'done') return <RestoredSetupSteps {...job.result} />;
  if (job) return <JobProgressStep job={job} texts={JOB_TEXTS} onCancel={onCancel} />;
  if (!file) return <ChooseBackupStep selection={selection} outcome={OUTCOME} onBack={onCancel} />;
  return (
    <BackupPasswordStep
      file={file}
      submitLabel="Restore"
      onVerified={(backupKeys) => startRestore({ file, backupKeys })}
      onBack={selection.clearFile}
    />
  );
}

function RestoredSetupSteps({ database, summary, keys }: RestoredData): ReactNode {
  const [isSummaryRead, setSummaryRead] = useState(false);
  const [pin, setPin] = useState<string | null>(null);

  if (!isSummaryRead) {
    return (
      <RestoreSummaryStep
        summary={summary}
        note="Choose a PIN for this phone to finish."
        action={{ label: 'Continue', onPress: () => setSummaryRead(true) }}
      />
    );
  }
  if (!pin) {
    return (
      <StepScreen onBack={() => setSummaryRead(false)}>
        <NewPinForm onSubmit={setPin} />
      </StepScreen>
    );
  }
  const { bundle } = database.keys.get();
  return (
    <LockOptionsStep
      choices={{ bundle, keys, pin, signIn: null, areKeysNew: false, restoredDatabase: database }}
      onBack={() => setPin(null)}
    />
  );
}
