import {
  areRangesOverlapping,
  DAY_MS,
  HOUR_MS,
  mergeRanges,
  MINUTE_MS,
  type Instant,
  type TimeRange,
} from '../time/instant.ts';
import { getLondonDayRange, type LondonDate } from '../time/london-calendar.ts';
import { toWallClock } from '../time/uk-offset.ts';
import { listBlockOccurrences, type BlockTiming } from './blocks.ts';
import { mergeWeeklyWindows, type AvailabilityRule } from './weekly-hours.ts';

export const LESSON_BUFFER_MS = 15 * MINUTE_MS;
export const BOOKING_NOTICE_MS = 24 * HOUR_MS;
export const BOOKING_HORIZON_DAYS = 56;
export const BOOKING_HORIZON_MS = BOOKING_HORIZON_DAYS * DAY_MS;

// Lessons start and end on a 30-minute grid, so a slot is a run of consecutive free cells.
const CELL_MIN = 30;
const CELL_MS = CELL_MIN * MINUTE_MS;
const CELLS_PER_DAY = DAY_MS / CELL_MS;
const CELLS_PER_WEEK = 7 * CELLS_PER_DAY;
/** The Unix epoch is a Thursday, four days after the start of a rule week. */
const EPOCH_CELL_INDEX = 4 * CELLS_PER_DAY;

/** Everything that decides when one instructor is free for one learner. */
export interface Schedule {
  rules: readonly AvailabilityRule[];
  blocks: readonly BlockTiming[];
  /** The instructor's held lessons, without buffers. */
  instructorLessons: readonly TimeRange[];
  /** The learner's held lessons with any instructor. */
  learnerLessons: readonly TimeRange[];
  /** The expiry date of the approved badge; null when no approval is in force. */
  badgeExpiry: LondonDate | null;
}

/** Offers and accepts no time. It serves the actions that only release a hold. */
export const EMPTY_SCHEDULE: Schedule = {
  rules: [],
  blocks: [],
  instructorLessons: [],
  learnerLessons: [],
  badgeExpiry: null,
};

export interface SlotOptions {
  now: Instant;
  durationMin: number;
  /** Inclusive bounds on the start. They can only narrow the notice and the horizon. */
  earliestStart?: Instant;
  latestStart?: Instant;
  /** Stops after this many slots. */
  limit?: number;
}

export function getLessonRange(startAt: Instant, durationMin: number): TimeRange {
  return { start: startAt, end: startAt + durationMin * MINUTE_MS };
}

/** Returns true for each cell of the week that lies wholly inside the weekly hours. */
function buildWeeklyMask(rules: readonly AvailabilityRule[]): boolean[] {
  const mask = new Array<boolean>(CELLS_PER_WEEK).fill(false);
  for (const { start, end } of mergeWeeklyWindows(rules)) {
    mask.fill(true, Math.ceil(start / CELL_MIN), Math.floor(end / CELL_MIN));
  }
  return mask;
}

function getWeeklyCellIndex(cellStart: Instant): number {
  // The quotient is already whole. `| 0` makes the remainder an integer operation, which is faster.
  return (((toWallClock(cellStart) / CELL_MS) | 0) + EPOCH_CELL_INDEX) % CELLS_PER_WEEK;
}

function listBusyRanges(schedule: Schedule, range: TimeRange): TimeRange[] {
  return [
    ...schedule.instructorLessons.map(({ start, end }) => ({
      start: start - LESSON_BUFFER_MS,
      end: end + LESSON_BUFFER_MS,
    })),
    ...schedule.learnerLessons,
    ...schedule.blocks.flatMap((block) => listBlockOccurrences(block, range)),
  ];
}

/** Returns the bookable start instants in ascending order. */
export function listFreeSlots(schedule: Schedule, options: SlotOptions): Instant[] {
  if (schedule.badgeExpiry === null) return [];
  const { now, durationMin, earliestStart = now, latestStart = Infinity, limit } = options;
  const durationMs = durationMin * MINUTE_MS;
  const range = {
    start: Math.ceil(Math.max(earliestStart, now + BOOKING_NOTICE_MS) / CELL_MS) * CELL_MS,
    end: Math.min(
      Math.min(latestStart, now + BOOKING_HORIZON_MS) + durationMs,
      getLondonDayRange(schedule.badgeExpiry).end,
    ),
  };
  const weeklyMask = buildWeeklyMask(schedule.rules);
  const busyRanges = mergeRanges(listBusyRanges(schedule, range));

  const starts: Instant[] = [];
  let busyIndex = 0;
  let nextBusy = busyRanges[busyIndex];
  let freeSince = range.start;
  for (let cellEnd = range.start + CELL_MS; cellEnd <= range.end; cellEnd += CELL_MS) {
    const cellStart = cellEnd - CELL_MS;
    while (nextBusy && nextBusy.end <= cellStart) nextBusy = busyRanges[++busyIndex];
    if ((nextBusy && nextBusy.start < cellEnd) || !weeklyMask[getWeeklyCellIndex(cellStart)]) {
      freeSince = cellEnd;
    } else if (cellEnd - freeSince >= durationMs) {
      starts.push(cellEnd - durationMs);
      if (starts.length === limit) break;
    }
  }
  return starts;
}

export function isSlotFree(
  schedule: Schedule,
  startAt: Instant,
  { now, durationMin }: Pick<SlotOptions, 'now' | 'durationMin'>,
): boolean {
  const options = { now, durationMin, earliestStart: startAt, latestStart: startAt };
  return listFreeSlots(schedule, options).length > 0;
}

/** Checks blocks and held lessons only; weekly hours, notice and horizon do not apply. */
export function hasScheduleConflict(schedule: Schedule, lesson: TimeRange): boolean {
  return listBusyRanges(schedule, lesson).some((busy) => areRangesOverlapping(busy, lesson));
}
