import type { JoinOptions, JoinPlan } from '@daykeep/core/account';
import { useRuntime } from '@daykeep/state/app';
import { Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { AppPasswordForm } from '../common/AppPasswordForm';
import { StepScreen } from '../entry/StepScreen';
import { useVerifiedKeys } from './useVerifiedKeys';

interface JoinPasswordsStepProps {
  plan: JoinPlan;
  onVerified: (keys: JoinOptions['keys']) => void;
  onBack: () => void;
}

export function JoinPasswordsStep({ plan, onVerified, onBack }: JoinPasswordsStepProps): ReactNode {
  const { database } = useRuntime();
  const [deviceKeys, setDeviceKeys] = useVerifiedKeys();

  if (!deviceKeys) {
    return (
      <StepScreen
        key="device"
        title="Combine your data"
        description={`${plan.signIn.email} already has an app password of its own. Enter both passwords, and you’ll keep everything from this phone and from the account.`}
        onBack={onBack}
      >
        <AppPasswordForm
          bundle={database.keys.get().bundle}
          label="This phone’s app password"
          submitLabel="Continue"
          onVerified={setDeviceKeys}
        />
        <Text variant="caption" color="textMuted">
          If you’ve forgotten it, go back and choose “Forgot app password” first.
        </Text>
      </StepScreen>
    );
  }
  return (
    <StepScreen
      key="account"
      title="Combine your data"
      description={`Now enter the app password of ${plan.signIn.email}. From here on, this phone will use that password and the account’s currency.`}
      onBack={() => setDeviceKeys(null)}
    >
      <AppPasswordForm
        bundle={plan.accountBundle}
        label="The account’s app password"
        submitLabel="Combine and sync"
        onVerified={(accountKeys) => onVerified({ device: deviceKeys, account: accountKeys })}
      />
    </StepScreen>
  );
}
