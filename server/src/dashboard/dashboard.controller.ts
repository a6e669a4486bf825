import { routes, type Dashboard } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { DashboardService } from './dashboard.service.ts';

@Controller()
export class DashboardController {
  constructor(private readonly dashboard: DashboardService) {}

  @Endpoint(routes.getDashboard)
  getDashboard(@CurrentUser() user: Principal): Promise<Dashboard> {
    return this.dashboard.getDashboard(user.id);
  }
}
