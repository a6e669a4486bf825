import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Town } from '@kerbside/core';
import { parse } from 'csv-parse/sync';
import { PostcodeTable } from './postcode-table.ts';
import { TownIndex } from './town-index.ts';

const DATA_DIRECTORY = new URL('../../data/', import.meta.url);

export const POSTCODE_TABLE_PATH = fileURLToPath(new URL('postcodes.csv.gz', DATA_DIRECTORY));

let postcodeTable: PostcodeTable | undefined;
let townIndex: TownIndex | undefined;

/** Reads the bundled postcode table, once per process. */
export function loadPostcodeTable(): PostcodeTable {
  postcodeTable ??= new PostcodeTable(readFileSync(POSTCODE_TABLE_PATH));
  return postcodeTable;
}

/** Reads the bundled towns, once per process. */
export function loadTownIndex(): TownIndex {
  townIndex ??= new TownIndex(readTowns());
  return townIndex;
}

function readTowns(): Town[] {
  const csv = readFileSync(new URL('towns.csv', DATA_DIRECTORY));
  return parse<Record<keyof Town, string>>(csv, { columns: true }).map((record) => ({
    ...record,
    lat: Number(record.lat),
    lng: Number(record.lng),
  }));
}
