import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799000000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        role text NOT NULL,
        email text,
        name text,
        phone text,
        has_provisional_licence boolean,
        password_hash text,
        email_confirmed_at timestamptz,
        booking_emails_enabled boolean NOT NULL DEFAULT true,
        reminder_emails_enabled boolean NOT NULL DEFAULT true,
        created_at timestamptz NOT NULL,
        deleted_at timestamptz
      );
      CREATE UNIQUE INDEX ON users (email) WHERE email IS NOT NULL;

      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users,
        token_hash text NOT NULL UNIQUE,
        last_used_at timestamptz NOT NULL,
        code_verified_at timestamptz
      );
      CREATE INDEX ON sessions (user_id);

      CREATE TABLE push_tokens (
        token_hash text PRIMARY KEY,
        token text NOT NULL,
        user_id uuid NOT NULL REFERENCES users,
        session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
      );
      CREATE INDEX ON push_tokens (user_id);
      CREATE INDEX ON push_tokens (session_id);

      CREATE TABLE one_time_codes (
        id serial PRIMARY KEY,
        email text NOT NULL,
        code_hash text NOT NULL,
        attempt_count smallint NOT NULL DEFAULT 0,
        is_used boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON one_time_codes (email);

      CREATE TABLE rate_limits (
        key text PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );

      CREATE TABLE deliveries (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        channel text NOT NULL,
        event_id uuid NOT NULL,
        user_id uuid NOT NULL REFERENCES users,
        about_user_id uuid,
        booking_id uuid,
        title text NOT NULL,
        body text NOT NULL,
        calendar jsonb,
        is_reminder boolean NOT NULL,
        created_at timestamptz NOT NULL,
        sequence bigserial
      );
      CREATE INDEX ON deliveries (booking_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE deliveries, rate_limits, one_time_codes, push_tokens, sessions, users',
    );
  }
}
