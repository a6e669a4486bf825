import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Gazetteer, POSTCODE_TABLE_FILE_NAME } from './gazetteer.ts';
import type { PostcodeTable } from './postcode-table.ts';
import type { TownIndex } from './town-index.ts';

const DATA_DIRECTORY = fileURLToPath(new URL('../../data/', import.meta.url));

export const POSTCODE_TABLE_PATH = join(DATA_DIRECTORY, POSTCODE_TABLE_FILE_NAME);

let gazetteer: Gazetteer | undefined;

/** Reads the bundled data, once per process. */
export function loadGazetteer(): Gazetteer {
  gazetteer ??= new Gazetteer(DATA_DIRECTORY);
  return gazetteer;
}

export function loadPostcodeTable(): PostcodeTable {
  return loadGazetteer().postcodes;
}

export function loadTownIndex(): TownIndex {
  return loadGazetteer().towns;
}
