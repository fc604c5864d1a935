import { once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import type { Device } from './device';
import { KEY_BUNDLE } from './fixtures';

/** Starts a request whose body the test writes itself; chunked unless `contentLength` is given. */
export function openRequest(
  device: Device,
  method: string,
  url: string,
  contentLength?: number,
): ClientRequest {
  const clientRequest = request(url, {
    method,
    headers: {
      Authorization: `Bearer ${device.session.accessToken}`,
      'X-Sync-Key-Id': KEY_BUNDLE.syncKeyId,
      ...(contentLength && { 'Content-Length': contentLength }),
    },
  });
  clientRequest.on('error', () => undefined).flushHeaders();
  return clientRequest;
}

/** Waits for the response and closes the connection, whether or not the body was finished. */
export async function waitForStatus(clientRequest: ClientRequest): Promise<number | undefined> {
  const [response] = (await once(clientRequest, 'response')) as [IncomingMessage];
  clientRequest.destroy();
  return response.statusCode;
}
