import type { AxiosInstance } from 'axios';
import { sendRequest } from './sendRequest';
import type { AuthSession } from './types';

/** The routes that need no access token. */
export class AuthApi {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly serverUrl: string,
  ) {}

  requestCode(email: string): Promise<void> {
    return this.post('/auth/request-code', { email });
  }

  verifyCode(email: string, code: string): Promise<AuthSession> {
    return this.post('/auth/verify', { email, code });
  }

  refreshSession(refreshToken: string): Promise<AuthSession> {
    return this.post('/auth/refresh', { refreshToken });
  }

  endSession(refreshToken: string): Promise<void> {
    return this.post('/auth/logout', { refreshToken });
  }

  private post<Body>(url: string, data: object): Promise<Body> {
    return sendRequest(this.httpClient, { method: 'POST', baseURL: this.serverUrl, url, data });
  }
}
