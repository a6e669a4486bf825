import { groupByKey } from '../group-by.ts';
import { toInstant, WEEK_MS, type Instant } from '../time/instant.ts';
import { getLondonMinuteOfDay, toLondonDate, type LondonDate } from '../time/london-calendar.ts';
import { fromWallClock, toWallClock } from '../time/uk-offset.ts';
import { BOOKING_NOTICE_MS } from './free-slots.ts';

export const DAY_PARTS = ['Morning', 'Afternoon', 'Evening'] as const;
type DayPart = (typeof DAY_PARTS)[number];

export function getDayPart(start: Instant | string): DayPart {
  const hour = getLondonMinuteOfDay(start) / 60;
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

export function groupSlotsByDate(starts: readonly string[]): Map<LondonDate, string[]> {
  return groupByKey(starts, toLondonDate);
}

/** Returns the `count` starts nearest to `target`, excluding `target`, in chronological order. */
export function findNearestSlots(
  starts: readonly string[],
  target: Instant | string,
  count: number,
): string[] {
  const targetInstant = toInstant(target);
  return starts
    .map((start) => ({ start, distanceMs: Math.abs(toInstant(start) - targetInstant) }))
    .filter(({ distanceMs }) => distanceMs > 0)
    .sort((first, second) => first.distanceMs - second.distanceMs)
    .slice(0, count)
    .map(({ start }) => start)
    .sort();
}

/** Returns the first later start on the same weekday and wall-clock time that meets the notice. */
export function getNextWeeklyStart(startAt: Instant | string, now: Instant): Instant {
  let wallClock = toWallClock(toInstant(startAt)) + WEEK_MS;
  while (fromWallClock(wallClock) < now + BOOKING_NOTICE_MS) wallClock += WEEK_MS;
  return fromWallClock(wallClock);
}
