import { enrollBiometrics } from '@daykeep/core/device';
import type { OwnerKeys } from '@daykeep/core/keys';
import { useRuntime } from '@daykeep/state/app';
import { useStoredValue } from '@daykeep/state/device';
import { useSnackbar } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { AppPasswordForm } from '../common/AppPasswordForm';
import { getWriteErrorMessage } from '../common/useAttemptWrite';
import { StepScreen } from '../entry/StepScreen';
import { useLeaveScreen } from './useLeaveScreen';

const OUTCOME_MESSAGES = {
  succeeded: 'Biometric unlock is on',
  cancelled: 'Biometric unlock stays off',
  unavailable: 'Biometrics aren’t available right now. Check your phone’s settings.',
};

export function EnableBiometricsScreen(): ReactNode {
  const { services, device, database } = useRuntime();
  const { bundle } = useStoredValue(database.keys);
  const leaveScreen = useLeaveScreen();
  const showSnackbar = useSnackbar();

  async function enableBiometrics({ vaultKey }: OwnerKeys): Promise<void> {
    const message = await enrollBiometrics(services, device, vaultKey).then(
      (outcome) => OUTCOME_MESSAGES[outcome],
      getWriteErrorMessage,
    );
    showSnackbar({ message });
    leaveScreen();
  }

  return (
    <StepScreen
      title="Biometric unlock"
      description="Your face or fingerprint will open Daykeep, your saved passwords and your locked documents. Enter your app password to allow it."
      onBack={leaveScreen}
    >
      <AppPasswordForm bundle={bundle} submitLabel="Turn on" onVerified={enableBiometrics} />
    </StepScreen>
  );
}
