import { joinAccount, planJoin, type JoinOptions, type JoinPlan } from '@daykeep/core/account';
import type { SignIn } from '@daykeep/core/database';
import { useRuntime } from '@daykeep/state/app';
import { useSnackbar } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { useLeaveScreen } from '../settings/useLeaveScreen';
import { SignInFlow } from '../signIn/SignInFlow';
import { JoinPasswordsStep } from './JoinPasswordsStep';
import { JoinProgressStep } from './JoinProgressStep';

/** Signs an offline-only phone in. On success the app restarts on the new database, at Home. */
export function JoinAccountScreen(): ReactNode {
  const runtime = useRuntime();
  const leaveScreen = useLeaveScreen();
  const showSnackbar = useSnackbar();
  const [signIn, setSignIn] = useState<SignIn | null>(null);
  const [plan, setPlan] = useState<JoinPlan | null>(null);
  const [keys, setKeys] = useState<JoinOptions['keys']>();

  if (!signIn) return <SignInFlow onSignedIn={setSignIn} onCancel={leaveScreen} />;
  if (plan?.hasOtherKeys && !keys) {
    return <JoinPasswordsStep plan={plan} onVerified={setKeys} onBack={leaveScreen} />;
  }

  // The code is used up by now, so a failure is retried from here and not from the code screen.
  async function runJoin(verifiedSignIn: SignIn, options: JoinOptions): Promise<void> {
    const currentPlan = plan ?? (await planJoin(runtime, verifiedSignIn));
    if (currentPlan.hasOtherKeys && !keys) return setPlan(currentPlan);
    await joinAccount(runtime, currentPlan, { ...options, keys });
    showSnackbar({ message: `Signed in as ${currentPlan.signIn.email}` });
  }

  return <JoinProgressStep runJoin={(options) => runJoin(signIn, options)} onBack={leaveScreen} />;
}
