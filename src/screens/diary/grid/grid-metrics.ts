import type { DaySpan } from '@kerbside/core';

import { layout } from '@/theme/tokens';

export const HOUR_AXIS_WIDTH = 30;
/** Leaves room for the first hour label, which is centred on its line. */
export const GRID_TOP_PADDING = 8;

/** The gap between an item and the edge of its cell. */
const ITEM_MARGIN = 1;
export const MIN_HOUR_HEIGHT = layout.touchTarget + ITEM_MARGIN;

export interface GridMetrics {
  visibleSpan: DaySpan;
  hourHeight: number;
  columnWidth: number;
  viewportHeight: number;
}

export interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

export function listVisibleHours({ startMinute, endMinute }: DaySpan): number[] {
  return Array.from(
    { length: (endMinute - startMinute) / 60 },
    (_, index) => startMinute / 60 + index,
  );
}

/** Returns the distance of `minute` from the top of the grid, clamped to the visible hours. */
export function getMinuteOffset({ visibleSpan, hourHeight }: GridMetrics, minute: number): number {
  const clampedMinute = Math.min(Math.max(minute, visibleSpan.startMinute), visibleSpan.endMinute);
  return ((clampedMinute - visibleSpan.startMinute) / 60) * hourHeight;
}

export function getSpanFrame(metrics: GridMetrics, span: DaySpan): Frame {
  const top = getMinuteOffset(metrics, span.startMinute);
  return {
    top,
    left: 0,
    width: metrics.columnWidth,
    height: getMinuteOffset(metrics, span.endMinute) - top,
  };
}

/** Each depth is indented further, which leaves a strip of every lower item to tap. */
export function getItemFrame(metrics: GridMetrics, item: DaySpan & { depth: number }): Frame {
  const { top, width, height } = getSpanFrame(metrics, item);
  const indent = (width * item.depth) / (item.depth + 3);
  return {
    top: top + ITEM_MARGIN,
    left: indent + ITEM_MARGIN,
    width: width - indent - 2 * ITEM_MARGIN,
    height: height - ITEM_MARGIN,
  };
}
