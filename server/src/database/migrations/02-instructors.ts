import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Instructors1799000000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE EXTENSION IF NOT EXISTS cube;

      CREATE TABLE uploads (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        owner_id uuid NOT NULL REFERENCES users,
        kind text NOT NULL,
        content bytea NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON uploads (owner_id);

      CREATE TABLE instructor_profiles (
        user_id uuid PRIMARY KEY REFERENCES users,
        gearbox text,
        car text NOT NULL DEFAULT '',
        bio text NOT NULL DEFAULT '',
        photo_upload_id uuid REFERENCES uploads,
        radius_km smallint,
        price_per_hour_pence integer,
        package_prices jsonb,
        rules jsonb NOT NULL DEFAULT '[]',
        base_postcode text,
        town_id text,
        base_lat double precision,
        base_lng double precision,
        town text,
        public_lat double precision,
        public_lng double precision,
        position cube,
        draft_type text,
        draft_sponsor_school text,
        draft_badge_number text,
        draft_badge_expiry date,
        draft_badge_upload_id uuid REFERENCES uploads,
        approved_name text,
        approved_type text,
        approved_sponsor_school text,
        approved_badge_number integer,
        approved_badge_expiry date,
        verify_status text NOT NULL DEFAULT 'incomplete',
        reject_reason text,
        badge_warning_days smallint,
        rating_avg double precision NOT NULL DEFAULT 0,
        review_count integer NOT NULL DEFAULT 0,
        star_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0}'
      );
      CREATE INDEX ON instructor_profiles USING gist (position) WHERE verify_status = 'verified';
      CREATE INDEX ON instructor_profiles (photo_upload_id);
      CREATE INDEX ON instructor_profiles (draft_badge_upload_id);
      CREATE UNIQUE INDEX ON instructor_profiles (approved_badge_number)
        WHERE verify_status = 'verified';
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE instructor_profiles, uploads');
  }
}
