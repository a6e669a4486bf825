import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Coordinates } from '@kerbside/core';

/** Returns Earth-centred x, y and z in kilometres, the form that the `cube` index stores. */
export function toEarthPoint({ lat, lng }: Coordinates): number[] {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lngRadians = lng * RADIANS_PER_DEGREE;
  return [
    EARTH_RADIUS_KM * Math.cos(latRadians) * Math.cos(lngRadians),
    EARTH_RADIUS_KM * Math.cos(latRadians) * Math.sin(lngRadians),
    EARTH_RADIUS_KM * Math.sin(latRadians),
  ];
}
