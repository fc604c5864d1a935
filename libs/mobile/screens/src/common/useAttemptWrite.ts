import { RecordValidationError } from '@daykeep/core/records';
import { useSnackbar } from '@daykeep/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback } from 'react';

export function getWriteErrorMessage(error: unknown): string {
  return error instanceof RecordValidationError
    ? error.message
    : 'Couldn’t save. Free up some space on this phone and try again.';
}

/** Returns a function that runs a write, tells the user if it fails, and returns whether it held. */
export function useAttemptWrite(): (write: () => unknown) => boolean {
  const showSnackbar = useSnackbar();
  return useCallback(
    (write) => {
      try {
        write();
        return true;
      } catch (error) {
        showSnackbar({ message: getWriteErrorMessage(error), icon: CircleAlert });
        return false;
      }
    },
    [showSnackbar],
  );
}
