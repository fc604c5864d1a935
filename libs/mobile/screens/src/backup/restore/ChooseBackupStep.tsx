import { Banner, Button, Card, Stack } from '@daykeep/ui';
import FileSearch from 'lucide-react-native/icons/file-search';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { FeatureLine } from '../../entry/FeatureLine';
import { StepScreen } from '../../entry/StepScreen';
import type { BackupFileSelection } from './useBackupFile';

interface ChooseBackupStepProps {
  selection: BackupFileSelection;
  /** What the restore does on this phone. */
  outcome: { title: string; description: string };
  onBack: () => void;
}

export function ChooseBackupStep({ selection, outcome, onBack }: ChooseBackupStepProps): ReactNode {
  const { isPicking, errorMessage, pickFile } = selection;
  return (
    <StepScreen
      title="Restore"
      onBack={onBack}
      footer={<Button label="Choose backup file" isLoading={isPicking} onPress={pickFile} />}
    >
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Card>
        <Stack gap="lg">
          <FeatureLine
            icon={FileSearch}
            color="blue"
            title="Find your backup"
            description="Its name ends in .daykeep."
          />
          <FeatureLine
            icon={KeyRound}
            color="secure"
            title="Enter its password"
            description="The app password you had when you made the backup."
          />
          <FeatureLine icon={ShieldCheck} color="teal" {...outcome} />
        </Stack>
      </Card>
    </StepScreen>
  );
}
