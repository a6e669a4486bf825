import {
  EARTH_RADIUS_KM,
  getDistanceKm,
  RADIANS_PER_DEGREE,
  toSearchKey,
  type Coordinates,
  type Town,
} from '@kerbside/core';

const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
const URBAN_RESIDENTS_PER_SQUARE_KM = 3500;

export interface TownRow extends Town {
  /** ENG, SCT, WLS or NIR. */
  country: string;
  /** 0 if unknown. */
  population: number;
}

/** A circle around the town's centre that is large enough for its population. */
interface BuiltUpArea extends Coordinates {
  town: Town;
  radiusKm: number;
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
  private readonly builtUpAreas: BuiltUpArea[];
  /** The largest area of each name. */
  private readonly areasByName: Map<string, BuiltUpArea>;
  /** Shortest name first. */
  private readonly searchableTowns: SearchableTown[];

  constructor(towns: readonly TownRow[]) {
    this.townsById = new Map(towns.map((town) => [town.townId, town]));
    this.builtUpAreas = towns.map((town) => ({
      town,
      lat: town.lat,
      lng: town.lng,
      radiusKm: Math.sqrt(town.population / URBAN_RESIDENTS_PER_SQUARE_KM / Math.PI),
    }));
    this.areasByName = new Map(
      this.builtUpAreas
        .toSorted((left, right) => left.radiusKm - right.radiusKm)
        .map((area) => [area.town.name, area]),
    );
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

  /**
   * Returns the town that labels `point`. A suburb gives way to its city wherever the city's area
   * contains `point`, because most suburbs are unlisted and would get a neighbour's name.
   */
  findNearest(point: Coordinates): Town {
    const { town } = this.findNearestArea(point);
    const city = this.areasByName.get(town.region.replace(/^Greater /, ''));
    return city && getDistanceKm(point, city) <= city.radiusKm ? city.town : town;
  }

  /** Compares distances to each area's edge, then, among areas that contain `point`, to its centre. */
  private findNearestArea(point: Coordinates): BuiltUpArea {
    let nearest: { area: BuiltUpArea; edgeKm: number; centreKm: number } | undefined;
    for (const area of this.builtUpAreas) {
      const minEdgeKm = Math.abs(area.lat - point.lat) * KM_PER_DEGREE - area.radiusKm;
      if (nearest && minEdgeKm > nearest.edgeKm) continue;
      const centreKm = getDistanceKm(point, area);
      const edgeKm = Math.max(0, centreKm - area.radiusKm);
      const isNearer =
        !nearest ||
        edgeKm < nearest.edgeKm ||
        (edgeKm === nearest.edgeKm && centreKm < nearest.centreKm);
      if (isNearer) nearest = { area, edgeKm, centreKm };
    }
    if (!nearest) throw new Error(`No town found for lat=${point.lat}, lng=${point.lng}`);
    return nearest.area;
  }
}
