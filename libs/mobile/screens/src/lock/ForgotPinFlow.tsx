import { readClock, replacePin } from '@daykeep/core/device';
import type { KeyBundle } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { hasTimedOut, type ClockReading } from '@daykeep/domain/lock';
import { readActiveKeyBundle, useDevice } from '@daykeep/state/device';
import { Banner, Stack, Text } from '@daykeep/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { AppPasswordForm } from '../common/AppPasswordForm';
import { NewPinForm } from '../entry/NewPinForm';
import { StepScreen } from '../entry/StepScreen';
import { EraseDeviceButton } from './EraseDeviceButton';

interface ForgotPinFlowProps {
  onPinReplaced: () => void;
  onCancel: () => void;
}

export function ForgotPinFlow({ onPinReplaced, onCancel }: ForgotPinFlowProps): ReactNode {
  const services = usePlatformServices();
  const { device, eraseAndRestart } = useDevice();
  const [bundle, setBundle] = useState<KeyBundle | null>(null);
  const [verifiedAt, setVerifiedAt] = useState<ClockReading | null>(null);
  const [notice, setNotice] = useState<string | null>(null);

  useEffect(() => {
    readActiveKeyBundle(services, device).then(setBundle, () =>
      setNotice('Couldn’t open your data. Go back and try again.'),
    );
  }, [services, device]);

  async function savePin(pin: string, verificationTime: ClockReading): Promise<void> {
    // A phone left at this step must not let the next person choose the PIN.
    const { timeoutMin } = device.settings.get();
    if (hasTimedOut(verificationTime, readClock(services.clock), timeoutMin)) {
      setNotice('That took a while. Enter your app password again.');
      return setVerifiedAt(null);
    }
    await replacePin(services.crypto, device, pin);
    onPinReplaced();
  }

  if (verifiedAt) {
    return (
      <StepScreen key="pin" onBack={onCancel}>
        <NewPinForm title="Choose a new PIN" onSubmit={(pin) => savePin(pin, verifiedAt)} />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      title="Reset your PIN"
      description="Enter your app password, then choose a new PIN. Nothing is lost."
      onBack={onCancel}
    >
      {notice && <Banner tone="warning" message={notice} />}
      {bundle && (
        <AppPasswordForm
          bundle={bundle}
          submitLabel="Continue"
          onVerified={() => setVerifiedAt(readClock(services.clock))}
        />
      )}
      <Stack gap="none" justify="flex-end" flex={1}>
        <Text variant="small" color="textMuted" align="center">
          Forgot your app password too?
        </Text>
        <EraseDeviceButton onErase={eraseAndRestart} />
      </Stack>
    </StepScreen>
  );
}
