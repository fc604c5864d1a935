import { createContext, useContext } from 'react';

export const ContentCoveredContext = createContext(false);

/** True while the lock screen or the privacy cover hides this part of the tree. */
export function useIsContentCovered(): boolean {
  return useContext(ContentCoveredContext);
}
