import axios, { AxiosError } from 'axios';
import { AccountApi } from './AccountApi';

/** The stored access token has expired; the server accepts only `validToken`. */
function createApi({ validToken = 'new', isSessionValid = true } = {}) {
  const paths: (string | undefined)[] = [];
  const tokens = { accessToken: 'expired', refreshToken: 'refresh' };
  const httpClient = axios.create({
    adapter: async (config) => {
      paths.push(config.url);
      const response = {
        status: 200,
        statusText: '',
        headers: {},
        config,
        data: { accessToken: 'new' },
      };
      const isRefresh = config.url === '/auth/refresh';
      if (isRefresh ? isSessionValid : config.headers.Authorization === `Bearer ${validToken}`)
        return response;
      const refusal = { ...response, status: 401, data: { error: { code: 'unauthorized' } } };
      throw new AxiosError('Unauthorized', undefined, config, null, refusal);
    },
  });
  const api = new AccountApi({
    httpClient,
    getServerUrl: () => 'https://daykeep.test',
    tokenStore: {
      getToken: async (name) => tokens[name],
      setToken: async (name, token) => void (tokens[name] = token),
    },
  });
  return { api, paths, tokens };
}

test('requests that get a 401 together share one refresh', async () => {
  const { api, paths } = createApi();

  await Promise.all([api.pullRecords(0), api.pushRecords([]), api.getKeyBundle()]);

  expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('a later request uses the refreshed token', async () => {
  const { api, paths } = createApi();

  await api.pullRecords(0);
  await api.getKeyBundle();

  expect(paths).toEqual(['/sync/pull', '/auth/refresh', '/sync/pull', '/keys']);
});

test('a second 401 is not refreshed again', async () => {
  const { api, paths } = createApi({ validToken: 'none' });

  await expect(api.pullRecords(0)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(paths).toEqual(['/sync/pull', '/auth/refresh', '/sync/pull']);
});

test('a refused refresh leaves the stored tokens', async () => {
  const { api, tokens } = createApi({ isSessionValid: false });

  await expect(api.pullRecords(0)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(tokens).toEqual({ accessToken: 'expired', refreshToken: 'refresh' });
});
