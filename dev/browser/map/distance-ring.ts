import {
  EARTH_RADIUS_KM,
  getWorldSize,
  KM_PER_MILE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '@kerbside/core';

import { createLabel, type MapLabel } from './labels';
import { toViewportPoint, type Viewport } from './viewport';

const RING_MILES = [1, 2, 3, 5, 10, 20, 30];
const MAX_RING_MILES = 50;
const MIN_RING_RADIUS = 110;

/** Returns a ring around `pickup`, which gives the map its scale. */
export function getDistanceRing(
  pickup: Coordinates,
  viewport: Viewport,
): { radius: number; label: MapLabel } {
  const { x, y } = toViewportPoint(pickup, viewport);
  const parallelLengthKm =
    2 * Math.PI * EARTH_RADIUS_KM * Math.cos(pickup.lat * RADIANS_PER_DEGREE);
  const pointsPerMile = (getWorldSize(viewport.zoom) * KM_PER_MILE) / parallelLengthKm;
  const miles =
    RING_MILES.find((step) => step * pointsPerMile >= MIN_RING_RADIUS) ?? MAX_RING_MILES;
  const radius = miles * pointsPerMile;
  return { radius, label: createLabel(`${miles} mi`, 'distance', { x, y: y - radius }) };
}
