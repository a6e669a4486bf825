import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Places1799000000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE places (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        learner_id uuid NOT NULL REFERENCES users,
        label text NOT NULL,
        address text NOT NULL,
        postcode text NOT NULL,
        town_id text,
        town text NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        approximate boolean NOT NULL,
        is_default boolean NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON places (learner_id);
      CREATE UNIQUE INDEX places_default_idx ON places (learner_id) WHERE is_default;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE places');
  }
}
