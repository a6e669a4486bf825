import {
  clientFrameSchema,
  EVENTS_PATH,
  UNAUTHENTICATED_CLOSE_CODE,
  type ServerFrame,
} from '@kerbside/core';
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
import { SessionsService } from '../sessions/sessions.service.ts';
import { SocketRegistry } from './socket-registry.ts';

const AUTHENTICATION_TIMEOUT_MS = 5_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
// Distinct from a refused token, so that a slow network or a database outage signs nobody out.
const TIMEOUT_CLOSE_CODE = 4408;
const TRY_AGAIN_CLOSE_CODE = 1013;

@WebSocketGateway({ path: EVENTS_PATH })
export class EventsGateway implements OnGatewayInit, OnGatewayConnection, OnModuleDestroy {
  @WebSocketServer() private readonly server!: Server;
  private readonly authenticationTimers = new WeakMap<WebSocket, NodeJS.Timeout>();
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
      this.registry.addSocket(socket, principal);
      socket.send(JSON.stringify({ event: 'ready' } satisfies ServerFrame));
    } catch (error) {
      this.logger.warn({ err: error }, 'Socket authentication failed');
      socket.close(TRY_AGAIN_CLOSE_CODE);
    }
  }

  async runHeartbeat(): Promise<void> {
    this.pingSockets();
    // React Native hides ping frames, so the app needs this one to detect a lost connection.
    this.registry.broadcastFrame({ event: 'heartbeat' });
    await this.closeEndedSessions();
  }

  private pingSockets(): void {
    for (const socket of this.server.clients) {
      if (this.awaitingPong.has(socket)) {
        socket.terminate();
      } else {
        this.awaitingPong.add(socket);
        socket.ping();
      }
    }
  }

  /** Covers expiry, and a revocation that was published while LISTEN was disconnected. */
  private async closeEndedSessions(): Promise<void> {
    try {
      const ended = await this.sessions.filterEnded(this.registry.listPrincipals());
      for (const { id, sessionId } of ended) this.registry.closeSession(id, sessionId);
    } catch (error) {
      this.logger.warn({ err: error }, 'Socket session check failed');
    }
  }
}
