import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Reviews1799000000006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE reviews (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
        learner_id uuid NOT NULL REFERENCES users,
        instructor_id uuid NOT NULL REFERENCES users,
        stars smallint NOT NULL,
        text text NOT NULL DEFAULT '',
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON reviews (instructor_id, created_at, id);
      CREATE INDEX ON reviews (learner_id);

      CREATE TABLE review_reports (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
        reporter_id uuid NOT NULL REFERENCES users,
        reason text NOT NULL,
        created_at timestamptz NOT NULL,
        UNIQUE (review_id, reporter_id)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE review_reports, reviews');
  }
}
