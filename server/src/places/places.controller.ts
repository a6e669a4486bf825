import { routes, type Place, type RouteResponse } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { PlacesService } from './places.service.ts';

@Controller()
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Endpoint(routes.listPlaces)
  async listPlaces(@CurrentUser() user: Principal): Promise<RouteResponse<'listPlaces'>> {
    return { items: await this.places.listPlaces(user.id), nextCursor: null };
  }

  @Endpoint(routes.createPlace)
  createPlace(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.createPlace>,
  ): Promise<Place> {
    return this.places.createPlace(user, body);
  }

  @Endpoint(routes.updatePlace)
  updatePlace(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.updatePlace>,
  ): Promise<Place> {
    return this.places.updatePlace(user, params.id, body);
  }

  @Endpoint(routes.deletePlace)
  deletePlace(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.deletePlace>,
  ): Promise<void> {
    return this.places.deletePlace(user, params.id);
  }
}
