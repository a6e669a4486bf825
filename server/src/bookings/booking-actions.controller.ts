import { formatDeclineReason, routes, toInstant, type Booking } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { BookingActionsService } from './booking-actions.service.ts';

@Controller()
export class BookingActionsController {
  constructor(private readonly actions: BookingActionsService) {}

  @Endpoint(routes.acceptBooking)
  acceptBooking(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.acceptBooking>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, { action: 'accept' });
  }

  @Endpoint(routes.declineBooking)
  declineBooking(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.declineBooking>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, {
      action: 'decline',
      reason: formatDeclineReason(body),
    });
  }

  @Endpoint(routes.suggestTime)
  suggestTime(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.suggestTime>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, {
      action: 'suggest',
      startAt: toInstant(body.startAt),
    });
  }

  @Endpoint(routes.acceptSuggestion)
  acceptSuggestion(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.acceptSuggestion>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, { action: 'accept-suggestion' });
  }

  @Endpoint(routes.rejectSuggestion)
  rejectSuggestion(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.rejectSuggestion>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, { action: 'reject-suggestion' });
  }

  @Endpoint(routes.cancelBooking)
  cancelBooking(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.cancelBooking>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, { action: 'cancel', reason: body.reason });
  }

  @Endpoint(routes.requestMove)
  requestMove(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.requestMove>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, {
      action: 'move',
      startAt: toInstant(body.startAt),
    });
  }

  @Endpoint(routes.acceptMove)
  acceptMove(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.acceptMove>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, {
      action: 'accept-move',
      startAt: body.startAt ? toInstant(body.startAt) : undefined,
    });
  }

  @Endpoint(routes.rejectMove)
  rejectMove(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.rejectMove>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, { action: 'reject-move' });
  }

  @Endpoint(routes.completeBooking)
  completeBooking(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.completeBooking>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, { action: 'complete' });
  }

  @Endpoint(routes.markNoShow)
  markNoShow(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.markNoShow>,
  ): Promise<Booking> {
    return this.actions.applyAction(user, params.id, { action: 'no-show' });
  }
}
