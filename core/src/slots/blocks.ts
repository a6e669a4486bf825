import { areRangesOverlapping, WEEK_MS, type Instant, type TimeRange } from '../time/instant.ts';
import { toLondonDate, type LondonDate } from '../time/london-calendar.ts';
import { fromWallClock, toWallClock } from '../time/uk-offset.ts';

/** When a block applies. `startAt` and `endAt` are its first occurrence. */
export interface BlockTiming {
  startAt: Instant;
  endAt: Instant;
  repeatsWeekly: boolean;
  /** The last date on which an occurrence may start; null repeats indefinitely. */
  repeatUntil: LondonDate | null;
  /** Start dates of the occurrences that were skipped. */
  skippedDates: LondonDate[];
}

export interface BlockRecord extends BlockTiming {
  id: string;
  instructorId: string;
  note: string;
}

/** Shifts in wall-clock time, so that a 16:00 block stays at 16:00 across a clock change. */
function getOccurrence(block: BlockTiming, weekIndex: number): TimeRange {
  if (weekIndex === 0) return { start: block.startAt, end: block.endAt };
  const start = fromWallClock(toWallClock(block.startAt) + weekIndex * WEEK_MS);
  const end = fromWallClock(toWallClock(block.endAt) + weekIndex * WEEK_MS);
  // A start inside the skipped hour in March moves forward, and can pass the end.
  return { start, end: end > start ? end : start + block.endAt - block.startAt };
}

/** Returns the occurrences of `block` that overlap the finite `range`, in order. */
export function listBlockOccurrences(block: BlockTiming, range: TimeRange): TimeRange[] {
  const firstWeekIndex = Math.max(0, Math.floor((range.start - block.endAt) / WEEK_MS));
  const lastWeekIndex = block.repeatsWeekly ? Math.ceil((range.end - block.startAt) / WEEK_MS) : 0;
  const occurrences: TimeRange[] = [];
  for (let weekIndex = firstWeekIndex; weekIndex <= lastWeekIndex; weekIndex++) {
    const occurrence = getOccurrence(block, weekIndex);
    if (!areRangesOverlapping(occurrence, range)) continue;
    const date = toLondonDate(occurrence.start);
    const hasEnded = block.repeatUntil !== null && date > block.repeatUntil;
    if (!hasEnded && !block.skippedDates.includes(date)) occurrences.push(occurrence);
  }
  return occurrences;
}

export function isRangeBlocked(blocks: readonly BlockTiming[], range: TimeRange): boolean {
  return blocks.some((block) => listBlockOccurrences(block, range).length > 0);
}
