import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Forwards a loopback port to the server at `targetUrl`, so that a test can interrupt it. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'connected' | 'disconnected' | 'paused' = 'connected';

  const server = createServer((client) => {
    if (state === 'disconnected') return client.destroy();
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy()).on('close', () => sockets.delete(socket));
      socket.on('data', (chunk) => peer.write(chunk)).on('end', () => peer.end());
      socket.setNoDelay();
      if (state === 'paused') socket.pause();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(target);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Resets every connection and refuses new ones. */
  function dropConnections(): void {
    state = 'disconnected';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    dropConnections,
    /** Forwards nothing and reports no error, like a network that drops packets. */
    pauseTraffic(): void {
      state = 'paused';
      for (const socket of sockets) socket.pause();
    },
    resumeTraffic(): void {
      state = 'connected';
      for (const socket of sockets) socket.resume();
    },
    async close(): Promise<void> {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
