import { formatCount } from '@daykeep/domain/text';
import { useRecords } from '@daykeep/state/app';
import { Button, Stack } from '@daykeep/ui';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { FeatureLine } from '../entry/FeatureLine';
import { StepScreen } from '../entry/StepScreen';

interface ResetWarningStepProps {
  onContinue: () => void;
  onBack: () => void;
}

export function ResetWarningStep({ onContinue, onBack }: ResetWarningStepProps): ReactNode {
  const passwordText = formatCount(useRecords('passwordEntry').length, 'saved password');
  const lockedDocuments = useRecords('document').filter(({ locked }) => locked);
  const documentText = formatCount(lockedDocuments.length, 'locked document');
  return (
    <StepScreen
      title="Forgot it?"
      description="Nobody can recover your app password, but you can set a new one."
      onBack={onBack}
      footer={<Button label="Set a new password" variant="danger" onPress={onContinue} />}
    >
      <Stack gap="xl">
        <FeatureLine
          icon={KeyRound}
          color="danger"
          title="What you lose"
          description={`Saved passwords and locked documents will no longer open. You have ${passwordText} and ${documentText}.`}
        />
        <FeatureLine
          icon={Check}
          color="green"
          title="What you keep"
          description="Tasks, events, money, notes, goals, habits and every document that isn’t locked."
        />
        <FeatureLine
          icon={History}
          color="blue"
          title="If you remember it later"
          description="Open Passwords or the vault on this phone and enter the old password to get them back."
        />
      </Stack>
    </StepScreen>
  );
}
