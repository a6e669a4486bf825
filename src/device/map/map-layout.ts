import { fromMercatorPoint, toMercatorPoint, type Coordinates, type Point } from '@kerbside/core';

import { layout } from '@/theme/tokens';

import type { MapPin } from './map-view';

/** Positions are rounded to about 1 km, so a closer view would imply false precision. */
export const MAX_ZOOM = 14;
export const MIN_ZOOM = 5;
const MAX_FITTED_ZOOM = 12.5;
const FIT_MARGIN = 48;

export const PICKUP_MARKER_SIZE = 36;
const PIN_CHARACTER_WIDTH = 9;
const PIN_PADDING = 26;
const SPIRAL_RADIUS_STEP = 12;
const SPIRAL_ANGLE_COUNT = 12;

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

export interface PlacedPin {
  pin: MapPin;
  /** Where the pin is drawn, in Mercator points. */
  box: Box;
  isDisplaced: boolean;
}

/** Returns the closest camera whose `viewport` shows every one of `positions`. */
export function fitCamera(positions: readonly Coordinates[], viewport: Size): Camera {
  const points = positions.map((position) => toMercatorPoint(position, 0));
  const fitAxis = (values: number[], length: number): { middle: number; zoom: number } => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const usableLength = Math.max(length - 2 * FIT_MARGIN, FIT_MARGIN);
    return { middle: (min + max) / 2, zoom: Math.log2(usableLength / (max - min)) };
  };
  const horizontal = fitAxis(
    points.map(({ x }) => x),
    viewport.width,
  );
  const vertical = fitAxis(
    points.map(({ y }) => y),
    viewport.height,
  );
  return {
    center: fromMercatorPoint({ x: horizontal.middle, y: vertical.middle }, 0),
    zoom: Math.min(horizontal.zoom, vertical.zoom, MAX_FITTED_ZOOM),
  };
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Searches outwards from `preferred`, ring by ring. */
function findFreeBox(preferred: Box, occupied: readonly Box[]): Box {
  const isFree = (box: Box): boolean => !occupied.some((other) => areBoxesOverlapping(box, other));
  if (isFree(preferred)) return preferred;

  for (let radius = SPIRAL_RADIUS_STEP; ; radius += SPIRAL_RADIUS_STEP) {
    for (let index = 0; index < SPIRAL_ANGLE_COUNT; index += 1) {
      const angle = (2 * Math.PI * index) / SPIRAL_ANGLE_COUNT;
      const candidate = {
        ...preferred,
        x: preferred.x + radius * Math.sin(angle),
        y: preferred.y - radius * Math.cos(angle),
      };
      if (isFree(candidate)) return candidate;
    }
  }
}

/** Displaces pins until no touch target covers another, or the pickup marker, at `zoom`. */
export function placePins(pins: readonly MapPin[], pickup: Coordinates, zoom: number): PlacedPin[] {
  const occupied: Box[] = [
    { ...toMercatorPoint(pickup, zoom), width: PICKUP_MARKER_SIZE, height: PICKUP_MARKER_SIZE },
  ];
  return pins.map((pin) => {
    const preferred = {
      ...toMercatorPoint(pin, zoom),
      width: pin.label.length * PIN_CHARACTER_WIDTH + PIN_PADDING,
      height: layout.touchTarget,
    };
    const box = findFreeBox(preferred, occupied);
    occupied.push(box);
    return { pin, box, isDisplaced: box !== preferred };
  });
}
