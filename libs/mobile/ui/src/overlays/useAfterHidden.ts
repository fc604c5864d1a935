import { useRef } from 'react';

interface AfterHidden {
  /** Only the first call counts until the sheet has hidden. */
  closeAndRun: (callback: () => void, isImmediate?: boolean) => void;
  handleHidden: () => void;
}

/** Defers a sheet's result until it has hidden, so that the result may present another modal. */
export function useAfterHidden(onClose: () => void): AfterHidden {
  const pendingCallback = useRef<(() => void) | null>(null);
  return {
    closeAndRun(callback, isImmediate) {
      onClose();
      if (pendingCallback.current) return;
      pendingCallback.current = isImmediate ? () => {} : callback;
      if (isImmediate) callback();
    },
    handleHidden() {
      const callback = pendingCallback.current;
      pendingCallback.current = null;
      callback?.();
    },
  };
}
