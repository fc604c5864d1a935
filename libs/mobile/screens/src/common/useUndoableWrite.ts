import type { RecordType } from '@daykeep/domain/records';
import { useRecordRepository } from '@daykeep/state/app';
import type { Undo } from '@daykeep/state/records';
import { useSnackbar } from '@daykeep/ui';
import { useCallback } from 'react';
import { useAttemptWrite } from './useAttemptWrite';

/** Like `useAttemptWrite`, then shows `message` with Undo. `write` returns its own reversal. */
export function useUndoableWrite(): (message: string, write: () => Undo) => boolean {
  const attemptWrite = useAttemptWrite();
  const showSnackbar = useSnackbar();
  return useCallback(
    (message, write) =>
      attemptWrite(() => {
        const undo = write();
        showSnackbar({ message, onUndo: () => attemptWrite(undo) });
      }),
    [attemptWrite, showSnackbar],
  );
}

export function useDeleteWithUndo(): (type: RecordType, id: string, message: string) => boolean {
  const records = useRecordRepository();
  const writeWithUndo = useUndoableWrite();
  return useCallback(
    (type, id, message) =>
      writeWithUndo(message, () => {
        records.remove(type, id);
        return () => records.restore(type, id);
      }),
    [records, writeWithUndo],
  );
}
