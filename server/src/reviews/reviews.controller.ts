import { routes, type Review, type RouteResponse } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { ReviewsService } from './reviews.service.ts';

@Controller()
export class ReviewsController {
  constructor(private readonly reviews: ReviewsService) {}

  @Endpoint(routes.createReview)
  createReview(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.createReview>,
  ): Promise<Review> {
    return this.reviews.createReview(user, params.id, body);
  }

  @Endpoint(routes.listReviews)
  listReviews(
    @Input() { params, query }: EndpointInput<typeof routes.listReviews>,
  ): Promise<RouteResponse<'listReviews'>> {
    return this.reviews.listReviews(params.id, query.cursor);
  }

  @Endpoint(routes.reportReview)
  reportReview(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.reportReview>,
  ): Promise<void> {
    return this.reviews.reportReview(user, params.id, body.reason);
  }
}
