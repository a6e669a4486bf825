import { assertRoleAllowed, createSignedOutRefusal } from '@kerbside/core';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { getBearerToken, type AuthenticatedRequest } from '../sessions/principal.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { getRoute } from './endpoint.ts';

/** Enforces each route's `access`. `getRoute` throws for a handler that declares none. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly sessions: SessionsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // The gateway authenticates its own sockets.
    if (context.getType() === 'ws') return true;
    const { access } = getRoute(context);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const principal = await this.sessions.findPrincipal(getBearerToken(request));
    if (!principal) throw createSignedOutRefusal();
    assertRoleAllowed(access, principal.role);
    request.principal = principal;
    return true;
  }
}
