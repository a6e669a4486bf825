import { loadGazetteer } from './bundled-data.ts';
import type { LocationInput, ResolvedLocation } from './gazetteer.ts';

/** `Gazetteer.locatePostcode` on the bundled data. */
export function locatePostcode(input: LocationInput, postcodeField?: string): ResolvedLocation {
  return loadGazetteer().locatePostcode(input, postcodeField);
}
