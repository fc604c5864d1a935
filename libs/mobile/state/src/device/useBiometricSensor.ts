import { usePlatformServices, type BiometricSensor } from '@daykeep/core/platform';
import { useEffect, useState } from 'react';

/** Returns null until the sensor is known, and when there is none or nothing is enrolled. */
export function useBiometricSensor(): BiometricSensor | null {
  const { biometrics } = usePlatformServices();
  const [sensor, setSensor] = useState<BiometricSensor | null>(null);
  useEffect(() => {
    void biometrics.getSensor().then(setSensor);
  }, [biometrics]);
  return sensor;
}
