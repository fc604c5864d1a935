import { createSignInApi, type SignIn } from '@daykeep/core/database';
import type { KeyBundle, OwnerKeys } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { getApiErrorCode } from '@daykeep/state/entry';
import { Banner, Button, useConfirm } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { AppPasswordForm } from '../../common/AppPasswordForm';
import { EmailCodeForm } from '../../signIn/EmailCodeForm';
import { StepScreen } from '../StepScreen';

const LOSS_MESSAGE =
  'Every task, event, transaction, note, document and password in this account is deleted from the server for good.';

interface ExistingAppPasswordStepProps {
  signIn: SignIn;
  bundle: KeyBundle;
  /** True when another device created `bundle` while this one was choosing a password. */
  wasCreatedMeanwhile: boolean;
  onVerified: (keys: OwnerKeys) => void;
  onAccountErased: () => void;
  onBack: () => void;
}

/** Asks for the account's app password. Without it, the only way on is to erase the account. */
export function ExistingAppPasswordStep({
  signIn,
  bundle,
  wasCreatedMeanwhile,
  onVerified,
  onAccountErased,
  onBack,
}: ExistingAppPasswordStepProps): ReactNode {
  const services = usePlatformServices();
  const confirm = useConfirm();
  const [isErasing, setErasing] = useState(false);

  async function offerErase(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Start over without it?',
      message:
        'An app password can’t be recovered. If Daykeep still opens on another phone, set a new one in Settings there and keep your data. Otherwise you can erase this account and start over.',
      confirmLabel: 'Erase and start over',
      isDestructive: true,
    });
    setErasing(isConfirmed);
  }

  async function eraseAccount(code: string): Promise<void> {
    try {
      await createSignInApi(services, signIn).deleteAccount(code);
    } catch (error) {
      // The reply to an earlier request may have been lost.
      if (getApiErrorCode(error) !== 'account_deleted') throw error;
    }
    onAccountErased();
  }

  if (isErasing) {
    return (
      <StepScreen title="Erase your account" onBack={() => setErasing(false)}>
        <Banner tone="warning" title="This can’t be undone" message={LOSS_MESSAGE} />
        <EmailCodeForm
          email={signIn.email}
          serverUrl={signIn.serverUrl}
          submitLabel="Erase account"
          isDestructive
          onSubmitCode={eraseAccount}
        />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      title="Enter your app password"
      description={`You chose it when you first set up Daykeep for ${signIn.email}.`}
      onBack={onBack}
    >
      {wasCreatedMeanwhile && (
        <Banner message="This account was just given an app password, perhaps on another phone. Enter that one." />
      )}
      <AppPasswordForm bundle={bundle} submitLabel="Continue" onVerified={onVerified} />
      <Button label="Forgot your app password?" variant="text" size="small" onPress={offerErase} />
    </StepScreen>
  );
}
