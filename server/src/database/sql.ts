/** Returns SQL for the epoch milliseconds of a `timestamptz` expression. */
export function toInstantSql(expression: string): string {
  return `round(date_part('epoch', ${expression}) * 1000)::bigint`;
}
