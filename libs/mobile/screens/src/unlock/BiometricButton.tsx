import type { BiometricSensor } from '@daykeep/core/platform';
import { isKeyEnrolled } from '@daykeep/core/vault';
import { useBiometricSensor, useDeviceSettings } from '@daykeep/state/device';
import { Button } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { BIOMETRIC_SENSORS } from '../lock/biometricSensors';

/** Returns the sensor that can release the key with `vaultKeyId`, or null. */
export function useEnrolledSensor(vaultKeyId: string): BiometricSensor | null {
  const sensor = useBiometricSensor();
  return isKeyEnrolled(useDeviceSettings(), vaultKeyId) ? (sensor ?? null) : null;
}

interface BiometricButtonProps {
  vaultKeyId: string;
  onPress: () => void;
}

/** Renders nothing unless biometrics can release the key. */
export function BiometricButton({ vaultKeyId, onPress }: BiometricButtonProps): ReactNode {
  const sensor = useEnrolledSensor(vaultKeyId);
  return (
    sensor && (
      <Button {...BIOMETRIC_SENSORS[sensor]} variant="text" color="secure" onPress={onPress} />
    )
  );
}
