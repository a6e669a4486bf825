import { existsSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { getOutcode } from '@kerbside/core';
import { compressPostcodeLines, formatPostcodeLine, PostcodeTable } from '../postcode-table.ts';
import { readDirectory } from './read-directory.ts';

export interface ImportOptions {
  inputPath: string;
  outputPath: string;
  /** Keeps Northern Ireland's postcodes, which need a commercial licence. */
  includeBt: boolean;
  /** Permits a table that is much smaller than the one at `outputPath`. */
  allowSmaller: boolean;
  onProgress: (percent: number) => void;
}

interface ImportCounts {
  postcodes: number;
  outcodes: number;
  terminated: number;
  unpositioned: number;
  skippedBt: number;
}

/** Editions differ by under 1% and BT is 3%. A larger loss means a truncated or regional file. */
const MIN_RETAINED_FRACTION = 0.95;

/** Rebuilds the table at `outputPath`, which is replaced only once the whole input is valid. */
export async function importPostcodes(options: ImportOptions): Promise<ImportCounts> {
  const { lines, counts } = await buildLines(options);
  if (counts.postcodes === 0) {
    throw new Error(`${options.inputPath} has no live postcodes to import.`);
  }
  if (!options.allowSmaller) await assertNotTruncated(options.outputPath, lines.length);
  await writeFileAtomically(options.outputPath, compressPostcodeLines(lines));
  return counts;
}

async function buildLines(
  options: ImportOptions,
): Promise<{ lines: string[]; counts: ImportCounts }> {
  const skipped = { terminated: 0, unpositioned: 0, skippedBt: 0 };
  const linesByPostcode = new Map<string, string>();
  const totalsByOutcode = new Map<string, { lat: number; lng: number; count: number }>();

  for await (const entry of readDirectory(options.inputPath, options.onProgress)) {
    if (entry.status !== 'live') {
      skipped[entry.status] += 1;
      continue;
    }
    const { row, rowNumber } = entry;
    if (row.postcode.startsWith('BT') && !options.includeBt) {
      skipped.skippedBt += 1;
      continue;
    }
    if (linesByPostcode.has(row.postcode)) {
      throw new Error(`Row ${rowNumber}: pcds "${row.postcode}" duplicates an earlier row.`);
    }
    linesByPostcode.set(row.postcode, formatPostcodeLine(row));
    const outcode = getOutcode(row.postcode);
    const { lat, lng, count } = totalsByOutcode.get(outcode) ?? { lat: 0, lng: 0, count: 0 };
    totalsByOutcode.set(outcode, { lat: lat + row.lat, lng: lng + row.lng, count: count + 1 });
  }

  const outcodeLines = [...totalsByOutcode].map(([outcode, { lat, lng, count }]) =>
    formatPostcodeLine({ postcode: outcode, lat: lat / count, lng: lng / count }),
  );
  return {
    lines: [...linesByPostcode.values(), ...outcodeLines],
    counts: { postcodes: linesByPostcode.size, outcodes: totalsByOutcode.size, ...skipped },
  };
}

async function assertNotTruncated(outputPath: string, rowCount: number): Promise<void> {
  if (!existsSync(outputPath)) return;
  const currentRowCount = new PostcodeTable(await readFile(outputPath)).countRows();
  if (rowCount >= currentRowCount * MIN_RETAINED_FRACTION) return;
  throw new Error(
    `The input gives ${rowCount} rows, but the current table has ${currentRowCount}. ` +
      'Use the whole-UK file, or pass --allow-smaller if this is intended.',
  );
}

async function writeFileAtomically(outputPath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
