import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { routes } from '../../src/routes';
import { createAccount, describeFailure, requestCode, type Device } from '../support/device';
import { createEdit, createEnvelope, KEY_BUNDLE } from '../support/fixtures';
import { setUpTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

const { database } = setUpTestDatabase();
const note = createEnvelope();
const blobKey = randomUUID();
let server: TestServer;
let owner: Device;
let otherOwner: Device;

beforeEach(async () => {
  server = await startTestServer(database);
  owner = await createAccount(server);
  otherOwner = await createAccount(server);
  await owner.push(note);
  await owner.upload(blobKey, 'original').expect(204);
});

it.each(routes.map(({ contract }) => contract).filter(({ access }) => access !== 'public'))(
  '$method $path needs an access token',
  async ({ method, path }) => {
    const response = await supertest(server.url)[method](path.replace('{blobKey}', blobKey));

    expect(describeFailure(response)).toBe('401 unauthorized');
  },
);

it("pulls none of another owner's records", async () => {
  const ownNote = createEnvelope();
  await otherOwner.push(ownNote);

  expect(await otherOwner.pullAll()).toMatchObject([ownNote]);
});

it("does not change another owner's record with the same id and a claimed ownerId", async () => {
  await otherOwner.push({ ...createEdit(note), ownerId: owner.session.ownerId });

  expect(await owner.pullAll()).toMatchObject([note]);
});

it("does not reveal another owner's record through a conflict", async () => {
  const response = await otherOwner.push(
    createEnvelope({ id: note.id, updatedAt: '2020-01-01T00:00:00.000Z' }),
  );

  expect(response).toMatchObject({ results: [{ status: 'accepted' }], conflictCopies: [] });
});

it("does not download another owner's blob", async () => {
  expect(describeFailure(await otherOwner.request('get', `/media/${blobKey}`))).toBe(
    '404 blob_not_found',
  );
});

it("does not accept a reference to another owner's blob", async () => {
  expect((await otherOwner.push(createEnvelope({ blobKey }))).results).toMatchObject([
    { reason: 'blob_missing' },
  ]);
});

it("does not change another owner's key bundle", async () => {
  await otherOwner
    .request('put', '/keys')
    .send({ ...KEY_BUNDLE, revision: 2, mac: 'b3RoZXI=' })
    .expect(204);

  expect((await owner.request('get', '/keys')).body).toEqual(KEY_BUNDLE);
});

it("does not accept another owner's confirmation code", async () => {
  const code = await requestCode(server, otherOwner.email);

  expect(describeFailure(await owner.request('delete', '/account').send({ code }))).toBe(
    '403 invalid_code',
  );
});

it("does not delete another owner's data with the same ids", async () => {
  await otherOwner.push(note);
  await otherOwner.upload(blobKey, 'other').expect(204);
  const code = await requestCode(server, otherOwner.email);

  await otherOwner.request('delete', '/account').send({ code }).expect(204);

  expect(await owner.pullAll()).toMatchObject([note]);
  expect(String((await owner.download(blobKey)).body)).toBe('original');
});

it("does not use another owner's assistant quota", async () => {
  const question = { intent: 'focus', summary: '' };
  await otherOwner.request('post', '/assistant').send(question).expect(200);

  expect(
    (await owner.request('post', '/assistant').send(question)).body.remainingRequestCount,
  ).toBe(29);
});

it("refreshes into the token's own account, whatever ownerId is claimed", async () => {
  const response = await supertest(server.url)
    .post('/auth/refresh')
    .send({ ...owner.session, refreshToken: otherOwner.session.refreshToken });

  expect(response.body.ownerId).toBe(otherOwner.session.ownerId);
});

it("does not sign another owner's device out", async () => {
  await owner
    .request('post', '/auth/logout')
    .send({ refreshToken: owner.session.refreshToken })
    .expect(204);

  expect((await otherOwner.refresh()).status).toBe(200);
});
