import { RADIANS_PER_DEGREE, type Coordinates } from './distance.ts';

/** Google's convention: the world is 256 points wide at zoom 0, and doubles with each level. */
const TILE_SIZE = 256;

/** Points from the north-west corner of the Web Mercator world. */
export interface Point {
  x: number;
  y: number;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function toMercatorPoint({ lat, lng }: Coordinates, zoom: number): Point {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (0.5 + lng / 360) * getWorldSize(zoom),
    y: (0.5 - northing / (2 * Math.PI)) * getWorldSize(zoom),
  };
}

export function fromMercatorPoint({ x, y }: Point, zoom: number): Coordinates {
  const northing = (0.5 - y / getWorldSize(zoom)) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lng: (x / getWorldSize(zoom) - 0.5) * 360,
  };
}
