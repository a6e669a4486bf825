import type { Instant } from '@kerbside/core';
import type pg from 'pg';

// Derives holds from the business columns, so it checks the `held` column instead of trusting it.
const VIOLATIONS_SQL = `
  WITH holds AS (
    SELECT id, learner_id, instructor_id, hold_start,
      hold_start + make_interval(mins => duration_min) AS hold_end,
      CASE WHEN status <> 'accepted' THEN respond_by > $1
        WHEN hold_start = move_start_at THEN move_respond_by > $1 ELSE true END AS is_active
    FROM bookings, unnest(CASE status
      WHEN 'requested' THEN ARRAY[start_at]
      WHEN 'suggested' THEN ARRAY[suggested_start_at]
      WHEN 'accepted' THEN ARRAY[start_at, move_start_at] END) AS hold_start
    WHERE hold_start IS NOT NULL
  )
  SELECT 'instructor overlap' AS invariant, first.id
  FROM holds AS first JOIN holds AS second USING (instructor_id)
  WHERE first.id < second.id AND first.hold_start < second.hold_end + interval '15 minutes'
    AND second.hold_start < first.hold_end + interval '15 minutes'
  UNION ALL
  SELECT 'learner overlap', first.id FROM holds AS first JOIN holds AS second USING (learner_id)
  WHERE first.id < second.id AND first.hold_start < second.hold_end
    AND second.hold_start < first.hold_end AND first.is_active AND second.is_active
  UNION ALL
  SELECT 'held column', id FROM bookings LEFT JOIN (
    SELECT id, range_agg(tstzrange(hold_start, hold_end + interval '15 minutes')) AS expected
    FROM holds GROUP BY id) AS derived USING (id)
  WHERE held <> coalesce(expected, '{}')
  UNION ALL
  SELECT 'package hours', id FROM packages WHERE hours_used <> (
    SELECT coalesce(sum(duration_min), 0) / 60.0 FROM bookings
    WHERE package_id = packages.id
      AND (status NOT IN ('declined', 'expired', 'cancelled') OR cancelled_late))
  UNION ALL
  SELECT 'package status', id FROM packages
  WHERE (status = 'used' AND hours_used < hours) OR (status = 'active' AND hours_used = hours)
    OR (status = 'requested') <> EXISTS (
      SELECT FROM bookings
      WHERE package_id = packages.id AND starts_package AND status IN ('requested', 'suggested'))`;

/**
 * Returns one row for each booking or package that violates an invariant. A learner's overdue hold
 * in another diary does not count: it stays stored until the next transaction on that diary.
 */
export async function listInvariantViolations(
  pool: pg.Pool,
  now: Instant,
): Promise<{ invariant: string; id: string }[]> {
  return (await pool.query(VIOLATIONS_SQL, [new Date(now)])).rows;
}
