import { deleteAccount } from '@daykeep/core/account';
import { useRuntime } from '@daykeep/state/app';
import { useDevice } from '@daykeep/state/device';
import { Button, Stack, useConfirm } from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { FeatureLine } from '../entry/FeatureLine';
import { StepScreen } from '../entry/StepScreen';
import { useLeaveScreen } from '../settings/useLeaveScreen';
import { EmailCodeStep } from './EmailCodeStep';
import { useAccount } from './useAccount';

export function DeleteAllDataScreen(): ReactNode {
  const { database } = useRuntime();
  const { eraseAndRestart } = useDevice();
  const account = useAccount();
  const confirm = useConfirm();
  const leaveScreen = useLeaveScreen();
  const [isAskingForCode, setAskingForCode] = useState(false);

  async function confirmDeviceErase(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete everything?',
      message: 'Your data exists only on this phone. It can’t be brought back.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) eraseAndRestart();
  }

  async function deleteAccountAndErase(code: string): Promise<void> {
    await deleteAccount(database, code);
    eraseAndRestart();
  }

  if (isAskingForCode) {
    return (
      <EmailCodeStep
        submitLabel="Delete everything"
        isDestructive
        onSubmitCode={deleteAccountAndErase}
        onBack={() => setAskingForCode(false)}
      />
    );
  }
  return (
    <StepScreen
      title="Delete all data"
      description="This can’t be undone, and nothing goes to Recently deleted."
      onBack={leaveScreen}
      footer={
        <Button
          label={account ? 'Email me a code' : 'Delete all data'}
          variant="danger"
          onPress={account ? () => setAskingForCode(true) : confirmDeviceErase}
        />
      }
    >
      <Stack gap="xl">
        <FeatureLine
          icon={Smartphone}
          color="danger"
          title="This phone"
          description="Every task, event, transaction, note, goal, habit, document and password is erased, with your PIN and settings."
        />
        {account && (
          <FeatureLine
            icon={Cloud}
            color="danger"
            title="Your account"
            description={`${account.email} and all its data are erased from the server. Your other phones stop syncing and ask whether to erase or keep their copy.`}
          />
        )}
        <FeatureLine
          icon={Archive}
          color="slate"
          title="What stays"
          description="Backups and exports that you saved outside Daykeep."
        />
      </Stack>
    </StepScreen>
  );
}
