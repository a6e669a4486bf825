import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Forwards a loopback port to the server at `targetUrl`, so that a test can cut the link. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer((client) => {
    if (!isConnected) return client.destroy();
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy()).on('close', () => sockets.delete(socket));
      socket.setNoDelay().pipe(peer);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(target);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function disconnect(): void {
    isConnected = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    disconnect,
    reconnect(): void {
      isConnected = true;
    },
    async close(): Promise<void> {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
