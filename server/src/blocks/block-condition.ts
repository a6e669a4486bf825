/**
 * Selects, through `blocks_period_idx`, the blocks that can have an occurrence between `from` and
 * `to`. The arguments are SQL expressions.
 */
export function buildBlockCondition(instructorId: string, from: string, to: string): string {
  return `instructor_id = ${instructorId} AND start_at < ${to}
    AND CASE WHEN repeats_weekly THEN 'infinity' ELSE end_at END > ${from}`;
}
