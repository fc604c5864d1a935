import type { BackupFile } from '@daykeep/core/backup';
import type { OwnerKeys } from '@daykeep/core/keys';
import type { ReactNode } from 'react';
import { AppPasswordForm } from '../../common/AppPasswordForm';
import { StepScreen } from '../../entry/StepScreen';
import { BackupFileRow } from '../BackupFileRow';

interface BackupPasswordStepProps {
  file: BackupFile;
  submitLabel: string;
  onVerified: (backupKeys: OwnerKeys) => void;
  onBack: () => void;
}

export function BackupPasswordStep({
  file: { header, sizeBytes },
  submitLabel,
  onVerified,
  onBack,
}: BackupPasswordStepProps): ReactNode {
  return (
    <StepScreen
      title="Open the backup"
      description="Enter the app password that you had on the day you made it."
      onBack={onBack}
    >
      <BackupFileRow createdAt={Date.parse(header.createdAt)} sizeBytes={sizeBytes} />
      <AppPasswordForm
        bundle={header.bundle}
        label="The backup’s app password"
        submitLabel={submitLabel}
        onVerified={(backupKeys) => onVerified(backupKeys)}
      />
    </StepScreen>
  );
}
