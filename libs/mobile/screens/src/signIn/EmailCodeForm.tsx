import { usePlatformServices } from '@daykeep/core/platform';
import { getApiErrorCode, requestSignInCode, type SignInAddress } from '@daykeep/state/entry';
import { Banner, Button, CodeField, Stack, Text, useSnackbar } from '@daykeep/ui';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useRequest } from './useRequest';

const CODE_LENGTH = 6;

interface EmailCodeFormProps extends SignInAddress {
  /** True when the caller has just requested a code. Otherwise one is mailed on mount. */
  isCodeSent?: boolean;
  submitLabel?: string;
  /** Waits for the button instead of submitting at the last digit. */
  isDestructive?: boolean;
  /** Let an `ApiError` propagate: the form shows its message. */
  onSubmitCode: (code: string) => Promise<void>;
}

/** Mails a code to `email` and takes it back. Place it in a `FormBody`. */
export function EmailCodeForm({
  email,
  serverUrl,
  isCodeSent = false,
  submitLabel = 'Continue',
  isDestructive,
  onSubmitCode,
}: EmailCodeFormProps): ReactNode {
  const services = usePlatformServices();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');
  const [hasSentCode, setHasSentCode] = useState(isCodeSent);
  const mailing = useRequest();
  const submission = useRequest();

  function sendCode(): Promise<void> {
    return mailing.runRequest(async () => {
      setCode('');
      submission.clearError();
      await requestSignInCode(services, { email, serverUrl });
      if (hasSentCode) showSnackbar({ message: 'We sent a new code' });
      setHasSentCode(true);
    });
  }

  const sendFirstCode = useEffectEvent(() => isCodeSent || sendCode());
  useEffect(() => void sendFirstCode(), []);

  function submitCode(enteredCode: string): Promise<void> {
    return submission.runRequest(async () => {
      try {
        await onSubmitCode(enteredCode);
      } catch (error) {
        services.haptics.trigger('error');
        // After any other failure the code is still valid, so it stays for the retry.
        const errorCode = getApiErrorCode(error);
        if (errorCode === 'invalid_code' || errorCode === 'expired_code') setCode('');
        throw error;
      }
    });
  }

  return (
    <Stack gap="lg">
      <Text color="textMuted">
        {hasSentCode ? 'Enter the 6-digit code we sent to ' : 'We’ll send a 6-digit code to '}
        <Text weight="semibold">{email}</Text>. It works for 10 minutes.
      </Text>
      <CodeField
        label="Code"
        autoFocus
        value={code}
        error={submission.errorMessage}
        onChangeText={(digits) => {
          setCode(digits);
          submission.clearError();
        }}
        onComplete={isDestructive ? undefined : submitCode}
      />
      {mailing.errorMessage && <Banner tone="error" message={mailing.errorMessage} />}
      <Stack gap="xs">
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={submission.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
        <Button
          label={hasSentCode ? 'Send a new code' : 'Send the code'}
          variant="text"
          isLoading={mailing.isPending}
          onPress={sendCode}
        />
      </Stack>
    </Stack>
  );
}
