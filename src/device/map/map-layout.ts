import { fromMercatorPoint, toMercatorPoint, type Coordinates, type Point } from '@kerbside/core';

/** Positions are rounded to about 1 km, so a closer view would imply false precision. */
export const MAX_ZOOM = 14;
export const MIN_ZOOM = 5;
const MAX_FITTED_ZOOM = 12.5;
export const FIT_MARGIN = 32;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre. */
export type Box = Point & Size;

export interface Camera {
  center: Coordinates;
  zoom: number;
}

export function getBounds(points: readonly Point[]): Box {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}

/** Returns the closest camera whose `viewport` shows every one of `positions`. */
export function getFittedCamera(positions: readonly Coordinates[], viewport: Size): Camera {
  const bounds = getBounds(positions.map((position) => toMercatorPoint(position, 0)));
  const fitAxis = (axis: keyof Size): number =>
    Math.log2(Math.max(viewport[axis] - 2 * FIT_MARGIN, FIT_MARGIN) / bounds[axis]);
  return {
    center: fromMercatorPoint(bounds, 0),
    zoom: Math.min(fitAxis('width'), fitAxis('height'), MAX_FITTED_ZOOM),
  };
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}
