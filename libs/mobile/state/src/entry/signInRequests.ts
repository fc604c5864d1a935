import { AuthApi } from '@daykeep/api-client';
import type { SignIn } from '@daykeep/core/database';
import type { PlatformServices } from '@daykeep/core/platform';
import type { SignInAddress } from './signInSchema';

export function requestSignInCode(
  { httpClient }: PlatformServices,
  { email, serverUrl }: SignInAddress,
): Promise<void> {
  return new AuthApi(httpClient, serverUrl).requestCode(email);
}

export async function verifySignInCode(
  { httpClient }: PlatformServices,
  { email, serverUrl }: SignInAddress,
  code: string,
): Promise<SignIn> {
  const session = await new AuthApi(httpClient, serverUrl).verifyCode(email, code);
  return { email, serverUrl, session };
}
