import { AxiosError, type AxiosAdapter } from 'axios';

/** An axios adapter that fails every request as a device without a connection does. */
export const rejectWithNetworkError: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
