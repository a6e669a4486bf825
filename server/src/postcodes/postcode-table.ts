import { gunzipSync, gzipSync } from 'node:zlib';
import { getOutcode } from '@kerbside/core';

/** A full postcode ("LS6 3HN") or an outcode ("LS6"), with its position. */
export interface PostcodeRow {
  postcode: string;
  lat: number;
  lng: number;
}

interface PostcodeMatch extends PostcodeRow {
  /** True when the position is the centre of the outcode. */
  approximate: boolean;
}

const NEWLINE = 0x0a;
const COORDINATE_DECIMALS = 3;
const MIN_ZLIB_CHUNK_BYTES = 64;

/** Encodes one row as a line of the table file. */
export function formatPostcodeLine({ postcode, lat, lng }: PostcodeRow): string {
  const coordinates = [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS));
  return [postcode, ...coordinates].join(',');
}

/** Builds the table file from `formatPostcodeLine` output in any order. */
export function compressPostcodeLines(lines: readonly string[]): Buffer {
  return gzipSync(`${lines.toSorted().join('\n')}\n`, { level: 9 });
}

/**
 * Binary search over the byte-sorted "postcode,lat,lng" lines of the table file. The lines stay in
 * one buffer, because parsing 1.7 million of them would cost seconds and hundreds of megabytes.
 */
export class PostcodeTable {
  private readonly lines: Buffer;

  constructor(compressed: Buffer) {
    // A gzip file ends with its inflated size. One chunk of that size halves the peak memory.
    const inflatedBytes = compressed.readUInt32LE(compressed.length - 4);
    this.lines = gunzipSync(compressed, { chunkSize: inflatedBytes + MIN_ZLIB_CHUNK_BYTES });
  }

  /** Finds a normalised `postcode`, falling back to the centre of its outcode. */
  findPostcode(postcode: string): PostcodeMatch | null {
    const exactRow = this.findRow(postcode);
    if (exactRow) return { ...exactRow, approximate: false };
    const outcodeRow = this.findRow(getOutcode(postcode));
    return outcodeRow && { ...outcodeRow, postcode, approximate: true };
  }

  /** Draws a full postcode. `random` returns values in [0, 1), as `Math.random` does. */
  samplePostcode(random: () => number): PostcodeRow {
    for (;;) {
      const offset = Math.floor(random() * this.lines.length);
      const row = parsePostcodeLine(this.readLineAt(offset).text);
      if (row.postcode.includes(' ')) return row;
    }
  }

  /** Counts postcodes and outcodes together. */
  countRows(): number {
    let rowCount = 0;
    for (let start = 0; start < this.lines.length; start = this.lines.indexOf(NEWLINE, start) + 1) {
      rowCount += 1;
    }
    return rowCount;
  }

  private findRow(key: string): PostcodeRow | null {
    const prefix = `${key},`;
    let low = 0;
    let high = this.lines.length;
    while (low < high) {
      const { text, start, end } = this.readLineAt(Math.floor((low + high) / 2));
      if (text.startsWith(prefix)) return parsePostcodeLine(text);
      if (text < prefix) low = end + 1;
      else high = start;
    }
    return null;
  }

  /** Reads the line that contains byte `offset`. `end` is the index of its newline. */
  private readLineAt(offset: number): { text: string; start: number; end: number } {
    const end = this.lines.indexOf(NEWLINE, offset);
    const start = this.lines.lastIndexOf(NEWLINE, end - 1) + 1;
    return { text: this.lines.toString('latin1', start, end), start, end };
  }
}

export function parsePostcodeLine(line: string): PostcodeRow {
  const [postcode = '', lat, lng] = line.split(',');
  return { postcode, lat: Number(lat), lng: Number(lng) };
}
