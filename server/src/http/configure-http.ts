import { maxHeaderSize } from 'node:http';
import { SERVER_TIME_HEADER, type ErrorBody } from '@kerbside/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyReply } from 'fastify';
import type { Runtime } from '../runtime/runtime.module.ts';

export const MALFORMED_REQUEST: ErrorBody = {
  code: 'invalid_input',
  message: 'The request body or URL is malformed',
};
export const MAX_BODY_KB = 64;
// Long enough for a 10 MB upload on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 180_000;
const PREFLIGHT_MAX_AGE_S = 86_400;

export function createHttpAdapter({ settings, clock, logger }: Runtime): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_KB * 1024,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustProxy ?? false,
    // Long parameters reach the route's schema, which refuses them by field.
    routerOptions: { maxParamLength: maxHeaderSize },
    multipart: true,
    skipMiddie: true,
    // A URL that cannot be decoded reaches neither the hooks nor the exception filter.
    frameworkErrors: (_error: Error, _request: unknown, reply: FastifyReply) =>
      reply.status(400).header(SERVER_TIME_HEADER, clock.now()).send(MALFORMED_REQUEST),
  });
  const fastify = adapter.getInstance();
  // Many clients send a JSON content type with no body, which Fastify's own parser refuses.
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    if (!reply.hasHeader('Cache-Control')) reply.header('Cache-Control', 'no-store');
    // A keep-alive connection would hold up the shutdown until its 72 second idle timeout.
    if (!fastify.server.listening) reply.header('Connection', 'close');
    done();
  });
  fastify.addHook('onResponse', (request, reply, done) => {
    // The route pattern is logged, because a URL can hold a postcode, a position or a secret.
    logger.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });
  return adapter;
}

export function configureHttp(app: NestFastifyApplication): void {
  app.useSecurityHeaders({ crossOriginResourcePolicy: { policy: 'cross-origin' } });
  // Any origin may call the API: it takes bearer tokens only, which a browser never adds by itself.
  app.enableCors({
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_S,
  });
}
