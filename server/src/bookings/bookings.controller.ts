import {
  createTextSchema,
  IDEMPOTENCY_KEY_HEADER,
  parseInput,
  routes,
  type Booking,
  type RouteResponse,
} from '@kerbside/core';
import { Controller, Headers } from '@nestjs/common';
import { z } from 'zod';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { BookingRequestsService } from './booking-requests.service.ts';
import { BookingsService } from './bookings.service.ts';

const headersSchema = z.object({ [IDEMPOTENCY_KEY_HEADER]: createTextSchema(200).optional() });

@Controller()
export class BookingsController {
  constructor(
    private readonly bookings: BookingsService,
    private readonly requests: BookingRequestsService,
  ) {}

  @Endpoint(routes.createBooking)
  createBooking(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.createBooking>,
    @Headers() headers: unknown,
  ): Promise<Booking> {
    const idempotencyKey = parseInput(headersSchema, headers)[IDEMPOTENCY_KEY_HEADER] || null;
    return this.requests.requestLesson({ learnerId: user.id, body, idempotencyKey });
  }

  @Endpoint(routes.listBookings)
  listBookings(
    @CurrentUser() user: Principal,
    @Input() { query }: EndpointInput<typeof routes.listBookings>,
  ): Promise<RouteResponse<'listBookings'>> {
    return this.bookings.listBookings(user, query.cursor);
  }

  @Endpoint(routes.getBooking)
  getBooking(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.getBooking>,
  ): Promise<Booking> {
    return this.bookings.getBooking(user, params.id);
  }
}
