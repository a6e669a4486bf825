import { routes, type User } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { UsersService } from './users.service.ts';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Endpoint(routes.getMe)
  getMe(@CurrentUser() user: Principal): Promise<User> {
    return this.users.getUser(user.id);
  }

  @Endpoint(routes.updateMe)
  updateMe(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.updateMe>,
  ): Promise<User> {
    return this.users.updateDetails(user, body);
  }
}
