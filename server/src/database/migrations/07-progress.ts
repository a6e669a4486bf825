import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Progress1799000000007 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE progress_entries (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        learner_id uuid NOT NULL REFERENCES users,
        instructor_id uuid NOT NULL REFERENCES users,
        booking_id uuid REFERENCES bookings,
        skill text,
        level smallint,
        note text NOT NULL DEFAULT '',
        created_at timestamptz NOT NULL,
        sequence bigserial
      );
      CREATE INDEX ON progress_entries (learner_id, created_at);
      CREATE INDEX ON progress_entries (instructor_id, learner_id);

      CREATE TABLE students (
        instructor_id uuid REFERENCES users,
        learner_id uuid REFERENCES users,
        minutes_driven integer NOT NULL,
        last_lesson_at timestamptz,
        PRIMARY KEY (instructor_id, learner_id)
      );

      -- Recounts rather than adjusts, so totals cannot drift. Writers lock the instructor's user row.
      CREATE FUNCTION refresh_students() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO students (instructor_id, learner_id, minutes_driven, last_lesson_at)
        SELECT *
        FROM (
          SELECT DISTINCT instructor_id, learner_id FROM changed_bookings
          WHERE accepted_at IS NOT NULL) AS pair
        CROSS JOIN LATERAL (
          SELECT coalesce(sum(duration_min), 0), max(start_at) FROM bookings
          WHERE learner_id = pair.learner_id AND instructor_id = pair.instructor_id
            AND status = 'completed') AS totals
        ON CONFLICT (instructor_id, learner_id) DO UPDATE
        SET minutes_driven = excluded.minutes_driven, last_lesson_at = excluded.last_lesson_at;
        RETURN NULL;
      END $$;
      CREATE TRIGGER refresh_students_on_insert AFTER INSERT ON bookings
        REFERENCING NEW TABLE AS changed_bookings EXECUTE FUNCTION refresh_students();
      CREATE TRIGGER refresh_students_on_update AFTER UPDATE ON bookings
        REFERENCING NEW TABLE AS changed_bookings EXECUTE FUNCTION refresh_students();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION refresh_students CASCADE;
      DROP TABLE students, progress_entries;
    `);
  }
}
