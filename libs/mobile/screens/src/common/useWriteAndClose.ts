import { useRef } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { useDiscardGuard } from './useDiscardGuard';

export type WriteAndClose = (attemptWrite: () => boolean | Promise<boolean>) => Promise<void>;

/**
 * Guards an editor's unsaved changes. Returns a function that runs `attemptWrite` and closes the
 * editor if it succeeds. It ignores calls during a write and after a successful one, so a double
 * tap writes once.
 */
export function useWriteAndClose(hasUnsavedChanges: boolean): WriteAndClose {
  const navigation = useAppNavigation();
  const closeEditor = useDiscardGuard(hasUnsavedChanges);
  const isWriteStarted = useRef(false);
  return async (attemptWrite) => {
    if (isWriteStarted.current) return;
    isWriteStarted.current = true;
    const isWritten = await attemptWrite();
    isWriteStarted.current = isWritten;
    // The user can leave during a slow write, and closing would then pop another screen.
    if (isWritten && navigation.isFocused()) closeEditor();
  };
}
