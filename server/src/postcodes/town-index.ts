import { RADIANS_PER_DEGREE, toSearchKey, type Coordinates, type Town } from '@kerbside/core';

export interface TownRow extends Town {
  /** ENG, SCT, WLS or NIR. */
  country: string;
}

interface SearchableTown {
  town: TownRow;
  nameKey: string;
  /** Name and region together, so that "Newport, Isle of Wight" finds one Newport. */
  fullKey: string;
}

function toTownKey(text: string): string {
  return toSearchKey(text.replace(/\bsaint(?=[\s-])/gi, 'St').replaceAll('&', 'and'));
}

export class TownIndex {
  private readonly townsById: Map<string, Town>;
  private readonly townsByLatitude: Town[];
  /** Shortest name first. */
  private readonly searchableTowns: SearchableTown[];

  constructor(towns: readonly TownRow[]) {
    this.townsById = new Map(towns.map((town) => [town.townId, town]));
    this.townsByLatitude = towns.toSorted((left, right) => left.lat - right.lat);
    this.searchableTowns = towns
      .map((town) => {
        const nameKey = toTownKey(town.name);
        return { town, nameKey, fullKey: nameKey + toTownKey(town.region) };
      })
      .sort((left, right) => left.nameKey.length - right.nameKey.length);
  }

  findById(id: string): Town | null {
    return this.townsById.get(id) ?? null;
  }

  /** Finds towns whose name starts with `query`, ignoring case, accents, spaces and punctuation. */
  searchByPrefix(query: string, limit: number): Town[] {
    const prefix = toTownKey(query);
    if (prefix === '') return [];
    const nameMatches = this.searchableTowns.filter(({ nameKey }) => nameKey.startsWith(prefix));
    const matches =
      nameMatches.length > 0
        ? nameMatches
        : this.searchableTowns.filter(({ fullKey }) => fullKey.startsWith(prefix));
    // Northern Ireland has no postcodes in the table, so most people who pick a town live there.
    const getRank = ({ nameKey, town }: SearchableTown): number => {
      if (nameKey === prefix) return town.country === 'NIR' ? 0 : 1;
      return town.country === 'NIR' ? 2 : 3;
    };
    return matches
      .sort((left, right) => getRank(left) - getRank(right))
      .slice(0, limit)
      .map(({ town }) => town);
  }

  /** Scans north and south from `lat` until latitude alone rules out any closer town. */
  findNearest({ lat, lng }: Coordinates): Town {
    const longitudeScale = Math.cos(lat * RADIANS_PER_DEGREE);
    const northIndex = this.findFirstIndexNorthOf(lat);
    let nearest: Town | undefined;
    let nearestSquaredDegrees = Infinity;

    for (const step of [1, -1]) {
      for (let index = step === 1 ? northIndex : northIndex - 1; ; index += step) {
        const town = this.townsByLatitude[index];
        if (!town || (town.lat - lat) ** 2 >= nearestSquaredDegrees) break;
        const squaredDegrees = (town.lat - lat) ** 2 + ((town.lng - lng) * longitudeScale) ** 2;
        if (squaredDegrees < nearestSquaredDegrees) {
          nearest = town;
          nearestSquaredDegrees = squaredDegrees;
        }
      }
    }
    if (!nearest) throw new Error(`No town found for lat=${lat}, lng=${lng}`);
    return nearest;
  }

  private findFirstIndexNorthOf(lat: number): number {
    let low = 0;
    let high = this.townsByLatitude.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((this.townsByLatitude[middle]?.lat ?? Infinity) < lat) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
