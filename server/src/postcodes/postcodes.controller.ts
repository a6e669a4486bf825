import { Refusal, routes, type PostcodeLocation, type RouteResponse } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { loadTownIndex } from './bundled-data.ts';
import { findPostcodeLocation, UNKNOWN_POSTCODE_MESSAGE } from './locate-postcode.ts';

const TOWN_RESULT_LIMIT = 10;

@Controller()
export class PostcodesController {
  @Endpoint(routes.lookUpPostcode)
  lookUpPostcode(
    @Input() { params }: EndpointInput<typeof routes.lookUpPostcode>,
  ): PostcodeLocation {
    const location = findPostcodeLocation(params.postcode);
    if (!location) throw new Refusal('not_found', UNKNOWN_POSTCODE_MESSAGE, 'postcode');
    return location;
  }

  @Endpoint(routes.searchTowns)
  searchTowns(
    @Input() { query }: EndpointInput<typeof routes.searchTowns>,
  ): RouteResponse<'searchTowns'> {
    return { items: loadTownIndex().searchByPrefix(query.q, TOWN_RESULT_LIMIT), nextCursor: null };
  }
}
