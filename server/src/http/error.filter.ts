import { Refusal, type ErrorBody } from '@kerbside/core';
import {
  Catch,
  HttpException,
  HttpStatus,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database/errors.ts';
import { RateLimitRefusal } from '../rate-limits/rate-limit-refusal.ts';
import { InjectLogger } from '../runtime/runtime.module.ts';
import { MALFORMED_REQUEST, MAX_BODY_KB } from './configure-http.ts';

type ErrorResponse = ErrorBody & { status: number };

/** Nest's and Fastify's own messages echo the request, so they are replaced. */
function describeHttpException(error: HttpException): ErrorResponse | undefined {
  const status = error.getStatus();
  switch (status) {
    case HttpStatus.NOT_FOUND:
      return new Refusal('not_found', 'We could not find that');
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return new Refusal('too_large', `The request is over ${MAX_BODY_KB} KB`);
    case HttpStatus.UNSUPPORTED_MEDIA_TYPE:
      return new Refusal('unsupported_media', 'Send the request as application/json');
    case HttpStatus.SERVICE_UNAVAILABLE:
      return { status, code: 'unavailable', message: error.message };
    default:
      return status < 500 ? { status, ...MALFORMED_REQUEST } : undefined;
  }
}

function describeError(error: unknown): ErrorResponse | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof HttpException) return describeHttpException(error);
  if (!isDatabaseUnavailable(error)) return undefined;
  return {
    status: HttpStatus.SERVICE_UNAVAILABLE,
    code: 'unavailable',
    message: 'Kerbside is unavailable just now. Try again in a moment',
  };
}

const INTERNAL_ERROR: ErrorResponse = {
  status: HttpStatus.INTERNAL_SERVER_ERROR,
  code: 'internal_error',
  message: 'Something went wrong on our side. Try again',
};

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(@InjectLogger() private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { status, code, message, field } = describeError(error) ?? INTERNAL_ERROR;
    if (status >= 500)
      this.logger.error({ err: error, route: reply.request.routeOptions.url }, 'Request failed');
    if (error instanceof RateLimitRefusal) reply.header('Retry-After', error.retryAfterSeconds);
    void reply
      .status(status)
      .type('application/json')
      .header('Cache-Control', 'no-store')
      .send({ code, message, field });
  }
}
