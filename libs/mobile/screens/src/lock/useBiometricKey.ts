import { usePlatformServices } from '@daykeep/core/platform';
import { useBiometricSensor, useDevice, useDeviceSettings } from '@daykeep/state/device';
import type { KeypadKey } from '@daykeep/ui';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BIOMETRIC_SENSORS } from './biometricSensors';

/**
 * Returns the keypad's biometric key, and prompts once by itself when the user opens or returns to
 * the app. It does not prompt at an idle timeout, which a face in view would undo at once.
 */
export function useBiometricKey(
  { isOpening, isActive }: { isOpening: boolean; isActive: boolean },
  onUnlock: () => void,
): KeypadKey | undefined {
  const { biometrics } = usePlatformServices();
  const { pinThrottle } = useDevice().device;
  const { biometricEnabled } = useDeviceSettings();
  const sensor = useBiometricSensor();
  const hasPrompted = useRef(false);
  const [isPromptDue, setPromptDue] = useState(isOpening);
  if (!isActive && !isPromptDue) setPromptDue(true);

  async function promptBiometrics(): Promise<void> {
    hasPrompted.current = true;
    if ((await biometrics.confirmPresence('Unlock Daykeep')) !== 'succeeded') return;
    onUnlock();
    try {
      pinThrottle.reset();
    } catch {
      // An unsaved reset only makes the next wrong PIN wait sooner.
    }
  }

  const promptOnce = useEffectEvent(() => hasPrompted.current || promptBiometrics());
  useEffect(() => {
    if (biometricEnabled && isPromptDue && isActive) void promptOnce();
  }, [biometricEnabled, isPromptDue, isActive]);

  if (!biometricEnabled || !sensor) return undefined;
  return { ...BIOMETRIC_SENSORS[sensor], color: 'secure', onPress: promptBiometrics };
}
