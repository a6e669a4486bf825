import {
  buildDiaryWeek,
  createSignedOutRefusal,
  getLondonDayRange,
  getWeekStart,
  MAX_LESSON_MIN,
  toLondonDate,
  type Clock,
  type DiarySource,
  type DiaryWeek,
  type LondonDate,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { buildBlockCondition } from '../blocks/block-condition.ts';
import { PENDING_BOOKING_CONDITION } from '../bookings/booking-row.ts';
import { Database, defineStatement } from '../database/database.ts';
import { toInstantSql } from '../database/sql.ts';
import { InjectClock } from '../runtime/runtime.module.ts';

/** A lesson that starts just before the week can end inside it. */
const MAY_OVERLAP_WEEK = `start_at < $3 AND start_at > $2 - interval '${MAX_LESSON_MIN} minutes'`;

/** Parameters: instructor id, start of the week, end of the week. */
const diaryStatement = defineStatement<DiarySource>(
  'get_diary_week',
  `SELECT rules,
     (SELECT coalesce(json_agg(json_build_object(
        'id', id, 'instructorId', instructor_id, 'note', note,
        'startAt', ${toInstantSql('start_at')}, 'endAt', ${toInstantSql('end_at')},
        'repeatsWeekly', repeats_weekly, 'repeatUntil', repeat_until,
        'skippedDates', skipped_dates) ORDER BY start_at), '[]')
      FROM blocks WHERE ${buildBlockCondition('$1', '$2', '$3')}) AS blocks,
     (SELECT coalesce(json_agg(entry), '[]') FROM (
        SELECT id, status, duration_min AS "durationMin", value_pence AS "valuePence",
          pickup_postcode AS "pickupPostcode",
          ${toInstantSql('start_at')} AS "startAt",
          ${toInstantSql('respond_by')} AS "respondBy",
          ${toInstantSql('suggested_start_at')} AS "suggestedStartAt",
          ${toInstantSql('move_start_at')} AS "moveStartAt",
          ${toInstantSql('move_respond_by')} AS "moveRespondBy",
          (SELECT name FROM users WHERE users.id = learner_id) AS "learnerName"
        FROM (
          SELECT * FROM bookings WHERE instructor_id = $1 AND ${MAY_OVERLAP_WEEK}
          UNION ALL
          SELECT * FROM bookings
          WHERE instructor_id = $1 AND ${PENDING_BOOKING_CONDITION} AND NOT (${MAY_OVERLAP_WEEK})
            AND coalesce(suggested_start_at, move_start_at) IS NOT NULL
        ) AS booking
      ) AS entry) AS bookings
   FROM instructor_profiles WHERE user_id = $1`,
);

@Injectable()
export class DiaryService {
  constructor(
    private readonly database: Database,
    @InjectClock() private readonly clock: Clock,
  ) {}

  /** Returns the week that contains `date`, by default the current one. */
  async getWeek(instructorId: string, date?: LondonDate): Promise<DiaryWeek> {
    const now = this.clock.now();
    const weekStart = getWeekStart(date ?? toLondonDate(now));
    const { start, end } = getLondonDayRange(weekStart, 7);
    const [source] = await this.database.runStatement(diaryStatement, [
      instructorId,
      new Date(start),
      new Date(end),
    ]);
    if (!source) throw createSignedOutRefusal();
    return buildDiaryWeek(source, weekStart, now);
  }
}
