import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { AuthApi } from './AuthApi';
import { ApiError, getApiErrorCode, sendRequest, type ApiErrorCode } from './sendRequest';
import type {
  AssistantRequest,
  AssistantResponse,
  KeyBundle,
  PullResponse,
  PushEnvelope,
  PushResponse,
} from './types';

/** A sync page can be megabytes on a slow connection. */
const SYNC_TIMEOUT_MS = 120_000;

/** File transfers expose only the HTTP status. */
const MEDIA_ERROR_CODES: Record<number, ApiErrorCode> = {
  401: 'unauthorized',
  404: 'blob_not_found',
  409: 'sync_key_mismatch',
  410: 'account_deleted',
  413: 'storage_limit',
};

export interface TokenStore {
  getToken(name: 'accessToken' | 'refreshToken'): Promise<string | null>;
  setToken(name: 'accessToken' | 'refreshToken', token: string): Promise<void>;
}

export interface AccountApiOptions {
  httpClient: AxiosInstance;
  getServerUrl: () => string;
  tokenStore: TokenStore;
  /** Required by the sync and media routes. */
  syncKeyId?: string;
}

type Headers = Record<string, string>;

/** The routes of a signed-in owner. A 401 triggers one token refresh, shared by all requests. */
export class AccountApi {
  private activeRefresh: Promise<string> | null = null;

  constructor(private readonly options: AccountApiOptions) {}

  /** Resolves to null when the account has no keys yet. */
  async getKeyBundle(): Promise<KeyBundle | null> {
    try {
      return await this.send<KeyBundle>({ url: '/keys' });
    } catch (error) {
      if (getApiErrorCode(error) === 'keys_not_found') return null;
      throw error;
    }
  }

  /** A bundle with a new vault key needs a fresh sign-in `code`. */
  putKeyBundle(bundle: KeyBundle, code?: string): Promise<void> {
    return this.send({ method: 'PUT', url: '/keys', data: { ...bundle, code } });
  }

  pushRecords(envelopes: PushEnvelope[]): Promise<PushResponse> {
    return this.send({
      method: 'POST',
      url: '/sync/push',
      data: envelopes,
      timeout: SYNC_TIMEOUT_MS,
    });
  }

  pullRecords(since: number): Promise<PullResponse> {
    return this.send({ url: '/sync/pull', params: { since }, timeout: SYNC_TIMEOUT_MS });
  }

  askAssistant(request: AssistantRequest): Promise<AssistantResponse> {
    return this.send({ method: 'POST', url: '/assistant', data: request });
  }

  deleteAccount(code: string): Promise<void> {
    return this.send({ method: 'DELETE', url: '/account', data: { code } });
  }

  async endSession(): Promise<void> {
    const refreshToken = await this.options.tokenStore.getToken('refreshToken');
    if (refreshToken) await this.createAuthApi().endSession(refreshToken);
  }

  /** `transferFile` uploads or downloads the blob and resolves to the HTTP status. */
  transferMedia(
    blobKey: string,
    transferFile: (request: { url: string; headers: Headers }) => Promise<number>,
  ): Promise<void> {
    const url = `${this.options.getServerUrl()}/media/${encodeURIComponent(blobKey)}`;
    return this.runAuthorized(async (headers) => {
      const status = await transferFile({ url, headers });
      if (status >= 300) throw new ApiError(MEDIA_ERROR_CODES[status] ?? 'unexpected_reply');
    });
  }

  private send<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { httpClient, getServerUrl } = this.options;
    return this.runAuthorized((headers) =>
      sendRequest<Body>(httpClient, { ...config, baseURL: getServerUrl(), headers }),
    );
  }

  private async runAuthorized<Result>(
    request: (headers: Headers) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await this.options.tokenStore.getToken('accessToken');
    try {
      if (accessToken) return await request(this.getHeaders(accessToken));
    } catch (error) {
      if (getApiErrorCode(error) !== 'unauthorized') throw error;
    }
    this.activeRefresh ??= this.refreshAccessToken().finally(() => {
      this.activeRefresh = null;
    });
    return request(this.getHeaders(await this.activeRefresh));
  }

  private async refreshAccessToken(): Promise<string> {
    const { tokenStore } = this.options;
    const refreshToken = await tokenStore.getToken('refreshToken');
    if (!refreshToken) throw new ApiError('unauthorized');
    const { accessToken } = await this.createAuthApi().refreshSession(refreshToken);
    await tokenStore.setToken('accessToken', accessToken);
    return accessToken;
  }

  private getHeaders(accessToken: string): Headers {
    const { syncKeyId } = this.options;
    return {
      Authorization: `Bearer ${accessToken}`,
      ...(syncKeyId && { 'X-Sync-Key-Id': syncKeyId }),
    };
  }

  private createAuthApi(): AuthApi {
    return new AuthApi(this.options.httpClient, this.options.getServerUrl());
  }
}
