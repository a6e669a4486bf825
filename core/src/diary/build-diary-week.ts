import type { DiaryEntry, DiaryWeek } from '../api/schemas/diary.ts';
import type { BookingRecord } from '../bookings/booking.ts';
import { isLessonScheduled, listActiveHolds, type HoldFields } from '../bookings/holds.ts';
import { getOutcode } from '../geo/distance.ts';
import { DELETED_USER_NAMES } from '../roles.ts';
import { isRangeBlocked, type BlockRecord } from '../slots/blocks.ts';
import { getLessonRange } from '../slots/free-slots.ts';
import type { AvailabilityRule } from '../slots/weekly-hours.ts';
import { areRangesOverlapping, toIso, type Instant, type TimeRange } from '../time/instant.ts';
import { getLondonDayRange, type LondonDate } from '../time/london-calendar.ts';
import { toBlockView } from './block-view.ts';

export interface DiaryBooking
  extends HoldFields, Pick<BookingRecord, 'id' | 'valuePence' | 'pickupPostcode'> {
  /** Null for a deleted account. */
  learnerName: string | null;
}

/** `blocks` and `bookings` may include records outside the week. */
export interface DiarySource {
  rules: AvailabilityRule[];
  blocks: BlockRecord[];
  bookings: DiaryBooking[];
}

/** A completed or no-show lesson holds no time, but it stays in the diary. */
function listDiaryRanges(booking: DiaryBooking, now: Instant): TimeRange[] {
  const isMarked = booking.status !== 'accepted' && isLessonScheduled(booking.status);
  return isMarked
    ? [getLessonRange(booking.startAt, booking.durationMin)]
    : listActiveHolds(booking, now);
}

function toDiaryEntry(booking: DiaryBooking, startAt: Instant): DiaryEntry {
  return {
    bookingId: booking.id,
    learnerName: booking.learnerName ?? DELETED_USER_NAMES.learner,
    status: booking.status,
    isMoveTarget: startAt === booking.moveStartAt,
    startAt: toIso(startAt),
    durationMin: booking.durationMin,
    valuePence: booking.valuePence,
    outcode: booking.pickupPostcode && getOutcode(booking.pickupPostcode),
  };
}

export function buildDiaryWeek(
  source: DiarySource,
  weekStart: LondonDate,
  now: Instant,
): DiaryWeek {
  const week = getLondonDayRange(weekStart, 7);
  const entries = source.bookings
    .flatMap((booking) => listDiaryRanges(booking, now).map((range) => ({ booking, range })))
    .filter(({ range }) => areRangesOverlapping(range, week))
    .sort((first, second) => first.range.start - second.range.start)
    .map(({ booking, range }) => toDiaryEntry(booking, range.start));
  const blocks = source.blocks.filter((block) => isRangeBlocked([block], week)).map(toBlockView);
  return { weekStart, rules: source.rules, entries, blocks };
}
