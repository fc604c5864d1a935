import { unwrapKeys, type KeyBundle, type OwnerKeys } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { useDevice, useThrottleWait } from '@daykeep/state/device';
import { Button, Stack, TextField } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { formatWait } from './formatWait';

interface AppPasswordFormProps {
  bundle: KeyBundle;
  label?: string;
  submitLabel: string;
  /** The button shows progress until a returned promise settles. It must not reject. */
  onVerified: (keys: OwnerKeys, appPassword: string) => void | Promise<void>;
}

/** Asks for the app password of `bundle`. Wrong guesses are throttled. */
export function AppPasswordForm({
  bundle,
  label = 'App password',
  submitLabel,
  onVerified,
}: AppPasswordFormProps): ReactNode {
  const { crypto, haptics } = usePlatformServices();
  const appPasswordThrottle = useDevice().device.getAppPasswordThrottle(bundle);
  const waitSeconds = useThrottleWait(appPasswordThrottle);
  const [appPassword, setAppPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isVerifying, setVerifying] = useState(false);
  const isWaiting = waitSeconds > 0 && !isVerifying;

  async function verifyAppPassword(): Promise<void> {
    if (isVerifying || isWaiting) return;
    if (!appPassword) return setErrorMessage('Enter your app password.');
    setVerifying(true);
    try {
      const keys = await appPasswordThrottle.attempt(() => unwrapKeys(crypto, bundle, appPassword));
      if (keys) {
        setAppPassword('');
        await onVerified(keys, appPassword);
      } else {
        haptics.trigger('error');
        setErrorMessage('That password isn’t right. Try again.');
      }
    } catch {
      setErrorMessage('Couldn’t check the password. Try again.');
    }
    setVerifying(false);
  }

  return (
    <Stack gap="lg">
      <TextField
        label={label}
        isSecure
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        value={appPassword}
        onChangeText={(text) => {
          setAppPassword(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={verifyAppPassword}
        error={
          isWaiting ? `Too many tries. Try again in ${formatWait(waitSeconds)}.` : errorMessage
        }
      />
      <Button
        label={submitLabel}
        variant="secure"
        isLoading={isVerifying}
        isDisabled={isWaiting}
        onPress={verifyAppPassword}
      />
    </Stack>
  );
}
