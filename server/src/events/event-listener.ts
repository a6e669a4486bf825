import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import type { Logger } from 'pino';
import postgres from 'postgres';
import { CONNECT_TIMEOUT_MS } from '../database/data-source.ts';
import { InjectLogger, InjectSettings } from '../runtime/runtime.module.ts';
import type { Settings } from '../runtime/settings.ts';
import { EVENT_CHANNEL, type ChannelMessage } from './event-channel.ts';
import { SocketRegistry } from './socket-registry.ts';

const RECONNECT_DELAY_S = 0.5;
const KEEP_ALIVE_S = 10;

/** Relays committed NOTIFY messages to the sockets of this server. */
@Injectable()
export class EventListener implements OnApplicationBootstrap, BeforeApplicationShutdown {
  /** False while the LISTEN connection is down, when this server's sockets get no events. */
  isListening = false;
  private readonly client: postgres.Sql;

  constructor(
    private readonly registry: SocketRegistry,
    @InjectSettings() settings: Settings,
    @InjectLogger() private readonly logger: Logger,
  ) {
    this.client = postgres(settings.databaseUrl, {
      max: 1,
      backoff: () => RECONNECT_DELAY_S,
      connect_timeout: CONNECT_TIMEOUT_MS / 1000,
      keep_alive: KEEP_ALIVE_S,
      connection: { application_name: 'kerbside-events' },
    });
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.client.listen(
      EVENT_CHANNEL,
      (payload) => this.relayMessage(JSON.parse(payload)),
      () => this.handleConnect(),
      (error) => this.handleDisconnect(error),
    );
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.client.end({ timeout: 0 });
  }

  private handleConnect(): void {
    this.isListening = true;
    // Messages sent while disconnected are lost.
    this.registry.broadcastFrame({ event: 'refetch' });
  }

  private handleDisconnect(error: Error): void {
    if (this.isListening) this.logger.warn({ err: error }, 'LISTEN connection lost');
    this.isListening = false;
  }

  private relayMessage(message: ChannelMessage): void {
    if ('frame' in message) this.registry.sendToUser(message.userId, message.frame);
    else this.registry.closeSession(message.userId, message.revokedSessionId);
  }
}
