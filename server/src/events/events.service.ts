import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Database, defineStatement } from '../database/database.ts';
import { EVENT_CHANNEL, type ChannelMessage } from './event-channel.ts';

const publishStatement = defineStatement(
  'publish_events',
  `SELECT pg_notify('${EVENT_CHANNEL}', message) FROM unnest($1::text[]) AS message`,
);

@Injectable()
export class EventsService {
  constructor(private readonly database: Database) {}

  /** Reaches the sockets on every server, once the transaction of `manager` commits. */
  async publishMessages(messages: ChannelMessage[], manager?: EntityManager): Promise<void> {
    const payloads = messages.map((message) => JSON.stringify(message));
    await this.database.runStatement(publishStatement, [payloads], manager);
  }
}
