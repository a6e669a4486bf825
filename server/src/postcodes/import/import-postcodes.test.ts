import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { PostcodeTable } from '../postcode-table.ts';
import { importPostcodes, type ImportOptions } from './import-postcodes.ts';

const HEADER = 'pcd7,pcds,doterm,lat,long';
const CSV = [
  HEADER,
  'SW1A1AA,SW1A 1AA,,51.501009,-0.141588',
  'LS6 3HN,LS6 3HN,,53.820000,-1.580000',
  'LS6 3HP,LS6 3HP,,53.830000,-1.590000',
  'LS6 9ZZ,LS6 9ZZ,199606,53.000000,-1.000000',
  'NPT 0AD,NPT 0AD,198412,51.580000,-2.980000',
  'GY1 1AA,GY1 1AA,,99.999999,0.000000',
  'BT1 1AA,BT1 1AA,,54.602000,-5.922000',
  '',
].join('\n');

let directory: string;
let outputPath: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'kerbside-postcodes-'));
  outputPath = join(directory, 'table.csv.gz');
});
afterEach(() => rm(directory, { recursive: true }));

async function importCsv(csv: string, options: Partial<ImportOptions> = {}) {
  const inputPath = join(directory, 'input.csv');
  await writeFile(inputPath, csv);
  const defaults = { includeBt: false, allowSmaller: false, onProgress: () => {} };
  return importPostcodes({ inputPath, outputPath, ...defaults, ...options });
}

async function findImported(postcode: string) {
  return new PostcodeTable(await readFile(outputPath)).findPostcode(postcode);
}

describe('a valid directory', () => {
  it('counts imported and skipped rows', async () => {
    expect(await importCsv(CSV)).toEqual({
      postcodes: 3,
      outcodes: 2,
      terminated: 2,
      unpositioned: 1,
      skippedBt: 1,
    });
  });

  it('stores positions to three decimals', async () => {
    await importCsv(CSV);
    expect(await findImported('SW1A 1AA')).toMatchObject({ lat: 51.501, lng: -0.142 });
  });

  it('centres an outcode on its live postcodes', async () => {
    await importCsv(CSV);
    const expected = { lat: 53.825, lng: -1.585, approximate: true };
    expect(await findImported('LS6 9ZZ')).toMatchObject(expected);
  });

  it('leaves BT postcodes out by default', async () => {
    await importCsv(CSV);
    expect(await findImported('BT1 1AA')).toBeNull();
  });

  it('keeps BT postcodes on request', async () => {
    await importCsv(CSV, { includeBt: true });
    expect(await findImported('BT1 1AA')).toMatchObject({ lat: 54.602, approximate: false });
  });

  it('reports progress', async () => {
    const onProgress = vi.fn();
    await importCsv(CSV, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(100);
  });

  it.each([
    ['a byte-order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    ['quoted fields', CSV.replace(/[^,\n]+/g, '"$&"')],
    ['upper-case headers', CSV.toUpperCase()],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,,,\n')],
    ['reordered columns', CSV.replace(/.+/g, (line) => line.split(',').reverse().join(','))],
  ])('builds the same table from a file with %s', async (_name, csv) => {
    await importCsv(CSV);
    const expected = await readFile(outputPath);
    await rm(outputPath);
    await importCsv(csv);
    expect(await readFile(outputPath)).toEqual(expected);
  });

  it('shrinks the table on request', async () => {
    await importCsv(CSV);
    await importCsv(`${HEADER}\n,M1 1AE,,53.483,-2.231`, { allowSmaller: true });
    expect(await findImported('LS6 3HN')).toBeNull();
  });
});

describe('an invalid directory', () => {
  it.each([
    ['an empty file', '', 'has no live postcodes'],
    ['a missing column', CSV.replace('doterm', 'ended'), 'no column named doterm'],
    ['a repeated column', CSV.replace('pcd7', 'lat'), 'the header repeats lat'],
    ['a truncated row', `${CSV},M1 1AE,,53.4`, 'Row 9: found 4 columns'],
    ['a malformed postcode', `${CSV},Total,,53.4,-2.2`, 'Row 9: pcds is "Total"'],
    ['a malformed doterm', `${CSV},M1 1AE,NULL,53.4,-2.2`, 'Row 9: doterm is "NULL"'],
    ['an empty longitude', `${CSV},M1 1AE,,53.4,`, 'Row 9: long is ""'],
    ['swapped coordinates', `${CSV},M1 1AE,,-2.2,53.4`, 'Row 9: lat is "-2.2"'],
    ['a duplicate postcode', `${CSV},ls63hn,,53.4,-2.2`, '"LS6 3HN" duplicates'],
    ['an unclosed quote', `${CSV},"M1 1AE,,53.4,-2.2`, 'Quote Not Closed'],
    [
      'one region only',
      `${HEADER}\n,M1 1AE,,53.4,-2.2`,
      'gives 2 rows, but the current table has 5',
    ],
  ])('leaves the old table in place after %s', async (_name, csv, expectedMessage) => {
    await importCsv(CSV);
    const expected = await readFile(outputPath);
    await expect(importCsv(csv)).rejects.toThrow(expectedMessage);
    expect(await readFile(outputPath)).toEqual(expected);
  });

  it('writes nothing when the input does not exist', async () => {
    const inputPath = join(directory, 'missing.csv');
    await expect(importCsv(CSV, { inputPath })).rejects.toThrow('missing.csv');
    expect(await readdir(directory)).toEqual(['input.csv']);
  });
});
