import { SECOND_MS, serverFrameSchema, type ClientFrame, type ServerFrame } from '@kerbside/core';

import { getBackoffDelayMs } from '@/api/backoff';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
/** Over two heartbeat intervals. A socket on a lost mobile link never reports its own close. */
const IDLE_TIMEOUT_MS = 65 * SECOND_MS;

interface EventSocketOptions {
  url: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  /** `closeCode` is undefined after a timeout. */
  onDisconnect: (closeCode?: number) => void;
}

/** An authenticated WebSocket that reconnects with backoff until `closeConnection` is called. */
export class EventSocket {
  private readonly options: EventSocketOptions;
  private socket: WebSocket | null = null;
  private failureCount = 0;
  /** The connect or idle timeout while there is a socket, otherwise the reconnect delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: EventSocketOptions) {
    this.options = options;
  }

  /** Replaces the current socket, if there is one. */
  openConnection(): void {
    this.closeConnection();
    const { url, token } = this.options;
    const authenticateFrame: ClientFrame = { event: 'authenticate', data: { token } };
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify(authenticateFrame));
    socket.onmessage = ({ data }) => this.handleMessage(data);
    socket.onclose = ({ code }) => this.handleClose(code);
    this.socket = socket;
    this.restartTimeout(CONNECT_TIMEOUT_MS);
  }

  closeConnection(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleMessage(text: string): void {
    this.restartTimeout(IDLE_TIMEOUT_MS);
    // A newer server may send events that this version of the app does not know.
    const { data: frame } = serverFrameSchema.safeParse(JSON.parse(text));
    if (!frame) return;
    if (frame.event === 'ready') this.failureCount = 0;
    this.options.onFrame(frame);
  }

  private handleClose(closeCode?: number): void {
    this.closeConnection();
    this.timer = setTimeout(() => this.openConnection(), getBackoffDelayMs(this.failureCount++));
    this.options.onDisconnect(closeCode);
  }

  private restartTimeout(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleClose(), timeoutMs);
  }
}
