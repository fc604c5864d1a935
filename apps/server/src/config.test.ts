import { readConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/daykeep',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Daykeep <hello@example.com>',
};

it('defaults to loopback, no trusted proxy and no model', () => {
  expect(readConfig(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    model: null,
    settings: { trustedProxyCount: 0 },
  });
});

it.each(Object.keys(ENVIRONMENT))('has no default for %s', (name) => {
  expect(() => readConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(name);
});

it.each([
  ['AUTH_SECRET', 'short'],
  ['API_PORT', 'http'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['STORAGE_LIMIT_MIB', '0'],
  ['MODEL_BASE_URL', 'http://localhost:8080'],
])('refuses %s=%s', (name, value) => {
  expect(() => readConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it('reads the model server', () => {
  const { model } = readConfig({
    ...ENVIRONMENT,
    MODEL_BASE_URL: 'http://localhost:8080',
    MODEL_NAME: 'local',
  });

  expect(model).toEqual({ baseUrl: 'http://localhost:8080', modelName: 'local' });
});
