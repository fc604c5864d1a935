import type { SignIn } from '@daykeep/core/database';
import { usePlatformServices } from '@daykeep/core/platform';
import { useState, type ReactNode } from 'react';
import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';

interface SignInFlowProps {
  initialEmail?: string;
  /** Signs in to this server, and hides the address field. */
  lockedServerUrl?: string;
  /** The code screen shows progress until a returned promise settles, and shows a rejection. */
  onSignedIn: (signIn: SignIn) => void | Promise<void>;
  onCancel: () => void;
  /** Offered beside a failure to send the code. */
  onUseOffline?: () => void;
}

/** The email screen and the code screen. It stores nothing. */
export function SignInFlow({
  initialEmail = '',
  lockedServerUrl,
  onSignedIn,
  onCancel,
  onUseOffline,
}: SignInFlowProps): ReactNode {
  const { defaultServerUrl } = usePlatformServices().appInfo;
  const [address, setAddress] = useState({
    email: initialEmail,
    serverUrl: lockedServerUrl ?? defaultServerUrl ?? '',
  });
  const [isCodeSent, setCodeSent] = useState(false);

  return isCodeSent ? (
    <CodeScreen
      title="Check your email"
      address={address}
      isCodeSent
      onSignedIn={onSignedIn}
      onBack={() => setCodeSent(false)}
    />
  ) : (
    <EmailScreen
      initialAddress={address}
      isServerLocked={lockedServerUrl !== undefined}
      onCodeSent={(submittedAddress) => {
        setAddress(submittedAddress);
        setCodeSent(true);
      }}
      onBack={onCancel}
      onUseOffline={onUseOffline}
    />
  );
}
