import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Search1799000000008 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- The predicates differ so that a search cannot be planned on the other order's index.
      CREATE INDEX instructor_profiles_price_idx
        ON instructor_profiles (price_per_hour_pence, public_lat, public_lng)
        WHERE verify_status = 'verified' AND price_per_hour_pence >= 0;
      CREATE INDEX instructor_profiles_rating_idx
        ON instructor_profiles (rating_avg, review_count, public_lat, public_lng)
        WHERE verify_status = 'verified' AND rating_avg >= 0;
      CREATE INDEX bookings_pending_idx ON bookings (instructor_id)
        WHERE status IN ('requested', 'suggested') OR move_start_at IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP INDEX instructor_profiles_price_idx, instructor_profiles_rating_idx, bookings_pending_idx',
    );
  }
}
