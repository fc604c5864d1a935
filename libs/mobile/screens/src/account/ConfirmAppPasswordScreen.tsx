import { refreshKeyBundle } from '@daykeep/core/database';
import { useRuntime } from '@daykeep/state/app';
import { syncRequested } from '@daykeep/state/sync';
import { useSnackbar } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useLeaveScreen } from '../settings/useLeaveScreen';
import { EmailCodeStep } from './EmailCodeStep';

/** Gives a restored server the bundle of a password reset that it has lost. */
export function ConfirmAppPasswordScreen(): ReactNode {
  const { database, store } = useRuntime();
  const leaveScreen = useLeaveScreen();
  const showSnackbar = useSnackbar();

  async function confirmKeyBundle(code: string): Promise<void> {
    await refreshKeyBundle(database, code);
    store.dispatch(syncRequested());
    showSnackbar({ message: 'App password confirmed' });
    leaveScreen();
  }

  return <EmailCodeStep onSubmitCode={confirmKeyBundle} onBack={leaveScreen} />;
}
