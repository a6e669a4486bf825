import { describe, expect, it } from 'vitest';
import { loadGazetteer, loadTownIndex } from './bundled-data.ts';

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
  const getTownName = (postcode: string) => loadGazetteer().lookUpPostcode(postcode).town;

  it.each([
    ['LS6 3HN', 'Leeds'],
    ['B17 9NT', 'Birmingham'],
    ['NE2 2AN', 'Newcastle upon Tyne'],
    ['N10 3HN', 'London'],
    ['S10 2TN', 'Sheffield'],
  ])('names the unlisted suburb at %s after its city', (postcode, expectedName) => {
    expect(getTownName(postcode)).toBe(expectedName);
  });

  it.each([
    ['LS18 5BL', 'Horsforth'],
    ['NE8 1HH', 'Gateshead'],
    ['M5 4WT', 'Salford'],
    ['LS14 3BU', 'Thorner'],
  ])('keeps the name of the town at %s, next to a city', (postcode, expectedName) => {
    expect(getTownName(postcode)).toBe(expectedName);
  });
});
