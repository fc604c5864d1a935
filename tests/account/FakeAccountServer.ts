import type { ErrorCode, KeyBundle } from '@daykeep/api-client';
import type { SignIn } from '@daykeep/core/database';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { createInMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { FakeClock } from '../../dev/fakes/FakeClock';

export const VALID_CODE = '123456';

export const SIGN_IN: SignIn = {
  email: 'owner@example.com',
  serverUrl: 'https://daykeep.test',
  session: { ownerId: 'owner', accessToken: 'access', refreshToken: 'refresh' },
};

type RouteHandler = (config: InternalAxiosRequestConfig) => unknown;

class Refusal extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

/** One account's key and sync routes behind an axios adapter, with the server's revision rules. */
export class FakeAccountServer {
  keyBundle: KeyBundle | null = null;
  /** Every request is refused with this code. */
  errorCode: ErrorCode | null = null;
  /** Such as `PUT /keys`, oldest first. */
  readonly requests: string[] = [];
  /** Runs before each request. A lost reply is handled and then fails like a lost request. */
  getFault: (request: string) => 'requestLost' | 'replyLost' | null = () => null;
  readonly httpClient = axios.create({ adapter: async (config) => this.handleRequest(config) });
  private readonly syncServer = createInMemorySyncServer({ clock: new FakeClock() });

  private readonly routes: Record<string, RouteHandler> = {
    'GET /keys': () => {
      if (!this.keyBundle) throw new Refusal('keys_not_found');
      return this.keyBundle;
    },
    'PUT /keys': ({ data }) => this.saveKeyBundle(JSON.parse(data)),
    'POST /sync/push': ({ data }) => this.syncServer.push('owner', JSON.parse(data)),
    'GET /sync/pull': ({ params }) => ({
      ...this.syncServer.pull('owner', params.since),
      keyRevision: this.keyBundle?.revision ?? 0,
    }),
  };

  private saveKeyBundle({ code, ...bundle }: KeyBundle & { code?: string }): void {
    const stored = this.keyBundle;
    if (bundle.revision !== (stored?.revision ?? 0) + 1) throw new Refusal('key_revision_conflict');
    const needsCode = stored && bundle.vaultKeyId !== stored.vaultKeyId;
    if (needsCode && code !== VALID_CODE) throw new Refusal('invalid_code');
    this.keyBundle = bundle;
  }

  private handleRequest(config: InternalAxiosRequestConfig): AxiosResponse {
    const request = `${config.method?.toUpperCase()} ${config.url}`;
    const createResponse = (status: number, data: unknown): AxiosResponse => ({
      status,
      statusText: '',
      headers: {},
      config,
      data,
    });
    this.requests.push(request);
    const fault = this.getFault(request);
    if (fault === 'requestLost') throw new AxiosError('Network Error');
    try {
      if (this.errorCode) throw new Refusal(this.errorCode);
      const handleRoute = this.routes[request];
      if (!handleRoute) throw new Refusal('not_found');
      const response = createResponse(200, handleRoute(config));
      if (fault === 'replyLost') throw new AxiosError('Network Error');
      return response;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const response = createResponse(400, { error: { code: error.code } });
      throw new AxiosError(error.code, undefined, config, null, response);
    }
  }
}
