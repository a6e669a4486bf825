import { hash, randomUUID } from 'node:crypto';
import {
  assertLearnerNamed,
  createBookingRequest,
  createIdempotencyRefusal,
  getLessonRange,
  INSTRUCTOR_UNAVAILABLE_MESSAGE,
  Refusal,
  toInstant,
  type Booking,
  type CreateBookingBody,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { loadSchedule } from '../search/schedule-query.ts';
import { toJoinedBookingView, type JoinedBooking } from './booking-select.ts';
import { BookingTransactionRunner } from './booking-transaction-runner.ts';
import type { BookingTransaction } from './booking-transaction.ts';
import { requestContextStatement } from './request-context.ts';

/** Each request alerts an instructor, so repeated requesting and withdrawing is limited too. */
const REQUESTS_PER_HOUR_LIMIT = 60;

interface LessonRequest {
  learnerId: string;
  body: CreateBookingBody;
  idempotencyKey: string | null;
}

@Injectable()
export class BookingRequestsService {
  constructor(
    private readonly database: Database,
    private readonly runner: BookingTransactionRunner,
  ) {}

  async requestLesson(request: LessonRequest): Promise<Booking> {
    const { learnerId, body } = request;
    const scope = { instructorIds: [body.instructorId], learnerId, actorId: learnerId };
    const booking = await this.runner.runTransaction(scope, (transaction) =>
      this.findOrCreateBooking(transaction, request),
    );
    return toJoinedBookingView(booking, 'learner');
  }

  private async findOrCreateBooking(
    transaction: BookingTransaction,
    { learnerId, body, idempotencyKey }: LessonRequest,
  ): Promise<JoinedBooking> {
    const { now, manager } = transaction;
    const { instructorId, placeId, packageId } = body;
    const values = [learnerId, instructorId, placeId, packageId, idempotencyKey, new Date(now)];
    const range = getLessonRange(toInstant(body.startAt), body.durationMin);
    // The connection is pipelined, so both reads share one round trip.
    const [[context], schedule] = await Promise.all([
      transaction.runStatement(requestContextStatement, values),
      loadSchedule(this.database, { instructorId, learnerId, now, range }, manager),
    ]);
    // zod outputs keys in schema order, so equal bodies have equal hashes.
    const requestHash = idempotencyKey && hash('sha256', JSON.stringify(body));

    if (context?.previousRequest) {
      if (context.previousRequest.requestHash !== requestHash) {
        throw createIdempotencyRefusal();
      }
      return transaction.getBooking(context.previousRequest.bookingId);
    }

    if (!context?.profile || !schedule)
      throw new Refusal('not_found', INSTRUCTOR_UNAVAILABLE_MESSAGE, 'instructorId');
    assertLearnerNamed(context.learner.name);
    if (context.requestCountInLastHour >= REQUESTS_PER_HOUR_LIMIT) {
      throw new Refusal(
        'rate_limited',
        `You can send ${REQUESTS_PER_HOUR_LIMIT} requests an hour. Try again later.`,
      );
    }

    const outcome = createBookingRequest(body, {
      now,
      createId: randomUUID,
      learnerId,
      instructor: context.profile,
      place: context.place,
      lessonPackage: context.lessonPackage,
      usage: context,
      schedule,
    });
    return transaction.insertBooking(outcome, context, { idempotencyKey, requestHash });
  }
}
