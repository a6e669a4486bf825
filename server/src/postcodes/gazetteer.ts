import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal, type PostcodeLocation, type Town } from '@kerbside/core';
import { parse } from 'csv-parse/sync';
import { PostcodeTable } from './postcode-table.ts';
import { TownIndex, type TownRow } from './town-index.ts';

export const POSTCODE_TABLE_FILE_NAME = 'postcodes.csv.gz';
const TOWN_RESULT_LIMIT = 10;
const UNKNOWN_POSTCODE_MESSAGE =
  'We could not find that postcode. Check it, or choose your nearest town.';

interface LocationInput {
  postcode: string;
  townId?: string | null;
}

export type ResolvedLocation = PostcodeLocation & { townId: string | null };

function readTowns(path: string): TownRow[] {
  const records = parse<Record<keyof TownRow, string>>(readFileSync(path), { columns: true });
  return records.map((record) => ({
    ...record,
    lat: Number(record.lat),
    lng: Number(record.lng),
    population: Number(record.population),
  }));
}

/** The postcodes and towns of one data directory. Every `postcode` parameter must be normalised. */
export class Gazetteer {
  readonly postcodes: PostcodeTable;
  readonly towns: TownIndex;

  constructor(dataDirectory: string) {
    this.postcodes = new PostcodeTable(readFileSync(join(dataDirectory, POSTCODE_TABLE_FILE_NAME)));
    this.towns = new TownIndex(readTowns(join(dataDirectory, 'towns.csv')));
  }

  lookUpPostcode(postcode: string): PostcodeLocation {
    const location = this.findLocation(postcode);
    if (!location) throw new Refusal('not_found', UNKNOWN_POSTCODE_MESSAGE, 'postcode');
    return location;
  }

  searchTowns(query: string): Town[] {
    return this.towns.searchByPrefix(query, TOWN_RESULT_LIMIT);
  }

  /** Positions a place or a base. `townId` is used, and returned, only for an unknown outcode. */
  locatePostcode(
    { postcode, townId }: LocationInput,
    postcodeField = 'postcode',
  ): ResolvedLocation {
    const location = this.findLocation(postcode);
    if (location) return { ...location, townId: null };
    if (!townId) throw new Refusal('invalid_input', UNKNOWN_POSTCODE_MESSAGE, postcodeField);
    const town = this.towns.findById(townId);
    if (!town) throw new Refusal('invalid_input', 'Choose a town from the list', 'townId');
    return { postcode, lat: town.lat, lng: town.lng, approximate: true, town: town.name, townId };
  }

  /** Applies a partial update. Returns null if neither the postcode nor the town changes. */
  locateChange(
    current: { postcode: string | null; townId: string | null },
    change: Partial<LocationInput>,
    postcodeField?: string,
  ): ResolvedLocation | null {
    const { postcode = current.postcode } = change;
    const isSamePostcode = postcode === current.postcode;
    // The town chosen for the previous postcode must not position a new one.
    const { townId = isSamePostcode ? current.townId : null } = change;
    if (!postcode || (isSamePostcode && townId === current.townId)) return null;
    return this.locatePostcode({ postcode, townId }, postcodeField);
  }

  private findLocation(postcode: string): PostcodeLocation | null {
    const match = this.postcodes.findPostcode(postcode);
    return match && { ...match, town: this.towns.findNearest(match).name };
  }
}
