import supertest, { type Response, type Test } from 'supertest';
import type { AuthSession } from '../../src/schemas/auth';
import type { PullResponse, PushResponse, StoredEnvelope } from '../../src/schemas/sync';
import { createEmail, KEY_BUNDLE } from './fixtures';

export type Method = 'get' | 'post' | 'put' | 'delete';

export interface ApiServer {
  url: string;
  getLatestCode(email: string): string;
}

/** A signed-in client. */
export interface Device {
  email: string;
  session: AuthSession;
  request(method: Method, path: string): Test;
  push(...envelopes: unknown[]): Promise<PushResponse>;
  pull(since?: number): Promise<PullResponse>;
  pullAll(): Promise<StoredEnvelope[]>;
  upload(blobKey: string, content: Buffer | string): Test;
  download(blobKey: string): Test;
  refresh(): Promise<Response>;
}

export function describeFailure(response: Response): string {
  return `${response.status} ${response.body.error?.code}`;
}

export function createDevice(url: string, email: string, session: AuthSession): Device {
  const device: Device = {
    email,
    session,
    request(method, path) {
      const request = supertest(url)[method](path);
      return request
        .auth(device.session.accessToken, { type: 'bearer' })
        .set('X-Sync-Key-Id', KEY_BUNDLE.syncKeyId);
    },
    push: async (...envelopes) =>
      (await device.request('post', '/sync/push').send(envelopes).expect(200)).body,
    pull: async (since = 0) =>
      (await device.request('get', `/sync/pull?since=${since}`).expect(200)).body,
    async pullAll() {
      let page = await device.pull();
      const records = [...page.records];
      while (page.hasMore) {
        page = await device.pull(page.nextCursor);
        records.push(...page.records);
      }
      return records;
    },
    upload: (blobKey, content) =>
      device.request('put', `/media/${blobKey}`).type('application/octet-stream').send(content),
    download: (blobKey) => device.request('get', `/media/${blobKey}`).responseType('blob'),
    async refresh() {
      const response = await supertest(url)
        .post('/auth/refresh')
        .send({ refreshToken: session.refreshToken });
      if (response.ok) device.session = response.body;
      return response;
    },
  };
  return device;
}

export async function requestCode(server: ApiServer, email: string): Promise<string> {
  await supertest(server.url).post('/auth/request-code').send({ email }).expect(204);
  return server.getLatestCode(email);
}

export function verifyCode(server: ApiServer, email: string, code: string): Test {
  return supertest(server.url).post('/auth/verify').send({ email, code });
}

export async function signIn(server: ApiServer, email = createEmail()): Promise<Device> {
  const response = await verifyCode(server, email, await requestCode(server, email)).expect(200);
  return createDevice(server.url, email, response.body);
}

/** Signs in to a new account and stores its key bundle. */
export async function createAccount(server: ApiServer): Promise<Device> {
  const device = await signIn(server);
  await device.request('put', '/keys').send(KEY_BUNDLE).expect(204);
  return device;
}
