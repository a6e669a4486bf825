import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import postgres from 'postgres';
import { CONNECT_TIMEOUT_MS } from '../database/data-source.ts';
import { InjectSettings } from '../runtime/runtime.module.ts';
import type { Settings } from '../runtime/settings.ts';
import { EVENT_CHANNEL, type ChannelMessage } from './event-channel.ts';
import { SocketRegistry } from './socket-registry.ts';

const RECONNECT_DELAY_S = 0.5;
const KEEP_ALIVE_S = 10;

/** Relays committed NOTIFY messages to the sockets of this server. */
@Injectable()
export class EventListener implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly client: postgres.Sql;

  constructor(
    private readonly registry: SocketRegistry,
    @InjectSettings() settings: Settings,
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
      // Runs after every reconnect. Messages sent while disconnected are lost.
      () => this.registry.broadcast({ event: 'refetch' }),
    );
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.client.end({ timeout: 0 });
  }

  private relayMessage(message: ChannelMessage): void {
    if ('frame' in message) this.registry.sendToUser(message.userId, message.frame);
    else this.registry.closeSession(message.userId, message.revokedSessionId);
  }
}
