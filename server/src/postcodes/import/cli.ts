import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { POSTCODE_TABLE_PATH } from '../bundled-data.ts';
import { importPostcodes } from './import-postcodes.ts';

const USAGE = `Usage: npm run postcodes:import -- <ONS Postcode Directory CSV> [options]

  --include-bt      keep Northern Ireland's BT postcodes (needs a commercial licence)
  --allow-smaller   accept a table that is over 5% smaller than the current one
  --output <path>   write to this path instead of the bundled table
  --help            show this text`;

const PROGRESS_STEP_PERCENT = 5;

/** npm runs scripts from the project root, and passes the caller's directory as INIT_CWD. */
function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

function printProgress(percent: number): void {
  if (percent % PROGRESS_STEP_PERCENT === 0) console.error(`Read ${percent}%`);
}

async function runImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'include-bt': { type: 'boolean', default: false },
      'allow-smaller': { type: 'boolean', default: false },
      output: { type: 'string', default: POSTCODE_TABLE_PATH },
      help: { type: 'boolean', default: false },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const [inputPath] = positionals;
  if (!inputPath || positionals.length > 1) {
    throw new Error(`Expected 1 input file, received ${positionals.length}.\n\n${USAGE}`);
  }

  const counts = await importPostcodes({
    inputPath: resolveArgumentPath(inputPath),
    outputPath: resolveArgumentPath(values.output),
    includeBt: values['include-bt'],
    allowSmaller: values['allow-smaller'],
    onProgress: printProgress,
  });
  console.log(`Wrote ${counts.postcodes} postcodes and ${counts.outcodes} outcodes.`);
  console.log(
    `Skipped ${counts.terminated} terminated, ${counts.unpositioned} without a position ` +
      `and ${counts.skippedBt} BT.`,
  );
  console.log('Restart each server to load the new table.');
}

try {
  await runImport();
} catch (error) {
  console.error('The postcode table was not changed.');
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
