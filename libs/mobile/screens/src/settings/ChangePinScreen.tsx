import { createPinHash } from '@daykeep/core/keys';
import { useRuntime } from '@daykeep/state/app';
import { Screen, ScrollBody, useSnackbar } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { NewPinForm } from '../entry/NewPinForm';
import { useLock } from '../lock/LockContext';
import { PinCheck } from '../lock/PinCheck';
import { useLeaveScreen } from './useLeaveScreen';

export function ChangePinScreen(): ReactNode {
  const { services, device } = useRuntime();
  const leaveScreen = useLeaveScreen();
  const showSnackbar = useSnackbar();
  const [isVerified, setVerified] = useState(false);
  if (useLock().isLocked && isVerified) setVerified(false);

  async function savePin(pin: string): Promise<void> {
    device.settings.update({ pinHash: await createPinHash(services.crypto, pin) });
    showSnackbar({ message: 'PIN changed' });
    leaveScreen();
  }

  return (
    <Screen header={{ title: 'Change PIN', onCancel: leaveScreen }}>
      <ScrollBody>
        {isVerified ? (
          <NewPinForm title="Choose a new PIN" onSubmit={savePin} />
        ) : (
          <PinCheck title="Enter your current PIN" onVerified={() => setVerified(true)} />
        )}
      </ScrollBody>
    </Screen>
  );
}
