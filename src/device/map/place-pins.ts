import { toMercatorPoint, type Coordinates, type Point } from '@kerbside/core';

import { layout } from '@/theme/tokens';

import { areBoxesOverlapping, FIT_MARGIN, getBounds, type Box } from './map-layout';
import type { MapPin } from './map-view';

export const PICKUP_MARKER_SIZE = 32;
const PIN_CHARACTER_WIDTH = 9;
const PIN_PADDING = 22;
const SPIRAL_RADIUS_STEP = 8;
const SPIRAL_ANGLES = Array.from({ length: 16 }, (_, index) => (index * Math.PI) / 8);
/** Pins on one position may spread over this many points, which fit the smallest phone. */
const MIN_BOUNDS_SIZE = 240;
const SEPARATION_PASS_COUNT = 40;
const SEPARATION_GAP = 1;
/** A pin that has moved less than this is still beside its own position. */
const MIN_DISPLACEMENT = 24;

export interface PlacedPin {
  pin: MapPin;
  /** Where the pin is drawn, in Mercator points. */
  box: Box;
  isDisplaced: boolean;
}

function isBoxInside(box: Box, bounds: Box): boolean {
  return (
    Math.abs(box.x - bounds.x) <= (bounds.width - box.width) / 2 &&
    Math.abs(box.y - bounds.y) <= (bounds.height - box.height) / 2
  );
}

/** Returns the area around `points` that a fitted camera is sure to show. */
function getFittedBounds(points: readonly Point[]): Box {
  const { x, y, width, height } = getBounds(points);
  return {
    x,
    y,
    width: Math.max(width + 2 * FIT_MARGIN, MIN_BOUNDS_SIZE),
    height: Math.max(height + 2 * FIT_MARGIN, MIN_BOUNDS_SIZE),
  };
}

/** Searches outwards from `preferred`, ring by ring. It leaves `bounds` only when they are full. */
function findFreeBox(preferred: Box, bounds: Box, isFree: (box: Box) => boolean): Box {
  let nearestOutside: Box | undefined;
  for (let radius = SPIRAL_RADIUS_STEP; ; radius += SPIRAL_RADIUS_STEP) {
    const freeBoxes = SPIRAL_ANGLES.map((angle) => ({
      ...preferred,
      x: preferred.x + radius * Math.sin(angle),
      y: preferred.y - radius * Math.cos(angle),
    })).filter(isFree);
    const inside = freeBoxes.find((box) => isBoxInside(box, bounds));
    if (inside) return inside;
    nearestOutside ??= freeBoxes[0];
    if (nearestOutside && radius > MIN_BOUNDS_SIZE) return nearestOutside;
  }
}

/** Returns the shortest movement that takes `box` clear of `other`. */
function getSeparation(box: Box, other: Box): Point {
  const overlapX = (box.width + other.width) / 2 - Math.abs(box.x - other.x) + SEPARATION_GAP;
  const overlapY = (box.height + other.height) / 2 - Math.abs(box.y - other.y) + SEPARATION_GAP;
  return overlapX < overlapY
    ? { x: box.x < other.x ? -overlapX : overlapX, y: 0 }
    : { x: 0, y: box.y <= other.y ? -overlapY : overlapY };
}

/** Mutates `boxes` so that neighbours share each displacement. Some overlaps can remain. */
function separateBoxes(boxes: Box[], pickupBox: Box, bounds: Box): void {
  const moveBox = (box: Box, { x, y }: Point, share: number): void => {
    const moved = { ...box, x: box.x + x * share, y: box.y + y * share };
    if (isBoxInside(moved, bounds)) Object.assign(box, moved);
  };
  for (let pass = 0; pass < SEPARATION_PASS_COUNT; pass += 1) {
    for (const box of boxes) {
      for (const other of boxes) {
        if (other === box || !areBoxesOverlapping(box, other)) continue;
        const separation = getSeparation(box, other);
        moveBox(box, separation, 0.5);
        moveBox(other, separation, -0.5);
      }
      if (areBoxesOverlapping(box, pickupBox)) moveBox(box, getSeparation(box, pickupBox), 1);
    }
  }
}

/** Displaces pins until no touch target covers another, or the pickup marker, at `zoom`. */
export function placePins(pins: readonly MapPin[], pickup: Coordinates, zoom: number): PlacedPin[] {
  const pickupBox = {
    ...toMercatorPoint(pickup, zoom),
    width: PICKUP_MARKER_SIZE,
    height: PICKUP_MARKER_SIZE,
  };
  const entries = pins.map((pin) => {
    const point = toMercatorPoint(pin, zoom);
    const width = pin.label.length * PIN_CHARACTER_WIDTH + PIN_PADDING;
    return { pin, point, box: { ...point, width, height: layout.touchTarget } };
  });
  const boxes = entries.map(({ box }) => box);
  const bounds = getFittedBounds([pickupBox, ...boxes]);
  separateBoxes(boxes, pickupBox, bounds);

  const occupied: Box[] = [pickupBox];
  const isFree = (box: Box): boolean => !occupied.some((other) => areBoxesOverlapping(box, other));
  return entries.map(({ pin, point, box: separatedBox }) => {
    const box = isFree(separatedBox) ? separatedBox : findFreeBox(separatedBox, bounds, isFree);
    occupied.push(box);
    const displacement = Math.hypot(box.x - point.x, box.y - point.y);
    return { pin, box, isDisplaced: displacement >= MIN_DISPLACEMENT };
  });
}
