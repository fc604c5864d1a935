import { nodeCryptoService } from '../../dev/fakes/nodeCryptoService';
import { getRunEnvironment } from '../support/runEnvironment';
import { expect, test } from '../support/test';

test('a write survives an immediate reload', async ({ device }) => {
  await device.page.evaluate(() =>
    window.daykeep.services.keyValueStore.open('test').set('name', 'value'),
  );

  await device.reload();

  expect((await device.dumpStorage()).keyValues.test).toEqual({ name: 'value' });
});

test('the clock keeps its offset across a reload', async ({ createDevice }) => {
  const device = await createDevice({ timezoneId: 'Asia/Tokyo', startTime: '2030-05-01T09:00' });
  await device.advanceClock(24 * 60 * 60_000);

  await device.reload();

  const time = await device.page.evaluate(() => window.daykeep.services.clock.now());
  expect(new Date(time).toISOString()).toMatch(/^2030-05-02T00:/);
});

test('an offline device fails HTTP requests as a network error', async ({ device }) => {
  const requestHealth = () =>
    device.page.evaluate(
      (url) =>
        window.daykeep.services.httpClient.get(url).then(
          (response) => response.status,
          (error) => error.code,
        ),
      `${getRunEnvironment().apiUrl}/health`,
    );
  expect(await requestHealth()).toBe(200);

  await device.setOffline(true);

  expect(await requestHealth()).toBe('ERR_NETWORK');
});

test("the browser's ciphertext decrypts on Node", async ({ device }) => {
  const ciphertext = await device.page.evaluate(() => {
    const { crypto } = window.daykeep.services;
    const key = crypto.deriveSubkey(crypto.computeHmac(new Uint8Array(32), Uint8Array.of(1)), 'a');
    const plaintext = crypto.toBytes('Café', 'utf8');
    return crypto.toText(crypto.encrypt(key, plaintext, Uint8Array.of(2)), 'base64');
  });

  const hmac = nodeCryptoService.computeHmac(new Uint8Array(32), Uint8Array.of(1));
  const key = nodeCryptoService.deriveSubkey(hmac, 'a');
  const bytes = nodeCryptoService.decrypt(key, Buffer.from(ciphertext, 'base64'), Uint8Array.of(2));

  expect(nodeCryptoService.toText(bytes, 'utf8')).toBe('Café');
});
