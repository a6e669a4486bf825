import { randomUUID } from 'node:crypto';
import {
  applyBookingCommand,
  assertLearnerNamed,
  createBookingRequest,
  createIdempotencyRefusal,
  CURRENT_BOOKINGS_LOOKBACK_MS,
  EMPTY_SCHEDULE,
  formatDeclineReason,
  getEffectiveStatus,
  IDEMPOTENCY_KEY_HEADER,
  INSTRUCTOR_UNAVAILABLE_MESSAGE,
  isAwaitingResponse,
  PAST_BOOKINGS_PAGE_SIZE,
  Refusal,
  toInstant,
  type Booking,
  type BookingCommand,
  type BookingRecord,
  type CreateBookingBody,
  type RequestUsage,
} from '@kerbside/core';
import {
  applyPassedDeadlines,
  commitOutcome,
  findSchedule,
  getAggregate,
  getBookingView,
  isStudent,
} from '../booking-records.ts';
import type { Handlers, UserContext } from '../handler-types.ts';
import { paginateItems } from '../paging.ts';
import { toPartyFilter } from '../store.ts';
import { toPublicInstructor } from './search.ts';

function getRequestUsage({ store, now, user }: UserContext, instructorId: string): RequestUsage {
  const listOpenRequests = (where: Partial<BookingRecord>) =>
    store.bookings
      .listRows(where)
      .filter((row) => isAwaitingResponse(getEffectiveStatus(row, now)));
  const isFromNewLearner = (request: BookingRecord) => !isStudent(store, request);
  const pair = { learnerId: user.id, instructorId };
  return {
    isReturningLearner: isStudent(store, pair),
    isEmailConfirmed: user.emailConfirmed,
    pairCount: listOpenRequests(pair).length,
    newInstructorCount: listOpenRequests({ learnerId: user.id }).filter(isFromNewLearner).length,
    unconfirmedLearnerCount: listOpenRequests({ instructorId })
      .filter(isFromNewLearner)
      .filter(({ learnerId }) => store.users.findRow({ id: learnerId, emailConfirmed: false }))
      .length,
  };
}

function requestLesson(context: UserContext, body: CreateBookingBody): BookingRecord {
  const { store, now, user } = context;
  const { instructorId } = body;
  const profile = store.profiles.findRow({ id: instructorId });
  const schedule = findSchedule(context, { learnerId: user.id, instructorId });
  if (!profile || !schedule)
    throw new Refusal('not_found', INSTRUCTOR_UNAVAILABLE_MESSAGE, 'instructorId');
  assertLearnerNamed(user.name);
  const outcome = createBookingRequest(body, {
    now,
    schedule,
    createId: randomUUID,
    learnerId: user.id,
    instructor: { ...toPublicInstructor(store, profile), verifyStatus: profile.verifyStatus },
    place: store.places.findRow({ id: body.placeId }),
    lessonPackage: store.packages.findRow({ id: body.packageId }),
    usage: getRequestUsage(context, instructorId),
  });
  return commitOutcome(context, outcome);
}

function applyAction(
  context: UserContext & { params: { id: string } },
  action: BookingCommand['action'],
  input: Pick<BookingCommand, 'startAt' | 'reason'> = {},
): Booking {
  const { store, now, user, params } = context;
  const { id, learnerId, instructorId } = store.bookings.getRow({
    ...params,
    ...toPartyFilter(user),
  });
  applyPassedDeadlines(context, { instructorId });
  const aggregate = getAggregate(store, store.bookings.getRow({ id }));
  const schedule = findSchedule(context, { learnerId, instructorId }, id) ?? EMPTY_SCHEDULE;
  const command = { ...input, action, actor: user.role, now, schedule };
  return getBookingView(context, commitOutcome(context, applyBookingCommand(aggregate, command)));
}

export const bookingHandlers = {
  createBooking(context) {
    const { store, user, body, headers } = context;
    applyPassedDeadlines(context, { instructorId: body.instructorId });
    const requestKey = `${user.id}/${headers.get(IDEMPOTENCY_KEY_HEADER) ?? randomUUID()}`;
    const bodyJson = JSON.stringify(body);
    const request = store.bookingRequests.get(requestKey) ?? {
      bodyJson,
      bookingId: requestLesson(context, body).id,
    };
    if (request.bodyJson !== bodyJson) throw createIdempotencyRefusal();
    store.bookingRequests.set(requestKey, request);
    return getBookingView(context, store.bookings.getRow({ id: request.bookingId }));
  },

  listBookings(context) {
    const { store, now, user, query } = context;
    const bookings = store.bookings.listRows(toPartyFilter(user));
    const current = bookings.filter(({ startAt }) => startAt >= now - CURRENT_BOOKINGS_LOOKBACK_MS);
    return paginateItems(
      bookings.map((booking) => getBookingView(context, booking)),
      { ...query, pageSize: PAST_BOOKINGS_PAGE_SIZE + (query.cursor ? 0 : current.length) },
      ({ startAt }) => [-toInstant(startAt)],
    );
  },

  getBooking(context) {
    const { store, user, params } = context;
    return getBookingView(context, store.bookings.getRow({ ...params, ...toPartyFilter(user) }));
  },

  acceptBooking: (context) => applyAction(context, 'accept'),
  declineBooking: (context) =>
    applyAction(context, 'decline', { reason: formatDeclineReason(context.body) }),
  suggestTime: (context) =>
    applyAction(context, 'suggest', { startAt: toInstant(context.body.startAt) }),
  acceptSuggestion: (context) => applyAction(context, 'accept-suggestion'),
  rejectSuggestion: (context) => applyAction(context, 'reject-suggestion'),
  cancelBooking: (context) => applyAction(context, 'cancel', context.body),
  requestMove: (context) =>
    applyAction(context, 'move', { startAt: toInstant(context.body.startAt) }),
  acceptMove: (context) =>
    applyAction(context, 'accept-move', {
      startAt: context.body.startAt ? toInstant(context.body.startAt) : undefined,
    }),
  rejectMove: (context) => applyAction(context, 'reject-move'),
  completeBooking: (context) => applyAction(context, 'complete'),
  markNoShow: (context) => applyAction(context, 'no-show'),
} satisfies Partial<Handlers>;
