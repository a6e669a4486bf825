import type { LoggerService } from '@nestjs/common';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

/** Returns the `code` property of a Node, PostgreSQL, SMTP or Fastify error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : undefined;
}

// An allowlist, because database errors carry row values in `parameters` and `detail`.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: getErrorCode(error), stack: error.stack };
}

export function createLogger(level: Settings['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Routes Nest's own messages to `logger`. Its start-up messages are logged at debug level. */
export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(message),
    warn: (message: unknown) => logger.warn(message),
    error: (message: unknown) => logger.error(message),
  };
}
