import type { Page } from '@kerbside/core';
import { createPage, decodeCursor, type Keyset } from '../../server/src/database/cursor.ts';

function compareKeysets(left: Keyset, right: Keyset): number {
  const differences = left.sortKey.map((value, index) => value - (right.sortKey[index] ?? 0));
  return differences.find((difference) => difference !== 0) ?? left.id.localeCompare(right.id);
}

/** Sorts `items` by `getSortKey` and id, and returns the page after `cursor`. */
export function paginateItems<Item extends { id: string }>(
  items: Item[],
  { cursor, pageSize }: { cursor?: string; pageSize: number },
  getSortKey: (item: Item) => number[],
): Page<Item> {
  const after = decodeCursor(cursor);
  const rows = items
    .map((item) => ({ item, id: item.id, sortKey: getSortKey(item) }))
    .filter((row) => !after || compareKeysets(row, after) > 0)
    .sort(compareKeysets);
  return createPage(rows, pageSize, ({ item }) => item);
}
