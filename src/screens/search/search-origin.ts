import type { Coordinates, Place, PostcodeLocation } from '@kerbside/core';

/** The position that distances are measured from. */
export interface SearchOrigin extends Coordinates {
  label: string;
  approximate: boolean;
  placeId?: string;
}

export function createPlaceOrigin({
  id,
  label,
  postcode,
  lat,
  lng,
  approximate,
}: Place): SearchOrigin {
  return { placeId: id, label: `${label} · ${postcode}`, lat, lng, approximate };
}

export function createPostcodeOrigin({
  town,
  postcode,
  ...position
}: PostcodeLocation): SearchOrigin {
  return { ...position, label: `${town} · ${postcode}` };
}

/** Rounds to about 100 m, the precision of a postcode, so the exact position stays on the phone. */
export function createDeviceOrigin({ lat, lng }: Coordinates): SearchOrigin {
  return {
    label: 'Near me',
    lat: Number(lat.toFixed(3)),
    lng: Number(lng.toFixed(3)),
    approximate: false,
  };
}

/** Follows edits to a chosen place. Without one, or after its deletion, the default place applies. */
export function resolveOrigin(
  chosen: SearchOrigin | null,
  places: readonly Place[],
): SearchOrigin | null {
  if (chosen && !chosen.placeId) return chosen;
  const place = places.find(({ id }) => id === chosen?.placeId) ?? places[0];
  return place ? createPlaceOrigin(place) : null;
}
