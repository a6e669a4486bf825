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
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON progress_entries (learner_id, created_at);
      CREATE INDEX ON progress_entries (instructor_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE progress_entries');
  }
}
