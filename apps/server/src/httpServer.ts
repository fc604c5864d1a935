import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS } from './sync/limits';

/** Longer than the assistant's timeout, and shorter than the usual 30 s before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in flight have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  host: string,
  port: number,
): Promise<RunningServer> {
  // The timeouts allow a 25 MiB upload on a slow link, and outlast a proxy's idle connections.
  const server = createServer({ requestTimeout: 30 * MINUTE_MS, keepAliveTimeout: 65_000 }, app);
  server.on('request', (_request, response) => {
    response.once('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}

export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}
