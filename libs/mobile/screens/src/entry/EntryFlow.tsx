import type { SignIn } from '@daykeep/core/database';
import { useState, type ReactNode } from 'react';
import { SignInFlow } from '../signIn/SignInFlow';
import { PrivacyStatement } from './PrivacyStatement';
import { RestoreSetupFlow } from './setup/RestoreSetupFlow';
import { SetupFlow } from './setup/SetupFlow';
import { StepScreen } from './StepScreen';
import { WelcomeScreen } from './WelcomeScreen';

type EntryStep =
  { name: 'welcome' | 'privacy' | 'signIn' | 'restore' } | { name: 'setup'; signIn: SignIn | null };

/** Everything before the first database exists. Completing setup unmounts it. */
export function EntryFlow(): ReactNode {
  const [step, setStep] = useState<EntryStep>({ name: 'welcome' });
  const showWelcome = (): void => setStep({ name: 'welcome' });
  const startSetup = (signIn: SignIn | null): void => setStep({ name: 'setup', signIn });

  switch (step.name) {
    case 'welcome':
      return (
        <WelcomeScreen
          onSignIn={() => setStep({ name: 'signIn' })}
          onUseOffline={() => startSetup(null)}
          onRestore={() => setStep({ name: 'restore' })}
          onOpenPrivacy={() => setStep({ name: 'privacy' })}
        />
      );
    case 'privacy':
      return (
        <StepScreen title="Privacy" onBack={showWelcome}>
          <PrivacyStatement />
        </StepScreen>
      );
    case 'signIn':
      return (
        <SignInFlow
          onSignedIn={startSetup}
          onCancel={showWelcome}
          onUseOffline={() => startSetup(null)}
        />
      );
    case 'restore':
      return <RestoreSetupFlow onCancel={showWelcome} />;
    case 'setup':
      return <SetupFlow initialSignIn={step.signIn} onCancel={showWelcome} />;
  }
}
