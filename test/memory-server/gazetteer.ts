import { resolve } from 'node:path';
import { Gazetteer } from '../../server/src/postcodes/gazetteer.ts';

/** Jest has no `import.meta.url`. Both test runners start in the project root. */
export const gazetteer = new Gazetteer(resolve('server/data'));
