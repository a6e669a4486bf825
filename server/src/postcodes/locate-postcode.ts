import { Refusal, type PostcodeLocation } from '@kerbside/core';
import { loadPostcodeTable, loadTownIndex } from './bundled-data.ts';

export const UNKNOWN_POSTCODE_MESSAGE =
  'We could not find that postcode. Check it, or choose your nearest town.';

/** Returns null when neither the normalised `postcode` nor its outcode is in the table. */
export function findPostcodeLocation(postcode: string): PostcodeLocation | null {
  const match = loadPostcodeTable().findPostcode(postcode);
  return match && { ...match, town: loadTownIndex().findNearest(match).name };
}

/** Positions a place or a base. `townId` is used, and returned, only for an unknown outcode. */
export function locatePostcode(
  { postcode, townId }: { postcode: string; townId?: string | null },
  postcodeField = 'postcode',
): PostcodeLocation & { townId: string | null } {
  const location = findPostcodeLocation(postcode);
  if (location) return { ...location, townId: null };
  if (!townId) throw new Refusal('invalid_input', UNKNOWN_POSTCODE_MESSAGE, postcodeField);
  const town = loadTownIndex().findById(townId);
  if (!town) throw new Refusal('invalid_input', 'Choose a town from the list', 'townId');
  return { postcode, lat: town.lat, lng: town.lng, approximate: true, town: town.name, townId };
}
