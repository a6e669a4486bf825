import { Refusal } from '@kerbside/core';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import {
  createSignedOutRefusal,
  getBearerToken,
  type AuthenticatedRequest,
} from '../sessions/principal.ts';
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
    if (access !== 'user' && access !== principal.role)
      throw new Refusal('forbidden', `Only ${access}s can do that`);
    request.principal = principal;
    return true;
  }
}
