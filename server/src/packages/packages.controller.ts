import { routes, type LessonPackage, type RouteResponse } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { PackagesService } from './packages.service.ts';

@Controller()
export class PackagesController {
  constructor(private readonly packages: PackagesService) {}

  @Endpoint(routes.listPackages)
  listPackages(
    @CurrentUser() user: Principal,
    @Input() { query }: EndpointInput<typeof routes.listPackages>,
  ): Promise<RouteResponse<'listPackages'>> {
    return this.packages.listPackages(user, query.learnerId);
  }

  @Endpoint(routes.closePackage)
  closePackage(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.closePackage>,
  ): Promise<LessonPackage> {
    return this.packages.closePackage(user, params.id);
  }
}
