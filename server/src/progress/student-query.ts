import {
  DELETED_USER_NAMES,
  MAX_LESSON_MIN,
  toIsoOrNull,
  type Instant,
  type Student,
} from '@kerbside/core';
import type { Keyset } from '../database/cursor.ts';
import { defineStatement } from '../database/database.ts';
import { buildProgressColumns, type ProgressRow } from './progress-query.ts';

interface StudentRow {
  id: string;
  name: string | null;
  nextLessonAt: Instant | null;
  lastLessonAt: Instant | null;
  minutesDriven: number;
  packageHoursLeft: number | null;
}

// In both statements $1 is the instructor's id and $2 is the current time.

/** The lower bound on start_at is implied by the last condition, but can use an index. */
const JOINED_STUDENTS = `
  (SELECT * FROM students WHERE instructor_id = $1) AS student
  LEFT JOIN (
    SELECT learner_id, min(start_at) AS next_lesson_at FROM bookings
    WHERE instructor_id = $1 AND status = 'accepted'
      AND start_at > $2::timestamptz - interval '${MAX_LESSON_MIN} minutes'
      AND start_at + make_interval(mins => duration_min) > $2
    GROUP BY learner_id) AS upcoming USING (learner_id)
  LEFT JOIN (
    SELECT learner_id, sum(hours - hours_used) AS hours_left FROM packages
    WHERE instructor_id = $1 AND status = 'active'
    GROUP BY learner_id) AS balance USING (learner_id)`;

const STUDENT_COLUMNS = `
  learner_id AS id, next_lesson_at AS "nextLessonAt", last_lesson_at AS "lastLessonAt",
  minutes_driven AS "minutesDriven", (SELECT name FROM users WHERE id = learner_id) AS name,
  hours_left AS "packageHoursLeft"`;

/** Soonest next lesson first; then those with none booked, most recently taught first. */
const SORT_KEY = `
  (next_lesson_at IS NULL)::integer,
  coalesce(date_part('epoch', next_lesson_at), -date_part('epoch', last_lesson_at), 0)`;

/** A null limit ($5) returns every student after the keyset ($3, $4). */
export const listStudentsStatement = defineStatement<StudentRow & Keyset>(
  'list_students',
  `SELECT ${STUDENT_COLUMNS}, to_json(ARRAY[${SORT_KEY}]) AS "sortKey"
   FROM (
     SELECT * FROM ${JOINED_STUDENTS}
     WHERE $3::float8[] = '{}' OR (ARRAY[${SORT_KEY}], learner_id) > ($3, $4::uuid)
     ORDER BY ${SORT_KEY}, learner_id LIMIT $5) AS student
   ORDER BY ${SORT_KEY}, learner_id`,
);

export const getStudentStatement = defineStatement<StudentRow & ProgressRow>(
  'get_student',
  `SELECT ${STUDENT_COLUMNS}, ${buildProgressColumns('$3', '$1')}
   FROM ${JOINED_STUDENTS}
   WHERE learner_id = $3`,
);

export function toStudent(row: StudentRow): Student {
  return {
    id: row.id,
    name: row.name ?? DELETED_USER_NAMES.learner,
    nextLessonAt: toIsoOrNull(row.nextLessonAt),
    lastLessonAt: toIsoOrNull(row.lastLessonAt),
    hoursDriven: row.minutesDriven / 60,
    packageHoursLeft: row.packageHoursLeft,
  };
}
