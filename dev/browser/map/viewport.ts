import { toMercatorPoint, type Coordinates, type Point } from '@kerbside/core';

import type { Camera, Size } from '@/device/map/map-layout';

export interface Viewport extends Size {
  zoom: number;
  /** The Mercator point at the top left corner. */
  origin: Point;
}

/** Centres `camera` in the part of the map that is above `bottomInset`. */
export function createViewport(camera: Camera, size: Size, bottomInset: number): Viewport {
  const center = toMercatorPoint(camera.center, camera.zoom);
  const origin = { x: center.x - size.width / 2, y: center.y - (size.height - bottomInset) / 2 };
  return { ...size, zoom: camera.zoom, origin };
}

export function toViewportPoint(position: Coordinates, { zoom, origin }: Viewport): Point {
  const { x, y } = toMercatorPoint(position, zoom);
  return { x: x - origin.x, y: y - origin.y };
}
