import { Button, Screen, ScrollBody } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { ForgotPinFlow } from './ForgotPinFlow';
import { PinCheck } from './PinCheck';
import { useBiometricKey } from './useBiometricKey';

interface LockScreenProps {
  /** True when the lock was raised at launch or while the user was away. */
  isOpening: boolean;
  isActive: boolean;
  onUnlock: () => void;
}

export function LockScreen({ onUnlock, ...promptConditions }: LockScreenProps): ReactNode {
  const [isResettingPin, setResettingPin] = useState(false);
  const biometricKey = useBiometricKey(promptConditions, onUnlock);

  if (isResettingPin) {
    return <ForgotPinFlow onPinReplaced={onUnlock} onCancel={() => setResettingPin(false)} />;
  }
  return (
    <Screen>
      <ScrollBody>
        <PinCheck
          title="Welcome back"
          instruction="Enter your PIN"
          extraKey={biometricKey}
          onVerified={onUnlock}
        />
        <Button
          label="Forgot your PIN?"
          variant="text"
          size="small"
          color="textMuted"
          onPress={() => setResettingPin(true)}
        />
      </ScrollBody>
    </Screen>
  );
}
