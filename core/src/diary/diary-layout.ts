import type { Block, DiaryEntry, DiaryWeek } from '../api/schemas/diary.ts';
import { listBlockOccurrences } from '../slots/blocks.ts';
import { getLessonRange } from '../slots/free-slots.ts';
import { mergeDayWindows, type AvailabilityRule } from '../slots/weekly-hours.ts';
import { areRangesOverlapping, toInstant, type TimeRange } from '../time/instant.ts';
import {
  getLondonDayRange,
  getLondonInstant,
  getWeekday,
  listDates,
  MINUTES_PER_DAY,
  type LondonDate,
} from '../time/london-calendar.ts';
import { toBlockRecord } from './block-view.ts';
import { areSpansOverlapping, getDaySpan, isWholeDay, type DaySpan } from './day-span.ts';

/** The grid shows at least this span, however little the week contains. */
const MIN_VISIBLE_SPAN: DaySpan = { startMinute: 9 * 60, endMinute: 17 * 60 };

export interface BlockOccurrence {
  type: 'block';
  block: Block;
  range: TimeRange;
}

export interface LessonOccurrence {
  type: 'lesson';
  entry: DiaryEntry;
  range: TimeRange;
  overlapsBlock: boolean;
}

type Occurrence = BlockOccurrence | LessonOccurrence;

export interface DayPosition extends DaySpan {
  /** Unique within the week. */
  key: string;
  /** The stacking level. Overlapping items never share one, and lessons lie above blocks. */
  depth: number;
}

/** The part of a lesson or block that falls on one day. `range` remains the whole of it. */
export type DiaryItem = Occurrence & DayPosition;

export interface DiaryDay {
  date: LondonDate;
  /** In chronological order. */
  items: DiaryItem[];
  workingSpans: DaySpan[];
}

export interface DiaryLayout {
  days: DiaryDay[];
  /** Whole hours that cover all working hours, lessons and block edges of the week. */
  visibleSpan: DaySpan;
}

export function listWeekOccurrences(block: Block, weekStart: LondonDate): BlockOccurrence[] {
  const ranges = listBlockOccurrences(toBlockRecord(block), getLondonDayRange(weekStart, 7));
  return ranges.map((range) => ({ type: 'block', block, range }));
}

/** Returns the week's occurrences from the lowest stacking level to the highest. */
function listOccurrences({ weekStart, blocks, entries }: DiaryWeek): Occurrence[] {
  const blockOccurrences = blocks.flatMap((block) => listWeekOccurrences(block, weekStart));
  const lessonOccurrences = entries.map((entry): LessonOccurrence => {
    const range = getLessonRange(toInstant(entry.startAt), entry.durationMin);
    const overlapsBlock = blockOccurrences.some((block) =>
      areRangesOverlapping(block.range, range),
    );
    return { type: 'lesson', entry, range, overlapsBlock };
  });
  return [...blockOccurrences.sort(compareByStart), ...lessonOccurrences.sort(compareByStart)];
}

/** Of two equal starts, the longer occurrence comes first. */
function compareByStart(first: Occurrence, second: Occurrence): number {
  return first.range.start - second.range.start || second.range.end - first.range.end;
}

function listDayItems(occurrences: readonly Occurrence[], date: LondonDate): DiaryItem[] {
  const items: DiaryItem[] = [];
  for (const occurrence of occurrences) {
    const span = getDaySpan(occurrence.range, date);
    if (!span) continue;
    const itemsBelow = items.filter((item) => areSpansOverlapping(item, span));
    const depth = Math.max(0, ...itemsBelow.map((item) => item.depth + 1));
    const id = occurrence.type === 'block' ? occurrence.block.id : occurrence.entry.bookingId;
    items.push({ ...occurrence, ...span, depth, key: `${date}/${id}/${occurrence.range.start}` });
  }
  return items.sort(compareByStart);
}

function listWorkingSpans(rules: readonly AvailabilityRule[], date: LondonDate): DaySpan[] {
  return mergeDayWindows(rules, getWeekday(date)).map(({ start, end }) => ({
    startMinute: start,
    endMinute: end,
  }));
}

/** A block that touches midnight needs only its other edge, or a holiday would add every night. */
function getRequiredSpan(item: DiaryItem): DaySpan {
  const { startMinute, endMinute } = item;
  if (item.type === 'lesson') return item;
  if (isWholeDay(item)) return MIN_VISIBLE_SPAN;
  if (startMinute === 0) return { startMinute: Math.max(0, endMinute - 60), endMinute };
  if (endMinute < MINUTES_PER_DAY) return item;
  return { startMinute, endMinute: Math.min(endMinute, startMinute + 60) };
}

function getVisibleSpan(days: readonly DiaryDay[]): DaySpan {
  const spans = [
    MIN_VISIBLE_SPAN,
    ...days.flatMap(({ workingSpans, items }) => [...workingSpans, ...items.map(getRequiredSpan)]),
  ];
  return {
    startMinute: Math.floor(Math.min(...spans.map((span) => span.startMinute)) / 60) * 60,
    endMinute: Math.ceil(Math.max(...spans.map((span) => span.endMinute)) / 60) * 60,
  };
}

export function buildDiaryLayout(week: DiaryWeek): DiaryLayout {
  const occurrences = listOccurrences(week);
  const days = listDates(week.weekStart, 7).map((date) => ({
    date,
    items: listDayItems(occurrences, date),
    workingSpans: listWorkingSpans(week.rules, date),
  }));
  return { days, visibleSpan: getVisibleSpan(days) };
}

/** Returns up to an hour of free time from the first free minute of `hour`, or else that hour. */
export function findGap({ date, items }: DiaryDay, hour: number): TimeRange {
  const toRange = (startMinute: number, endMinute: number): TimeRange => {
    const start = getLondonInstant(date, startMinute);
    const end = getLondonInstant(date, endMinute);
    // Both edges of March's skipped hour resolve to the same instant.
    return { start, end: end > start ? end : getLondonInstant(date, endMinute + 60) };
  };
  const hourEnd = (hour + 1) * 60;
  let gapStart = hour * 60;
  for (const { startMinute, endMinute } of items) {
    if (startMinute <= gapStart) gapStart = Math.max(gapStart, endMinute);
  }
  if (gapStart >= hourEnd) return toRange(hour * 60, hourEnd);
  const nextItem = items.find(({ startMinute }) => startMinute > gapStart);
  return toRange(gapStart, Math.min(gapStart + 60, nextItem?.startMinute ?? MINUTES_PER_DAY));
}
