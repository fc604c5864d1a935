import { storeSignIn, type SignIn } from '@daykeep/core/database';
import { useRuntime } from '@daykeep/state/app';
import { syncStatusChanged } from '@daykeep/state/sync';
import { useSnackbar } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { CodeScreen } from '../signIn/CodeScreen';
import { useAccount } from './useAccount';

/** The address is fixed, so this phone's records cannot reach another person's account. */
export function RenewSignInScreen(): ReactNode {
  const { database, store } = useRuntime();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const account = useAccount();

  async function renewSession(signIn: SignIn): Promise<void> {
    if (signIn.session.ownerId === account?.ownerId) {
      await storeSignIn(database, signIn);
      showSnackbar({ message: 'Signed in' });
    } else {
      // The address now has a new account, so the one that this phone belongs to is gone.
      store.dispatch(syncStatusChanged('accountDeleted'));
    }
    navigation.goBack();
  }

  return (
    account && (
      <CodeScreen
        title="Sign in again"
        address={account}
        isCodeSent={false}
        onSignedIn={renewSession}
        onBack={() => navigation.goBack()}
      />
    )
  );
}
