import type { SignIn } from '@daykeep/core/database';
import { usePlatformServices } from '@daykeep/core/platform';
import { verifySignInCode, type SignInAddress } from '@daykeep/state/entry';
import { useEffect, useRef, type ReactNode } from 'react';
import { StepScreen } from '../entry/StepScreen';
import { EmailCodeForm } from './EmailCodeForm';

interface CodeScreenProps {
  title: string;
  description?: string;
  address: SignInAddress;
  isCodeSent: boolean;
  onSignedIn: (signIn: SignIn) => void | Promise<void>;
  onBack: () => void;
}

/** Exchanges a mailed code for a session. */
export function CodeScreen({
  address,
  isCodeSent,
  onSignedIn,
  ...stepProps
}: CodeScreenProps): ReactNode {
  const services = usePlatformServices();
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function signInWithCode(code: string): Promise<void> {
    const signIn = await verifySignInCode(services, address, code);
    // A reply that arrives after the user went back must not sign them in.
    if (isMounted.current) await onSignedIn(signIn);
  }

  return (
    <StepScreen {...stepProps}>
      <EmailCodeForm
        email={address.email}
        serverUrl={address.serverUrl}
        isCodeSent={isCodeSent}
        onSubmitCode={signInWithCode}
      />
    </StepScreen>
  );
}
