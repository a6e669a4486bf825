import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { parse } from 'csv-parse';
import { toNormalised } from 'postcode';
import type { PostcodeRow } from '../postcode-table.ts';

type DirectoryEntry =
  | { status: 'live'; row: PostcodeRow; rowNumber: number }
  | { status: 'terminated' | 'unpositioned' };

const REQUIRED_COLUMNS = ['pcds', 'doterm', 'lat', 'long'];
/** The directory writes 99.999999 for "no position"; a spreadsheet may round that up to 100. */
const MIN_UNPOSITIONED_LATITUDE = 99.99;
const MAX_UNPOSITIONED_LATITUDE = 100;
/** The directory still lists withdrawn postcodes in an older format, such as "NPT 0AD". */
const RETIRED_FORMAT = /^(NPT|GIR) /i;
const UK_BOUNDS = { lat: { min: 49, max: 61.5 }, long: { min: -9, max: 2.5 } };
/** Stops an unclosed quote from buffering the rest of the file as one field. */
const MAX_RECORD_BYTES = 100_000;

/**
 * Streams the rows of an ONS Postcode Directory CSV. Throws at the first invalid row.
 * `onProgress` receives the percentage of the file read, each time that it changes.
 */
export async function* readDirectory(
  inputPath: string,
  onProgress: (percent: number) => void,
): AsyncGenerator<DirectoryEntry> {
  const { size } = await stat(inputPath);
  const input = createReadStream(inputPath);
  const parser = parse({
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_column_count: true,
    max_record_size: MAX_RECORD_BYTES,
  });
  input.on('error', (error) => parser.destroy(error));
  const records: AsyncIterable<string[]> = input.pipe(parser);

  let header: Header | undefined;
  let rowNumber = 0;
  let reportedPercent = 0;
  try {
    for await (const record of records) {
      rowNumber += 1;
      if (record.every((field) => field === '')) continue;
      if (header) yield parseEntry(record, header, rowNumber);
      else header = parseHeader(record, rowNumber);

      const percent = Math.floor((100 * input.bytesRead) / size);
      if (percent > reportedPercent && percent <= 100) onProgress(percent);
      reportedPercent = percent;
    }
  } finally {
    input.destroy();
  }
}

interface Header {
  columnCount: number;
  /** The index of each of `REQUIRED_COLUMNS`, in that order. */
  requiredIndexes: number[];
}

function parseHeader(record: string[], rowNumber: number): Header {
  const names = record.map((name) => name.trim().toLowerCase());
  const missingNames = REQUIRED_COLUMNS.filter((name) => !names.includes(name));
  if (missingNames.length > 0) {
    throw new Error(
      `Row ${rowNumber}: the header has no column named ${missingNames.join(', ')}. ` +
        'Expected an unzipped ONS Postcode Directory CSV whose first row is the header.',
    );
  }
  const repeatedName = REQUIRED_COLUMNS.find(
    (name) => names.indexOf(name) !== names.lastIndexOf(name),
  );
  if (repeatedName) throw new Error(`Row ${rowNumber}: the header repeats ${repeatedName}.`);
  return {
    columnCount: names.length,
    requiredIndexes: REQUIRED_COLUMNS.map((name) => names.indexOf(name)),
  };
}

function parseEntry(record: string[], header: Header, rowNumber: number): DirectoryEntry {
  if (record.length !== header.columnCount) {
    throw new Error(
      `Row ${rowNumber}: found ${record.length} columns, but the header has ${header.columnCount}.`,
    );
  }
  const [pcds = '', doterm = '', lat = '', long = ''] = header.requiredIndexes.map((index) =>
    record[index]?.trim(),
  );
  if (RETIRED_FORMAT.test(pcds)) return { status: 'terminated' };
  const postcode = toNormalised(pcds);
  if (!postcode) throw new Error(`Row ${rowNumber}: pcds is "${pcds}". Expected a UK postcode.`);
  if (doterm !== '') {
    if (/\d{4}/.test(doterm)) return { status: 'terminated' };
    throw new Error(`Row ${rowNumber}: doterm is "${doterm}". Expected YYYYMM or an empty field.`);
  }
  if (Number(lat) >= MIN_UNPOSITIONED_LATITUDE && Number(lat) <= MAX_UNPOSITIONED_LATITUDE) {
    return { status: 'unpositioned' };
  }
  const row = {
    postcode,
    lat: parseCoordinate('lat', lat, rowNumber),
    lng: parseCoordinate('long', long, rowNumber),
  };
  return { status: 'live', row, rowNumber };
}

function parseCoordinate(column: 'lat' | 'long', text: string, rowNumber: number): number {
  const { min, max } = UK_BOUNDS[column];
  const degrees = text === '' ? NaN : Number(text);
  if (degrees >= min && degrees <= max) return degrees;
  throw new Error(
    `Row ${rowNumber}: ${column} is "${text}". ` +
      `Expected degrees from ${min} to ${max}, written with a decimal point.`,
  );
}
