import {
  AVAILABLE_THIS_WEEK_DAYS,
  DAY_MS,
  findNextFreeStart,
  getDistanceKm,
  INSTRUCTOR_UNAVAILABLE_MESSAGE,
  isBookable,
  listOfferedSlots,
  Refusal,
  SEARCH_PAGE_SIZE,
  toIso,
  toPublicCoordinates,
  toSearchResult,
  type PublicInstructor,
  type SearchMatch,
  type SearchQuery,
  type SearchSort,
} from '@kerbside/core';
import { findSchedule } from '../booking-records.ts';
import type { Handlers, ServerContext } from '../handler-types.ts';
import { paginateItems } from '../paging.ts';
import { toPartyFilter, type Store, type StoredProfile } from '../store.ts';
import { getRating } from './reviews.ts';

/** The result is complete only for an approved profile. */
export function toPublicInstructor(store: Store, profile: StoredProfile): PublicInstructor {
  return {
    ...profile,
    ...profile.approvedSubmission,
    ...getRating(store, profile.id),
    ...toPublicCoordinates({ lat: profile.baseLat!, lng: profile.baseLng! }),
  } as PublicInstructor;
}

function listBookableInstructors({ store, now }: ServerContext): PublicInstructor[] {
  return store.profiles
    .listRows()
    .filter(({ verifyStatus, approvedBadgeExpiry: badgeExpiry, rules }) =>
      isBookable({ verifyStatus, badgeExpiry, ruleCount: rules.length }, now),
    )
    .map((profile) => toPublicInstructor(store, profile));
}

// The real server states the filters and the order in SQL.

function matchesFilters(match: SearchMatch, query: SearchQuery): boolean {
  return (
    match.distanceKm <= Math.max(match.radiusKm, query.radiusKm) &&
    (!query.gearbox || match.gearbox === query.gearbox || match.gearbox === 'both') &&
    (!query.type || match.type === query.type) &&
    match.ratingAvg >= (query.minRating ?? 0)
  );
}

const SORT_KEYS: Record<SearchSort, (match: SearchMatch) => number[]> = {
  distance: (match) => [match.distanceKm],
  price: (match) => [match.pricePerHourPence, match.distanceKm],
  rating: (match) => [-match.ratingAvg, -match.reviewCount, match.distanceKm],
};

export const searchHandlers = {
  searchInstructors(context) {
    const { now, user, query } = context;
    const latestStart = query.availableThisWeek
      ? now + AVAILABLE_THIS_WEEK_DAYS * DAY_MS
      : undefined;
    const matches = listBookableInstructors(context)
      .map((instructor) => {
        const schedule = findSchedule(context, {
          instructorId: instructor.id,
          learnerId: user.id,
        })!;
        const nextFreeAt = findNextFreeStart(
          { ...schedule, learnerLessons: [] },
          { now, latestStart },
        );
        return { ...instructor, distanceKm: getDistanceKm(query, instructor), nextFreeAt };
      })
      .filter((match) => matchesFilters(match, query))
      .filter(({ nextFreeAt }) => !query.availableThisWeek || nextFreeAt !== null);
    const page = paginateItems(
      matches,
      { ...query, pageSize: SEARCH_PAGE_SIZE },
      SORT_KEYS[query.sort],
    );
    return { ...page, items: page.items.map((match) => toSearchResult(match, match.nextFreeAt)) };
  },

  getInstructor(context) {
    const instructor = listBookableInstructors(context).find(({ id }) => id === context.params.id);
    if (!instructor) throw new Refusal('not_found', INSTRUCTOR_UNAVAILABLE_MESSAGE);
    return instructor;
  },

  listSlots(context) {
    const {
      store,
      now,
      user,
      params: { id: instructorId },
      query,
    } = context;
    const booking = query.forBookingId
      ? store.bookings.getRow(
          { id: query.forBookingId, instructorId, ...toPartyFilter(user) },
          'forBookingId',
        )
      : null;
    const learnerId = booking?.learnerId ?? user.id;
    const schedule = findSchedule(context, { instructorId, learnerId }, booking?.id);
    if (!schedule) throw new Refusal('not_found', INSTRUCTOR_UNAVAILABLE_MESSAGE);
    return { starts: listOfferedSlots(schedule, { ...query, now, booking }).map(toIso) };
  },
} satisfies Partial<Handlers>;
