import {
  DELETED_USER_NAMES,
  toIso,
  type Instant,
  type LessonSummary,
  type Progress,
  type ProgressEntry,
} from '@kerbside/core';
import { toInstantSql } from '../database/sql.ts';

type EntryRow = Omit<ProgressEntry, 'createdAt'> & { createdAt: Instant };
type LessonRow = Omit<LessonSummary, 'startAt' | 'instructorName'> & {
  startAt: Instant;
  instructorName: string | null;
};

export interface ProgressRow {
  entries: EntryRow[] | null;
  lessons: LessonRow[] | null;
}

/**
 * Returns the select list of a `ProgressRow`. The arguments are SQL expressions, and the default
 * `instructorId` matches every instructor.
 */
export function buildProgressColumns(learnerId: string, instructorId = 'instructor_id'): string {
  const condition = `learner_id = ${learnerId} AND instructor_id = ${instructorId}`;
  return `
    (SELECT json_agg(entry) FROM (
       SELECT id, learner_id AS "learnerId", instructor_id AS "instructorId",
         booking_id AS "bookingId", skill, level, note, ${toInstantSql('created_at')} AS "createdAt"
       FROM progress_entries WHERE ${condition}
       ORDER BY created_at DESC, sequence DESC) AS entry) AS entries,
    (SELECT json_agg(lesson) FROM (
       SELECT id, instructor_id AS "instructorId", status, cancelled_late AS "cancelledLate",
         ${toInstantSql('start_at')} AS "startAt", duration_min AS "durationMin",
         (SELECT approved_name FROM instructor_profiles WHERE user_id = ${instructorId})
           AS "instructorName"
       FROM bookings WHERE ${condition} AND accepted_at IS NOT NULL
       ORDER BY start_at DESC, id) AS lesson) AS lessons`;
}

export function toProgress({ entries, lessons }: ProgressRow): Progress {
  return {
    entries: (entries ?? []).map((entry) => ({ ...entry, createdAt: toIso(entry.createdAt) })),
    lessons: (lessons ?? []).map((lesson) => ({
      ...lesson,
      startAt: toIso(lesson.startAt),
      instructorName: lesson.instructorName ?? DELETED_USER_NAMES.instructor,
    })),
  };
}
