import { useSnackbar } from '@daykeep/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback } from 'react';
import { getWriteErrorMessage } from '../common/useAttemptWrite';

type Batch = () => Promise<void>;

/** Like `useUndoableWrite`, for writes that run in time slices. Resolves to whether they held. */
export function useUndoableBatch(): (
  message: string,
  write: Batch,
  undo: Batch,
) => Promise<boolean> {
  const showSnackbar = useSnackbar();
  return useCallback(
    async (message, write, undo) => {
      const showError = (error: unknown): void =>
        showSnackbar({ message: getWriteErrorMessage(error), icon: CircleAlert });
      try {
        await write();
      } catch (error) {
        showError(error);
        return false;
      }
      showSnackbar({ message, onUndo: () => undo().catch(showError) });
      return true;
    },
    [showSnackbar],
  );
}
