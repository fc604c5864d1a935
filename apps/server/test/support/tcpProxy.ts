import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface DatabaseProxy {
  url: string;
  /** Going offline drops every connection and each new one, as a database restart does. */
  setOnline(isOnline: boolean): void;
  close(): void;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAccepting = true;

  const server = createServer((client) => {
    if (!isAccepting) return void client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [client, upstream]) sockets.add(socket.on('error', () => undefined));
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const setOnline = (isOnline: boolean): void => {
    isAccepting = isOnline;
    if (!isOnline) sockets.forEach((socket) => socket.destroy());
  };
  return {
    url: proxyUrl.href,
    setOnline,
    close() {
      setOnline(false);
      server.close();
    },
  };
}
