import type { Role } from '@kerbside/core';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

/** The signed-in user of a request or socket. */
export interface Principal {
  id: string;
  role: Role;
  sessionId: string;
}

export type AuthenticatedRequest = FastifyRequest & { principal?: Principal };

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Injects the `Principal` of a route whose access is not `public`. */
export const CurrentUser = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  const { principal } = context.switchToHttp().getRequest<AuthenticatedRequest>();
  if (!principal) throw new Error('@CurrentUser() requires a route whose access is not "public"');
  return principal;
});
