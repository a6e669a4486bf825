import { once } from 'node:events';
import { EVENTS_PATH, type EventData, type ServerFrame } from '@kerbside/core';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 20_000;

interface ReceivedFrame {
  event: ServerFrame['event'];
  data: EventData;
}

export class SocketClient {
  readonly socket: WebSocket;
  /** Every frame received, except heartbeats. */
  readonly frames: ReceivedFrame[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  private readonly consumedFrames = new Set<ReceivedFrame>();

  constructor(baseUrl: string) {
    this.socket = new WebSocket(baseUrl + EVENTS_PATH);
    this.closed = new Promise((resolve) => this.socket.once('close', resolve));
    // A connection error also closes the socket, which `closed` reports.
    this.socket.on('error', () => undefined);
    this.socket.on('message', (message) => {
      const frame: ReceivedFrame = JSON.parse(String(message));
      if (frame.event !== 'heartbeat') this.frames.push(frame);
    });
  }

  static async openSocket(baseUrl: string): Promise<SocketClient> {
    const client = new SocketClient(baseUrl);
    await once(client.socket, 'open');
    return client;
  }

  /** Opens a socket, authenticates it and waits for `ready`. */
  static async connect(baseUrl: string, token: string): Promise<SocketClient> {
    const client = await SocketClient.openSocket(baseUrl);
    client.sendToken(token);
    await client.waitForEvent('ready');
    return client;
  }

  sendToken(token: unknown): void {
    this.socket.send(JSON.stringify({ event: 'authenticate', data: { token } }));
  }

  /** Returns the data of the first matching frame that no earlier call has returned. */
  async waitForEvent(
    event: ReceivedFrame['event'],
    isMatch: (data: EventData) => boolean = () => true,
  ): Promise<EventData> {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    for (;;) {
      const match = this.frames.find(
        (frame) => frame.event === event && !this.consumedFrames.has(frame) && isMatch(frame.data),
      );
      if (match) {
        this.consumedFrames.add(match);
        return match.data;
      }
      await once(this.socket, 'message', { signal }).catch((cause) => {
        throw new Error(`No "${event}" frame among ${JSON.stringify(this.frames)}`, { cause });
      });
    }
  }

  close(): void {
    this.socket.close();
  }
}
