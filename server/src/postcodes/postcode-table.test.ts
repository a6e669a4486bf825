import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadPostcodeTable } from './bundled-data.ts';
import { compressPostcodeLines, formatPostcodeLine, PostcodeTable } from './postcode-table.ts';

describe('the bundled postcode table', () => {
  it.each([
    ['SW1A 1AA', 51.501, -0.142],
    ['EH99 1SP', 55.952, -3.175],
    ['ZE1 0AA', 60.153, -1.141],
  ])('locates %s', (postcode, lat, lng) => {
    expect(loadPostcodeTable().findPostcode(postcode)).toEqual({
      postcode,
      lat: expect.closeTo(lat, 2),
      lng: expect.closeTo(lng, 2),
      approximate: false,
    });
  });

  it('falls back to the centre of the outcode for an unlisted postcode', () => {
    expect(loadPostcodeTable().findPostcode('LS6 0ZZ')).toEqual({
      postcode: 'LS6 0ZZ',
      lat: expect.closeTo(53.82, 1),
      lng: expect.closeTo(-1.57, 1),
      approximate: true,
    });
  });

  it('has no position for Northern Ireland', () => {
    expect(loadPostcodeTable().findPostcode('BT1 5GS')).toBeNull();
  });
});

describe('PostcodeTable', () => {
  const createTable = (postcodes: string[]) =>
    new PostcodeTable(
      compressPostcodeLines(
        postcodes.map((postcode, index) => formatPostcodeLine({ postcode, lat: index, lng: -1 })),
      ),
    );

  it('agrees with a linear search', () => {
    const postcodeArbitrary = fc.stringMatching(/^[AB]{1,2}1[1A]? [12]A[AB]$/);
    const listedArbitrary = fc.uniqueArray(postcodeArbitrary, { minLength: 1, size: 'medium' });
    fc.assert(
      fc.property(listedArbitrary, postcodeArbitrary, (listed, other) => {
        const table = createTable(listed);
        for (const postcode of [...listed, other]) {
          expect(table.findPostcode(postcode)?.lat ?? -1).toBe(listed.indexOf(postcode));
        }
      }),
      { seed: 1 },
    );
  });

  it('does not mistake a longer outcode for a shorter one', () => {
    expect(createTable(['LS16', 'LS16 1AA']).findPostcode('LS1 6AA')).toBeNull();
  });

  it('draws again when a sample lands on an outcode', () => {
    const randomValues = [0.99, 0];
    const row = createTable(['LS6', 'LS6 3HN']).samplePostcode(() => randomValues.shift()!);
    expect(row.postcode).toBe('LS6 3HN');
  });
});
