import { AccountApi, type AuthSession } from '@daykeep/api-client';
import type { PlatformServices } from '../platform';
import type { LocalDatabase } from './LocalDatabase';

/** A verified sign-in that is not stored on the device yet. */
export interface SignIn {
  email: string;
  serverUrl: string;
  session: AuthSession;
}

/** For the key and account routes, before a database belongs to the account. */
export function createSignInApi({ httpClient }: PlatformServices, signIn: SignIn): AccountApi {
  const tokens = { ...signIn.session };
  return new AccountApi({
    httpClient,
    getServerUrl: () => signIn.serverUrl,
    tokenStore: {
      getToken: async (name) => tokens[name],
      setToken: async (name, token) => {
        tokens[name] = token;
      },
    },
  });
}

/** Throws if `database` belongs to another owner, whose records must not reach this account. */
export async function storeSignIn(database: LocalDatabase, signIn: SignIn): Promise<void> {
  const { email, serverUrl, session } = signIn;
  const { account } = database.syncSettings.get();
  if (account && account.ownerId !== session.ownerId) {
    throw new Error(`${database.instanceId} belongs to another ownerId`);
  }
  await database.tokenStore.setToken('refreshToken', session.refreshToken);
  await database.tokenStore.setToken('accessToken', session.accessToken);
  database.syncSettings.update({ account: { ownerId: session.ownerId, email, serverUrl } });
}
