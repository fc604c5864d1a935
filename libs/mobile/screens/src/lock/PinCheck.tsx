import { attemptPin } from '@daykeep/core/device';
import { usePlatformServices } from '@daykeep/core/platform';
import { MAX_PIN_LENGTH } from '@daykeep/domain/lock';
import { formatCount } from '@daykeep/domain/text';
import { useDevice, useDeviceSettings, useThrottleWait } from '@daykeep/state/device';
import { Logo, type KeypadKey } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { formatWait } from '../common/formatWait';
import { PinPad } from './PinPad';

interface PinCheckProps {
  title?: string;
  instruction?: string;
  extraKey?: KeypadKey;
  onVerified: () => void;
}

function getWrongPinMessage(remainingAttemptCount: number): string {
  return remainingAttemptCount === 1 || remainingAttemptCount === 2
    ? `Wrong PIN. ${formatCount(remainingAttemptCount, 'attempt')} left before a wait.`
    : 'Wrong PIN. Try again.';
}

/** Verifies the device's PIN under its throttle. Place it in a `ScrollBody`. */
export function PinCheck({
  title = 'Enter your PIN',
  instruction = 'The one you use to open Daykeep',
  extraKey,
  onVerified,
}: PinCheckProps): ReactNode {
  const { crypto, haptics } = usePlatformServices();
  const { device } = useDevice();
  const digitCount = useDeviceSettings().pinHash?.digitCount ?? MAX_PIN_LENGTH;
  const waitSeconds = useThrottleWait(device.pinThrottle);
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isVerifying = pin.length === digitCount;
  const isWaiting = waitSeconds > 0 && !isVerifying;

  async function verifyPin(enteredPin: string): Promise<void> {
    try {
      if (await attemptPin(crypto, device, enteredPin)) return onVerified();
      haptics.trigger('error');
      setErrorMessage(getWrongPinMessage(device.pinThrottle.getRemainingFreeAttemptCount()));
    } catch {
      setErrorMessage('Couldn’t check your PIN. Free up some space on this phone and try again.');
    } finally {
      setPin('');
    }
  }

  function handleChange(enteredPin: string): void {
    if (isVerifying) return;
    setPin(enteredPin);
    setErrorMessage(null);
    if (enteredPin.length === digitCount) void verifyPin(enteredPin);
  }

  return (
    <PinPad
      emblem={<Logo />}
      title={title}
      instruction={instruction}
      error={isWaiting ? `Too many tries. Try again in ${formatWait(waitSeconds)}.` : errorMessage}
      announcement={isWaiting ? 'Too many tries. Wait before you try again.' : undefined}
      value={pin}
      dotCount={digitCount}
      onChange={handleChange}
      extraKey={extraKey}
      isDisabled={isWaiting}
    />
  );
}
