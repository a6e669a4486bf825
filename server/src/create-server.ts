import 'reflect-metadata';
import type { ServerFrame } from '@kerbside/core';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { WsAdapter } from '@nestjs/platform-ws';
import type { DestinationStream } from 'pino';
import { AppModule } from './app.module.ts';
import { EventsService } from './events/events.service.ts';
import { configureHttp, createHttpAdapter } from './http/configure-http.ts';
import { PushTokensService } from './notifications/push-tokens.service.ts';
import { createLogger, createNestLogger } from './runtime/logger.ts';
import type { Runtime } from './runtime/runtime.module.ts';

const MAX_FRAME_BYTES = 1024;
const SOCKET_CLOSE_TIMEOUT_MS = 2_000;

interface ServerOptions extends Omit<Runtime, 'logger'> {
  /** Defaults to stdout. */
  logDestination?: DestinationStream;
}

export interface Server {
  app: NestFastifyApplication;
  /** Starts the API, the socket and the job workers. Resolves to the local URL. */
  listen(): Promise<string>;
  /** Sends `frame` to the sockets of `userId` on every server. */
  publishFrame(userId: string, frame: ServerFrame): Promise<void>;
  /** Returns the device tokens that a `PushSender` delivers to. */
  listPushTokens(userId: string): Promise<string[]>;
  /** Waits for running requests and jobs, then releases every connection. */
  close(): Promise<void>;
}

export async function createServer({ logDestination, ...options }: ServerOptions): Promise<Server> {
  const { settings } = options;
  const runtime = { ...options, logger: createLogger(settings.logLevel, logDestination) };
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(runtime),
    createHttpAdapter(runtime),
    {
      logger: createNestLogger(runtime.logger),
      abortOnError: false,
      bodyParser: false,
    },
  );
  configureHttp(app);
  app.useWebSocketAdapter(
    new WsAdapter(app, {
      maxPayload: MAX_FRAME_BYTES,
      gracefulShutdown: true,
      gracePeriod: SOCKET_CLOSE_TIMEOUT_MS,
    }),
  );
  return {
    app,
    async listen() {
      try {
        await app.listen(settings.port, settings.host);
      } catch (error) {
        await app.close();
        throw error;
      }
      return app.getUrl();
    },
    publishFrame: (userId, frame) => app.get(EventsService).publishMessages([{ userId, frame }]),
    listPushTokens: (userId) => app.get(PushTokensService).listTokens(userId),
    close: () => app.close(),
  };
}
