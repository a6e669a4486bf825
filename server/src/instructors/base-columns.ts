import { toPublicCoordinates } from '@kerbside/core';
import type { ResolvedLocation } from '../postcodes/gazetteer.ts';
import { toEarthPoint } from './earth-point.ts';
import type { InstructorProfileEntity } from './instructor-profile.entity.ts';

/** Returns the exact base, and the rounded position that search and learners use. */
export function toBaseColumns(location: ResolvedLocation): Partial<InstructorProfileEntity> {
  const publicCoordinates = toPublicCoordinates(location);
  return {
    basePostcode: location.postcode,
    townId: location.townId,
    town: location.town,
    baseLat: location.lat,
    baseLng: location.lng,
    publicLat: publicCoordinates.lat,
    publicLng: publicCoordinates.lng,
    position: toEarthPoint(publicCoordinates),
  };
}
