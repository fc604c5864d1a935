import type { BiometricSensor } from '@daykeep/core/platform';
import type { IconComponent } from '@daykeep/ui';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

export const BIOMETRIC_SENSORS: Record<BiometricSensor, { label: string; icon: IconComponent }> = {
  face: { label: 'Unlock with your face', icon: ScanFace },
  fingerprint: { label: 'Unlock with your fingerprint', icon: FingerprintPattern },
};
