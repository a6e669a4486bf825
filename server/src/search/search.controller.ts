import { routes, toIso, type PublicInstructor, type RouteResponse } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { SearchService } from './search.service.ts';
import { SlotsService } from './slots.service.ts';

@Controller()
export class SearchController {
  constructor(
    private readonly search: SearchService,
    private readonly slots: SlotsService,
  ) {}

  @Endpoint(routes.searchInstructors)
  searchInstructors(
    @Input() { query }: EndpointInput<typeof routes.searchInstructors>,
  ): Promise<RouteResponse<'searchInstructors'>> {
    return this.search.searchInstructors(query);
  }

  @Endpoint(routes.getInstructor)
  getInstructor(
    @Input() { params }: EndpointInput<typeof routes.getInstructor>,
  ): Promise<PublicInstructor> {
    return this.search.getInstructor(params.id);
  }

  @Endpoint(routes.listSlots)
  async listSlots(
    @CurrentUser() user: Principal,
    @Input() { params, query }: EndpointInput<typeof routes.listSlots>,
  ): Promise<RouteResponse<'listSlots'>> {
    const starts = await this.slots.listSlots(user.id, params.id, query);
    return { starts: starts.map(toIso) };
  }
}
