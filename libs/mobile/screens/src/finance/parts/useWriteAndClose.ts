import { useRef } from 'react';
import { useDiscardGuard } from '../../common/useDiscardGuard';

/**
 * Guards an editor's unsaved changes. Returns a function that runs `attemptWrite` and closes the
 * editor if it succeeds. After one success it does nothing, so a double tap writes once.
 */
export function useWriteAndClose(
  hasUnsavedChanges: boolean,
): (attemptWrite: () => boolean) => void {
  const closeEditor = useDiscardGuard(hasUnsavedChanges);
  const hasWritten = useRef(false);
  return (attemptWrite) => {
    if (hasWritten.current || !attemptWrite()) return;
    hasWritten.current = true;
    closeEditor();
  };
}
