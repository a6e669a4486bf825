import {
  buildDashboard,
  getLondonDayRange,
  toLondonDate,
  type Clock,
  type Dashboard,
  type DashboardSource,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import {
  LEARNER_CANCELLATION_CONDITION,
  OPEN_BOOKING_CONDITION,
  PENDING_BOOKING_CONDITION,
} from '../bookings/booking-row.ts';
import { buildBookingColumns, buildReturningLearnerCondition } from '../bookings/booking-select.ts';
import { Database, defineStatement } from '../database/database.ts';
import { toInstantSql } from '../database/sql.ts';
import { InjectClock } from '../runtime/runtime.module.ts';

const MAY_NEED_RESPONSE = `(booking.status = 'requested' OR booking.move_start_at IS NOT NULL)`;
const SELECT_AFTER_TODAY = 'SELECT * FROM bookings WHERE instructor_id = $1 AND start_at >= $3';
const REQUESTED_START = 'coalesce(booking.move_start_at, booking.start_at)';
const SELECT_OTHER_LESSONS = `
  SELECT start_at, duration_min, pickup_postcode FROM bookings
  WHERE instructor_id = $1 AND status = 'accepted' AND id <> booking.id`;

/**
 * Reads a superset of the dashboard's bookings, which `buildDashboard` then classifies.
 * The branches are disjoint, and each has an index, so a full diary is never scanned.
 * Parameters: instructor id, start of today, end of today.
 */
const dashboardStatement = defineStatement<DashboardSource>(
  'list_dashboard_bookings',
  `SELECT ${buildBookingColumns({ instructor: '$1' })},
     ${MAY_NEED_RESPONSE} AND ${buildReturningLearnerCondition('booking.learner_id', '$1')}
       AS "isReturningLearner",
     (SELECT coalesce(json_agg(json_build_object(
        'startAt', ${toInstantSql('start_at')}, 'durationMin', duration_min,
        'pickupPostcode', pickup_postcode) ORDER BY start_at), '[]')
      FROM ((${SELECT_OTHER_LESSONS} AND start_at < ${REQUESTED_START} ORDER BY start_at DESC LIMIT 1)
        UNION ALL
        (${SELECT_OTHER_LESSONS} AND start_at > ${REQUESTED_START} ORDER BY start_at LIMIT 1)
      ) AS nearby WHERE ${MAY_NEED_RESPONSE}) AS "nearbyLessons"
   FROM (
     SELECT * FROM bookings WHERE instructor_id = $1 AND ${OPEN_BOOKING_CONDITION} AND start_at < $2
     UNION ALL
     SELECT * FROM bookings WHERE instructor_id = $1 AND start_at >= $2 AND start_at < $3
     UNION ALL ${SELECT_AFTER_TODAY} AND ${PENDING_BOOKING_CONDITION}
     UNION ALL ${SELECT_AFTER_TODAY} AND ${LEARNER_CANCELLATION_CONDITION}
     UNION ALL
     SELECT * FROM (${SELECT_AFTER_TODAY} AND status = 'accepted' ORDER BY start_at LIMIT 1) AS next
     WHERE NOT ${PENDING_BOOKING_CONDITION}
   ) AS booking`,
);

@Injectable()
export class DashboardService {
  constructor(
    private readonly database: Database,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async getDashboard(instructorId: string): Promise<Dashboard> {
    const now = this.clock.now();
    const today = getLondonDayRange(toLondonDate(now));
    const values = [instructorId, new Date(today.start), new Date(today.end)];
    return buildDashboard(await this.database.runStatement(dashboardStatement, values), now);
  }
}
