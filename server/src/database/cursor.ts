import { Refusal, type Page } from '@kerbside/core';
import { z } from 'zod';

/** A row's position in a list that is ordered by `sortKey` and then by `id`. */
export interface Keyset {
  sortKey: number[];
  id: string;
}

/** Sorts before every row, since PostgreSQL orders an empty array first. */
export const START_KEYSET: Keyset = { sortKey: [], id: '00000000-0000-0000-0000-000000000000' };

const SEPARATOR = '_';
/** Keeps a key that holds epoch milliseconds inside the range of `timestamptz`. */
const MAX_KEY_MAGNITUDE = 1e13;

const cursorPartsSchema = z.tuple(
  [z.guid(), z.coerce.number().min(-MAX_KEY_MAGNITUDE).max(MAX_KEY_MAGNITUDE)],
  z.coerce.number(),
);

export function decodeCursor(cursor: string | undefined): Keyset | undefined {
  if (!cursor) return undefined;
  const parts = cursorPartsSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(SEPARATOR),
  );
  if (!parts.success) throw new Refusal('invalid_input', 'Refresh this list to see more', 'cursor');
  const [id, ...sortKey] = parts.data;
  return { sortKey, id };
}

/** Returns the upper bound of a latest-first list whose sort key is epoch milliseconds. */
export function getTimestampBound({ sortKey: [instant] }: Keyset): Date | 'infinity' {
  return instant === undefined ? 'infinity' : new Date(instant);
}

function encodeCursor({ sortKey, id }: Keyset): string {
  return Buffer.from([id, ...sortKey].join(SEPARATOR)).toString('base64url');
}

/** Cuts `rows` to one page. There is a next page only if `rows` is longer than `pageSize`. */
export function createPage<Row extends Keyset, Item>(
  rows: Row[],
  pageSize: number,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(toItem),
    nextCursor: lastRow ? encodeCursor(lastRow) : null,
  };
}
