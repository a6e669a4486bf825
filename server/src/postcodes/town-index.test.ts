import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadTownIndex } from './bundled-data.ts';
import { TownIndex } from './town-index.ts';

describe('searchByPrefix', () => {
  it.each([
    ['bel', 'Belfast'],
    ['  LISBURN ', 'Lisburn'],
    ['Omágh', 'Omagh'],
    ['kings lynn', "King's Lynn"],
    ['King’s Lynn', "King's Lynn"],
    ['stoke on trent', 'Stoke-on-Trent'],
    ['saint albans', 'St Albans'],
    ['saintf', 'Saintfield'],
  ])('finds "%s"', (query, expectedName) => {
    expect(loadTownIndex().searchByPrefix(query, 5)[0]?.name).toBe(expectedName);
  });

  it('ranks an exact name ahead of longer names', () => {
    const towns = loadTownIndex().searchByPrefix('maghera', 5);
    expect(towns.map((town) => town.name)).toEqual(['Maghera', 'Magheralin', 'Magherafelt']);
  });

  it('narrows namesakes by region', () => {
    const towns = loadTownIndex().searchByPrefix('Newport, Isle of Wight', 5);
    expect(towns.map((town) => town.townId)).toEqual(['newport-isle-of-wight']);
  });

  it('finds nothing for punctuation alone', () => {
    expect(loadTownIndex().searchByPrefix('%', 5)).toEqual([]);
  });
});

describe('findById', () => {
  it('finds a listed town', () => {
    expect(loadTownIndex().findById('belfast-northern-ireland')?.name).toBe('Belfast');
  });

  it('returns null for an unknown id', () => {
    expect(loadTownIndex().findById('atlantis')).toBeNull();
  });
});

describe('findNearest', () => {
  it('agrees with a linear search', () => {
    const pointArbitrary = fc.record({
      lat: fc.integer({ min: 50_000, max: 60_000 }).map((value) => value / 1000),
      lng: fc.integer({ min: -8000, max: 2000 }).map((value) => value / 1000),
    });
    const pointsArbitrary = fc.array(pointArbitrary, { minLength: 1, size: 'medium' });
    fc.assert(
      fc.property(pointsArbitrary, pointArbitrary, (points, origin) => {
        const towns = points.map((point) => ({
          townId: 'town',
          name: 'Town',
          region: '',
          country: 'ENG',
          ...point,
        }));
        const getDistance = ({ lat, lng }: typeof origin) =>
          Math.hypot(lat - origin.lat, (lng - origin.lng) * Math.cos((origin.lat * Math.PI) / 180));
        expect(getDistance(new TownIndex(towns).findNearest(origin))).toBeCloseTo(
          Math.min(...towns.map(getDistance)),
          9,
        );
      }),
      { seed: 1 },
    );
  });
});
