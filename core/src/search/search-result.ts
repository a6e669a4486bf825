import type { InstructorSummary, SearchResult } from '../api/schemas/search.ts';
import { roundDistanceKm } from '../geo/distance.ts';
import { listFreeSlots, type Schedule, type SlotOptions } from '../slots/free-slots.ts';
import { toIsoOrNull, type Instant } from '../time/instant.ts';

export const SEARCH_PAGE_SIZE = 20;
/** "Available this week" means a free hour that starts within this many days. */
export const AVAILABLE_THIS_WEEK_DAYS = 7;
export const NEXT_FREE_DURATION_MIN = 60;

export type SearchMatch = InstructorSummary & { distanceKm: number; radiusKm: number };

export function findNextFreeStart(
  schedule: Schedule,
  { now, earliestStart, latestStart }: Pick<SlotOptions, 'now' | 'earliestStart' | 'latestStart'>,
): Instant | null {
  const options = {
    now,
    earliestStart,
    latestStart,
    durationMin: NEXT_FREE_DURATION_MIN,
    limit: 1,
  };
  return listFreeSlots(schedule, options)[0] ?? null;
}

/** Lists each field, because `match` can be a wide database row, which is slow to spread. */
export function toSearchResult(match: SearchMatch, nextFreeAt: Instant | null): SearchResult {
  return {
    id: match.id,
    name: match.name,
    photoUrl: match.photoUrl,
    type: match.type,
    sponsorSchool: match.sponsorSchool,
    gearbox: match.gearbox,
    ratingAvg: match.ratingAvg,
    reviewCount: match.reviewCount,
    pricePerHourPence: match.pricePerHourPence,
    town: match.town,
    lat: match.lat,
    lng: match.lng,
    distanceKm: roundDistanceKm(match.distanceKm),
    coversPickup: match.distanceKm <= match.radiusKm,
    nextFreeAt: toIsoOrNull(nextFreeAt),
  };
}
