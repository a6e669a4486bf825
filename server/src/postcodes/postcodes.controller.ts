import { routes, type PostcodeLocation, type RouteResponse } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { loadGazetteer } from './bundled-data.ts';

@Controller()
export class PostcodesController {
  /** Loaded at start-up, so that a missing or damaged file stops the server, not a request. */
  private readonly gazetteer = loadGazetteer();

  @Endpoint(routes.lookUpPostcode)
  lookUpPostcode(
    @Input() { params }: EndpointInput<typeof routes.lookUpPostcode>,
  ): PostcodeLocation {
    return this.gazetteer.lookUpPostcode(params.postcode);
  }

  @Endpoint(routes.searchTowns)
  searchTowns(
    @Input() { query }: EndpointInput<typeof routes.searchTowns>,
  ): RouteResponse<'searchTowns'> {
    return { items: this.gazetteer.searchTowns(query.q), nextCursor: null };
  }
}
