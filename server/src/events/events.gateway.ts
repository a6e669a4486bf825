import { setTimeout as delay } from 'node:timers/promises';
import { clientFrameSchema, EVENTS_PATH, UNAUTHENTICATED_CLOSE_CODE } from '@kerbside/core';
import type { OnModuleDestroy } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
  WebSocketGateway,
  WebSocketServer,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import type { Logger } from 'pino';
import type { WebSocket, WebSocketServer as Server } from 'ws';
import { InjectLogger } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { sendFrame, SocketRegistry } from './socket-registry.ts';

const AUTHENTICATION_TIMEOUT_MS = 5_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
const HEARTBEAT_BATCH_SIZE = 50;
const HEARTBEAT_BATCH_DELAY_MS = 20;
// Distinct from a refused token, so that a slow network or a database outage signs nobody out.
const TIMEOUT_CLOSE_CODE = 4408;
const TRY_AGAIN_CLOSE_CODE = 1013;

@WebSocketGateway({ path: EVENTS_PATH })
export class EventsGateway implements OnGatewayInit, OnGatewayConnection, OnModuleDestroy {
  @WebSocketServer() private readonly server!: Server;
  private readonly authenticationTimers = new WeakMap<WebSocket, NodeJS.Timeout>();
  private readonly principals = new WeakMap<WebSocket, Principal>();
  private readonly awaitingPong = new WeakSet<WebSocket>();
  private heartbeatTimer?: NodeJS.Timeout;

  constructor(
    private readonly sessions: SessionsService,
    private readonly registry: SocketRegistry,
    @InjectLogger() private readonly logger: Logger,
  ) {}

  afterInit(): void {
    this.heartbeatTimer = setInterval(() => void this.runHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.heartbeatTimer);
  }

  handleConnection(socket: WebSocket): void {
    const timer = setTimeout(
      () => socket.close(TIMEOUT_CLOSE_CODE, 'Authentication timed out'),
      AUTHENTICATION_TIMEOUT_MS,
    );
    this.authenticationTimers.set(socket, timer);
    socket.once('close', () => clearTimeout(timer));
    socket.on('pong', () => this.awaitingPong.delete(socket));
  }

  /** A socket gets one attempt. Further `authenticate` frames are ignored. */
  @SubscribeMessage('authenticate')
  async authenticateSocket(
    @ConnectedSocket() socket: WebSocket,
    @MessageBody() data: unknown,
  ): Promise<void> {
    clearTimeout(this.authenticationTimers.get(socket));
    if (!this.authenticationTimers.delete(socket)) return;
    try {
      const token = clientFrameSchema.shape.data.safeParse(data).data?.token;
      const principal = await this.sessions.findPrincipal(token);
      if (!principal) return socket.close(UNAUTHENTICATED_CLOSE_CODE, 'Invalid token');
      if (socket.readyState !== socket.OPEN) return;
      this.principals.set(socket, principal);
      this.registry.addSocket(socket, principal);
      sendFrame(socket, { event: 'ready' });
    } catch (error) {
      this.logger.warn({ err: error }, 'Socket authentication failed');
      socket.close(TRY_AGAIN_CLOSE_CODE);
    }
  }

  /** Pauses between batches, because one pass over thousands of sockets would delay every event. */
  async runHeartbeat(): Promise<void> {
    const sockets = [...this.server.clients];
    for (let offset = 0; offset < sockets.length; offset += HEARTBEAT_BATCH_SIZE) {
      const batch = sockets
        .slice(offset, offset + HEARTBEAT_BATCH_SIZE)
        .filter((socket) => socket.readyState === socket.OPEN);
      for (const socket of batch) this.pingSocket(socket);
      // Not awaited, so that a database outage does not delay the next batch.
      void this.closeEndedSessions(batch);
      await delay(HEARTBEAT_BATCH_DELAY_MS);
    }
  }

  private pingSocket(socket: WebSocket): void {
    if (this.awaitingPong.has(socket)) return socket.terminate();
    this.awaitingPong.add(socket);
    socket.ping();
    // React Native hides ping frames, so the app needs this one to detect a lost connection.
    if (this.principals.has(socket)) sendFrame(socket, { event: 'heartbeat' });
  }

  /** Covers expiry, and a revocation that was published while LISTEN was disconnected. */
  private async closeEndedSessions(sockets: WebSocket[]): Promise<void> {
    try {
      const principals = sockets.flatMap((socket) => this.principals.get(socket) ?? []);
      const ended = await this.sessions.filterEnded(principals);
      for (const { id, sessionId } of ended) this.registry.closeSession(id, sessionId);
    } catch (error) {
      this.logger.warn({ err: error }, 'Socket session check failed');
    }
  }
}
