import { getClientKey } from '../middleware/rateLimit';
import {
  authSessionSchema,
  codeRequestSchema,
  refreshTokenRequestSchema,
  verifyRequestSchema,
} from '../schemas/auth';
import { refreshSession, signIn, signOut } from '../services/sessions';
import { sendSignInCode } from '../services/signInCodes';
import { defineRoute, type Route } from './defineRoute';

export const authRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/request-code',
      operationId: 'requestCode',
      summary: 'Mail a sign-in code, whether or not the account exists',
      access: 'public',
      body: codeRequestSchema,
      errors: ['mail_unavailable'],
    },
    (dependencies, { body, request }) =>
      sendSignInCode(dependencies, body.email, getClientKey(request)),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifyCode',
      summary: 'Exchange a sign-in code for a session, creating the account if needed',
      access: 'public',
      body: verifyRequestSchema,
      result: authSessionSchema,
      errors: ['invalid_code', 'expired_code'],
    },
    (dependencies, { body, request }) => signIn(dependencies, body, getClientKey(request)),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/refresh',
      operationId: 'refreshSession',
      summary: 'Issue an access token and extend the session',
      access: 'public',
      body: refreshTokenRequestSchema,
      result: authSessionSchema,
      errors: ['unauthorized', 'account_deleted'],
    },
    (dependencies, { body }) => refreshSession(dependencies, body.refreshToken),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/logout',
      operationId: 'logOut',
      summary: "Revoke one device's refresh token",
      access: 'public',
      body: refreshTokenRequestSchema,
    },
    (dependencies, { body }) => signOut(dependencies, body.refreshToken),
  ),
];
