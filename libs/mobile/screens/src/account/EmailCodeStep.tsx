import type { ComponentProps, ReactNode } from 'react';
import { StepScreen } from '../entry/StepScreen';
import { EmailCodeForm } from '../signIn/EmailCodeForm';
import { useAccount } from './useAccount';

type EmailCodeStepProps = Pick<
  ComponentProps<typeof EmailCodeForm>,
  'submitLabel' | 'isDestructive' | 'onSubmitCode'
> & { onBack: () => void };

/** Confirms an action with a fresh code, mailed to the account's address. */
export function EmailCodeStep({ onBack, ...formProps }: EmailCodeStepProps): ReactNode {
  const account = useAccount();
  return (
    <StepScreen title="Check your email" onBack={onBack}>
      {account && (
        <EmailCodeForm email={account.email} serverUrl={account.serverUrl} {...formProps} />
      )}
    </StepScreen>
  );
}
