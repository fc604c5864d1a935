import type { BiometricSensor } from '@daykeep/core/platform';
import type { IconComponent } from '@daykeep/ui';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

export const BIOMETRIC_SENSORS: Record<BiometricSensor, { label: string; icon: IconComponent }> = {
  face: { label: 'Face unlock', icon: ScanFace },
  fingerprint: { label: 'Fingerprint unlock', icon: FingerprintPattern },
};
