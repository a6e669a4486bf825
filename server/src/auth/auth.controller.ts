import { routes, type RouteResponse, type Session } from '@kerbside/core';
import { Controller, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Database } from '../database/database.ts';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { ClientNetwork } from '../rate-limits/client-network.ts';
import { RateLimiter } from '../rate-limits/rate-limiter.ts';
import { CurrentUser, getBearerToken, type Principal } from '../sessions/principal.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { OneTimeCodesService } from './one-time-codes.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller()
export class AuthController {
  constructor(
    private readonly database: Database,
    private readonly signInService: SignInService,
    private readonly codes: OneTimeCodesService,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  @Endpoint(routes.signUp)
  async signUp(
    @Input() { body }: EndpointInput<typeof routes.signUp>,
    @ClientNetwork() network: string,
  ): Promise<Session> {
    await this.rateLimiter.countAttempt('signUpsPerNetwork', network);
    return this.signInService.signUp(body);
  }

  @Endpoint(routes.signIn)
  async signIn(
    @Input() { body }: EndpointInput<typeof routes.signIn>,
    @ClientNetwork() network: string,
  ): Promise<Session> {
    await this.rateLimiter.countAttempt('signInsPerNetwork', network);
    return this.signInService.signInWithPassword(body);
  }

  @Endpoint(routes.requestCode)
  async requestCode(
    @Input() { body }: EndpointInput<typeof routes.requestCode>,
    @ClientNetwork() network: string,
  ): Promise<void> {
    await this.rateLimiter.countAttempt('codesPerNetwork', network);
    await this.codes.sendCode(body.email);
  }

  @Endpoint(routes.verifyCode)
  async verifyCode(
    @Input() { body }: EndpointInput<typeof routes.verifyCode>,
    @ClientNetwork() network: string,
    @Req() request: FastifyRequest,
  ): Promise<RouteResponse<'verifyCode'>> {
    await this.rateLimiter.countAttempt('signInsPerNetwork', network);
    return this.signInService.signInWithCode(body, getBearerToken(request));
  }

  @Endpoint(routes.signOut)
  signOut(@CurrentUser() user: Principal): Promise<void> {
    return this.database.runTransaction((manager) =>
      this.sessions.revokeSessions(manager, { id: user.sessionId }),
    );
  }
}
