import type { CreatedBackup } from '@daykeep/core/backup';
import { useRuntime } from '@daykeep/state/app';
import { shareBackup } from '@daykeep/state/backup';
import { Banner, Button, useConfirm, useSnackbar } from '@daykeep/ui';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StepScreen } from '../entry/StepScreen';
import { useRequest } from '../signIn/useRequest';
import { BackupFileRow } from './BackupFileRow';

interface SaveBackupStepProps {
  backup: CreatedBackup;
  onClose: () => void;
}

/** A shared file stays until the next start, because the receiving app may still be reading it. */
export function SaveBackupStep({ backup, onClose }: SaveBackupStepProps): ReactNode {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { isPending, errorMessage, runRequest } = useRequest(
    () => 'Couldn’t save the backup. Try again, or choose another place.',
  );

  async function saveBackup(): Promise<void> {
    if (!(await shareBackup(runtime, backup))) return;
    showSnackbar({ message: 'Backup saved' });
    onClose();
  }

  async function discardBackup(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Leave without saving?',
      message: 'This backup isn’t saved anywhere yet.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await backup.remove();
  }

  return (
    <StepScreen
      title="Ready to save"
      description="Choose a place that you can reach without this phone, such as a cloud drive or a computer."
      onBack={discardBackup}
      footer={
        <Button
          label="Save backup"
          icon={Share}
          isLoading={isPending}
          onPress={() => runRequest(saveBackup)}
        />
      }
    >
      <BackupFileRow createdAt={backup.createdAt} sizeBytes={backup.sizeBytes} />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </StepScreen>
  );
}
