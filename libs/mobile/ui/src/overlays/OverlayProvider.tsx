import type { ReactNode } from 'react';
import { ConfirmProvider } from './ConfirmProvider';
import { ContentCoveredContext } from './ContentCoveredContext';
import { SnackbarProvider } from './SnackbarProvider';

export interface OverlayProviderProps {
  /** Hides every sheet, dialog and snackbar of this scope until it is false again. */
  isContentCovered?: boolean;
  children: ReactNode;
}

/** A scope for sheets, dialogs and snackbars. A nested scope is independent of its parent. */
export function OverlayProvider({
  isContentCovered = false,
  children,
}: OverlayProviderProps): ReactNode {
  return (
    <ContentCoveredContext value={isContentCovered}>
      <SnackbarProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </SnackbarProvider>
    </ContentCoveredContext>
  );
}
