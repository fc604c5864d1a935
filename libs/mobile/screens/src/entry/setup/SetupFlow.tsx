import type { SignIn } from '@daykeep/core/database';
import { createOwnerKeys, type KeyBundle, type OwnerKeys } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { useConfirm } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { CodeScreen } from '../../signIn/CodeScreen';
import { NewPinForm } from '../NewPinForm';
import { StepScreen } from '../StepScreen';
import { AppPasswordStep } from './AppPasswordStep';
import { LockOptionsStep } from './LockOptionsStep';

interface SetupFlowProps {
  /** Null for offline-only use. */
  initialSignIn: SignIn | null;
  onCancel: () => void;
}

/** PIN, app password, then lock options. Nothing is stored on the device before the last step. */
export function SetupFlow({ initialSignIn, onCancel }: SetupFlowProps): ReactNode {
  const { crypto } = usePlatformServices();
  const confirm = useConfirm();
  // Created once, so that the keys of a request whose reply was lost are recognized as new.
  const [newKeys] = useState(() => createOwnerKeys(crypto));
  const [signIn, setSignIn] = useState(initialSignIn);
  const [signInNotice, setSignInNotice] = useState<string | null>(null);
  const [pin, setPin] = useState<string | null>(null);
  const [keySet, setKeySet] = useState<{ bundle: KeyBundle; keys: OwnerKeys } | null>(null);

  async function leaveSetup(): Promise<void> {
    const isConfirmed =
      !signIn ||
      (await confirm({
        title: 'Leave setup?',
        message: 'You’ll need a new code to sign in again.',
        confirmLabel: 'Leave',
      }));
    if (isConfirmed) onCancel();
  }

  if (signIn && signInNotice) {
    return (
      <CodeScreen
        title="Sign in again"
        description={signInNotice}
        address={signIn}
        isCodeSent={false}
        onSignedIn={(renewedSignIn) => {
          setSignIn(renewedSignIn);
          setSignInNotice(null);
        }}
        onBack={leaveSetup}
      />
    );
  }
  if (!pin) {
    return (
      <StepScreen onBack={leaveSetup}>
        <NewPinForm onSubmit={setPin} />
      </StepScreen>
    );
  }
  if (!keySet) {
    return (
      <AppPasswordStep
        signIn={signIn}
        newKeys={newKeys}
        onKeysReady={(bundle, keys) => setKeySet({ bundle, keys })}
        onSessionEnded={setSignInNotice}
        onBack={() => setPin(null)}
      />
    );
  }
  const areKeysNew = keySet.keys.syncKey.id === newKeys.syncKey.id;
  return (
    <LockOptionsStep
      choices={{ ...keySet, pin, signIn, areKeysNew }}
      onBack={() => setKeySet(null)}
    />
  );
}
