import type { MigrationInterface, QueryRunner } from 'typeorm';

const SEARCH_INDEX_OPTIONS = `
  INCLUDE (user_id, rating_avg, approved_badge_expiry, radius_km, gearbox, approved_type, position)
  WHERE verify_status = 'verified' AND rules <> '[]'`;
const OPEN_BOOKING_CONDITION = "status IN ('requested', 'suggested', 'accepted')";

/** Lets search, slots and the student list read an index without visiting its table. */
export class CoveringIndexes1799000000009 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX instructor_profiles_position_idx, instructor_profiles_price_idx,
        instructor_profiles_rating_idx, bookings_instructor_open_idx,
        blocks_instructor_id_end_at_idx, packages_instructor_id_idx;

      CREATE INDEX instructor_profiles_position_idx ON instructor_profiles USING gist (position)
        ${SEARCH_INDEX_OPTIONS};
      CREATE INDEX instructor_profiles_price_idx ON instructor_profiles
        (floor(public_lat), floor(public_lng), price_per_hour_pence, public_lat, public_lng)
        ${SEARCH_INDEX_OPTIONS};
      CREATE INDEX instructor_profiles_rating_idx ON instructor_profiles
        (floor(public_lat), floor(public_lng), rating_avg DESC, review_count DESC, public_lat,
          public_lng)
        ${SEARCH_INDEX_OPTIONS};

      CREATE INDEX bookings_instructor_open_idx ON bookings (instructor_id, start_at)
        INCLUDE (id, learner_id, duration_min, status) WHERE ${OPEN_BOOKING_CONDITION};
      CREATE INDEX blocks_period_idx ON blocks
        (instructor_id, (CASE WHEN repeats_weekly THEN 'infinity' ELSE end_at END), start_at);
      CREATE INDEX ON packages (instructor_id, status);
      ALTER TABLE students DROP CONSTRAINT students_pkey,
        ADD PRIMARY KEY (instructor_id, learner_id) INCLUDE (last_lesson_at, minutes_driven);

      -- An index-only scan still visits each page that has changed since the last vacuum.
      ALTER TABLE instructor_profiles SET (autovacuum_vacuum_scale_factor = 0.01);
      ALTER TABLE students SET (autovacuum_vacuum_scale_factor = 0.01);
      ALTER TABLE bookings SET (autovacuum_vacuum_scale_factor = 0.01);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX instructor_profiles_position_idx, instructor_profiles_price_idx,
        instructor_profiles_rating_idx, bookings_instructor_open_idx, blocks_period_idx,
        packages_instructor_id_status_idx;

      CREATE INDEX ON instructor_profiles USING gist (position) WHERE verify_status = 'verified';
      CREATE INDEX instructor_profiles_price_idx
        ON instructor_profiles (price_per_hour_pence, public_lat, public_lng)
        WHERE verify_status = 'verified' AND price_per_hour_pence >= 0;
      CREATE INDEX instructor_profiles_rating_idx
        ON instructor_profiles (rating_avg, review_count, public_lat, public_lng)
        WHERE verify_status = 'verified' AND rating_avg >= 0;

      CREATE INDEX bookings_instructor_open_idx ON bookings (instructor_id, start_at)
        WHERE ${OPEN_BOOKING_CONDITION};
      CREATE INDEX ON blocks (instructor_id, end_at);
      CREATE INDEX ON packages (instructor_id);
      ALTER TABLE students DROP CONSTRAINT students_pkey, ADD PRIMARY KEY (instructor_id, learner_id);

      ALTER TABLE instructor_profiles RESET (autovacuum_vacuum_scale_factor);
      ALTER TABLE students RESET (autovacuum_vacuum_scale_factor);
      ALTER TABLE bookings RESET (autovacuum_vacuum_scale_factor);
    `);
  }
}
