import { useRef } from 'react';

interface AfterHidden {
  closeAndRun: (callback: () => void) => void;
  handleHidden: () => void;
}

/** Defers a sheet's result until it has hidden, so that the result may present another modal. */
export function useAfterHidden(onClose: () => void): AfterHidden {
  const pendingCallback = useRef<(() => void) | null>(null);
  return {
    closeAndRun(callback) {
      pendingCallback.current ??= callback;
      onClose();
    },
    handleHidden() {
      const callback = pendingCallback.current;
      pendingCallback.current = null;
      callback?.();
    },
  };
}
