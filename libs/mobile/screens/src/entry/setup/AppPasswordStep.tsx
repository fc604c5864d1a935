import { createSignInApi, type SignIn } from '@daykeep/core/database';
import type { KeyBundle, OwnerKeys } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { getApiErrorCode, registerKeys } from '@daykeep/state/entry';
import { Banner, SkeletonRows } from '@daykeep/ui';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useRequest } from '../../signIn/useRequest';
import { NewAppPasswordForm } from '../NewAppPasswordForm';
import { StepScreen } from '../StepScreen';
import { ExistingAppPasswordStep } from './ExistingAppPasswordStep';

interface AppPasswordStepProps {
  signIn: SignIn | null;
  newKeys: OwnerKeys;
  onKeysReady: (bundle: KeyBundle, keys: OwnerKeys) => void;
  /** `notice` tells the user why they have to sign in again. */
  onSessionEnded: (notice: string) => void;
  onBack: () => void;
}

type AccountKeys =
  | { status: 'unknown' | 'absent' }
  | { status: 'present'; bundle: KeyBundle; wasCreatedMeanwhile: boolean };

/** Creates the app password, or asks for it when the account has one. */
export function AppPasswordStep({
  signIn,
  newKeys,
  onKeysReady,
  onSessionEnded,
  onBack,
}: AppPasswordStepProps): ReactNode {
  const services = usePlatformServices();
  const { errorMessage, runRequest } = useRequest();
  const [accountKeys, setAccountKeys] = useState<AccountKeys>({
    status: signIn ? 'unknown' : 'absent',
  });

  function handleRequestError(error: unknown): void {
    const errorCode = getApiErrorCode(error);
    if (errorCode !== 'unauthorized' && errorCode !== 'account_deleted') throw error;
    onSessionEnded('Your sign-in has ended.');
  }

  async function loadAccountKeys(): Promise<void> {
    if (!signIn) return;
    const bundle = await createSignInApi(services, signIn).getKeyBundle();
    setAccountKeys(
      bundle ? { status: 'present', bundle, wasCreatedMeanwhile: false } : { status: 'absent' },
    );
  }

  async function createAppPassword(appPassword: string): Promise<void> {
    const { bundle, keys } = await registerKeys(services, signIn, newKeys, appPassword);
    if (keys) onKeysReady(bundle, keys);
    else setAccountKeys({ status: 'present', bundle, wasCreatedMeanwhile: true });
  }

  const startLoading = (): void =>
    void runRequest(() => loadAccountKeys().catch(handleRequestError));
  const loadOnMount = useEffectEvent(startLoading);
  useEffect(() => loadOnMount(), []);

  if (signIn && accountKeys.status === 'present') {
    return (
      <ExistingAppPasswordStep
        signIn={signIn}
        bundle={accountKeys.bundle}
        wasCreatedMeanwhile={accountKeys.wasCreatedMeanwhile}
        onVerified={(keys) => onKeysReady(accountKeys.bundle, keys)}
        onAccountErased={() => onSessionEnded('Your account is erased. Sign in to start over.')}
        onBack={onBack}
      />
    );
  }
  if (accountKeys.status === 'unknown') {
    const retry = { label: 'Try again', onPress: startLoading };
    return (
      <StepScreen title="App password" onBack={onBack}>
        {errorMessage ? (
          <Banner tone="error" message={errorMessage} action={retry} />
        ) : (
          <SkeletonRows />
        )}
      </StepScreen>
    );
  }
  return (
    <StepScreen
      title="Create an app password"
      description={
        signIn
          ? 'It encrypts what you sync, opens your passwords and locked documents, and sets up a new phone.'
          : 'It opens your passwords and locked documents, and resets your PIN if you forget it.'
      }
      onBack={onBack}
    >
      <NewAppPasswordForm
        submitLabel="Continue"
        onSubmit={(appPassword) => createAppPassword(appPassword).catch(handleRequestError)}
      />
    </StepScreen>
  );
}
