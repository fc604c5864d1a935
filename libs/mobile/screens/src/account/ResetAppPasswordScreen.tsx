import { resetAppPassword } from '@daykeep/core/account';
import { useRuntime } from '@daykeep/state/app';
import { Banner } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { NewAppPasswordForm } from '../entry/NewAppPasswordForm';
import { StepScreen } from '../entry/StepScreen';
import { useLock } from '../lock/LockContext';
import { useLeaveScreen } from '../settings/useLeaveScreen';
import { EmailCodeStep } from './EmailCodeStep';
import { ResetWarningStep } from './ResetWarningStep';
import { useAccount } from './useAccount';
import { useAppPasswordOutcome } from './useAppPasswordOutcome';

type Step = { name: 'warning' | 'password' } | { name: 'code'; newPassword: string };

export function ResetAppPasswordScreen(): ReactNode {
  const { database } = useRuntime();
  const account = useAccount();
  const { isLocked } = useLock();
  const leaveScreen = useLeaveScreen();
  const { problemMessage, reportOutcome } = useAppPasswordOutcome();
  const [step, setStep] = useState<Step>({ name: 'warning' });

  async function savePassword(newPassword: string, code?: string): Promise<void> {
    // The form stays mounted under the lock screen, where a hardware keyboard could submit it.
    if (isLocked) return;
    const outcome = await resetAppPassword(database, newPassword, code);
    if (outcome !== 'saved') setStep({ name: 'password' });
    reportOutcome(outcome);
  }

  if (step.name === 'code') {
    return (
      <EmailCodeStep
        submitLabel="Reset app password"
        isDestructive
        onSubmitCode={(code) => savePassword(step.newPassword, code)}
        onBack={() => setStep({ name: 'password' })}
      />
    );
  }
  if (step.name === 'warning') {
    return (
      <ResetWarningStep onContinue={() => setStep({ name: 'password' })} onBack={leaveScreen} />
    );
  }
  return (
    <StepScreen title="New password" onBack={() => setStep({ name: 'warning' })}>
      {problemMessage && <Banner tone="error" message={problemMessage} />}
      <NewAppPasswordForm
        label="New app password"
        submitLabel={account ? 'Continue' : 'Reset app password'}
        onSubmit={(newPassword) =>
          account ? setStep({ name: 'code', newPassword }) : savePassword(newPassword)
        }
      />
    </StepScreen>
  );
}
