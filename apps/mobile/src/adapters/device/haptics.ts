import type { Haptics } from '@daykeep/core/platform';
import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  trigger: (feedback) =>
    HapticFeedback.trigger(FEEDBACK_TYPES[feedback], {
      enableVibrateFallback: false,
      ignoreAndroidSystemSettings: false,
    }),
};
