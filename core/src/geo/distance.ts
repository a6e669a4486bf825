export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;
export const KM_PER_MILE = 1.609344;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latTerm + lngScale * lngTerm));
}

export function roundDistanceKm(distanceKm: number): number {
  return Math.round(distanceKm * 10) / 10;
}

/** Snaps to a grid of about 1 km at UK latitudes, so that no pin or distance reveals a home. */
export function toPublicCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 64) / 64 };
}

/** '0.8 mi', or '12 mi' from ten miles. */
export function formatMiles(distanceKm: number): string {
  const miles = distanceKm / KM_PER_MILE;
  return `${miles.toFixed(miles < 9.95 ? 1 : 0)} mi`;
}

/** Returns 'LS6' for the normalised postcode 'LS6 3HN'. */
export function getOutcode(postcode: string): string {
  return postcode.slice(0, postcode.indexOf(' '));
}
