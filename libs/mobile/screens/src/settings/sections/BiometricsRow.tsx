import { usePlatformServices } from '@daykeep/core/platform';
import { useBiometricSensor, useDevice, useDeviceSettings } from '@daykeep/state/device';
import { IconTile, SwitchRow } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { BIOMETRIC_SENSORS } from '../../lock/biometricSensors';
import { useAppNavigation } from '../../navigation/hooks';

export function BiometricsRow(): ReactNode {
  const { biometrics } = usePlatformServices();
  const { settings } = useDevice().device;
  const { biometricEnabled } = useDeviceSettings();
  const navigation = useAppNavigation();
  const attemptWrite = useAttemptWrite();
  const sensor = useBiometricSensor();

  function disableBiometrics(): void {
    settings.update({ biometricEnabled: false, biometricVaultKeyId: null });
    void biometrics.removeProtectedKey();
  }

  return (
    <SwitchRow
      title="Biometric unlock"
      subtitle={
        sensor
          ? BIOMETRIC_SENSORS[sensor].label
          : 'Add a face or fingerprint in your phone’s settings first'
      }
      leading={<IconTile icon={BIOMETRIC_SENSORS[sensor ?? 'fingerprint'].icon} color="secure" />}
      value={biometricEnabled}
      isDisabled={!sensor && !biometricEnabled}
      onChange={(isOn) =>
        isOn ? navigation.navigate('EnableBiometrics') : attemptWrite(disableBiometrics)
      }
    />
  );
}
