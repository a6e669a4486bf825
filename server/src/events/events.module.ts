import { Global, Module } from '@nestjs/common';
import { EventListener } from './event-listener.ts';
import { EventsGateway } from './events.gateway.ts';
import { EventsService } from './events.service.ts';
import { SocketRegistry } from './socket-registry.ts';

@Global()
@Module({
  providers: [EventsService, EventsGateway, EventListener, SocketRegistry],
  exports: [EventsService, EventListener],
})
export class EventsModule {}
