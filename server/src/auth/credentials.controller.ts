import { routes, type User } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { RateLimiter } from '../rate-limits/rate-limiter.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { CredentialsService } from './credentials.service.ts';

@Controller()
export class CredentialsController {
  constructor(
    private readonly credentials: CredentialsService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  @Endpoint(routes.setPassword)
  async setPassword(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.setPassword>,
  ): Promise<User> {
    await this.rateLimiter.countAttempt('credentialChangesPerUser', user.id);
    return this.credentials.setPassword(user, body);
  }

  @Endpoint(routes.correctEmail)
  async correctEmail(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.correctEmail>,
  ): Promise<User> {
    await this.rateLimiter.countAttempt('credentialChangesPerUser', user.id);
    return this.credentials.correctEmail(user, body.email);
  }

  @Endpoint(routes.confirmEmail)
  confirmEmail(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.confirmEmail>,
  ): Promise<User> {
    return this.credentials.confirmEmail(user, body.code);
  }
}
