import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Bookings1799000000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE EXTENSION IF NOT EXISTS btree_gist;

      CREATE TABLE blocks (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        instructor_id uuid NOT NULL REFERENCES users,
        start_at timestamptz NOT NULL,
        end_at timestamptz NOT NULL,
        note text NOT NULL DEFAULT '',
        repeats_weekly boolean NOT NULL DEFAULT false,
        repeat_until date,
        skipped_dates text[] NOT NULL DEFAULT '{}'
      );
      CREATE INDEX ON blocks (instructor_id, end_at);

      CREATE TABLE packages (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        learner_id uuid NOT NULL REFERENCES users,
        instructor_id uuid NOT NULL REFERENCES users,
        hours smallint NOT NULL,
        price_pence integer NOT NULL,
        hours_used real NOT NULL,
        status text NOT NULL,
        created_at timestamptz NOT NULL,
        CONSTRAINT packages_hours_used_check CHECK (hours_used BETWEEN 0 AND hours)
      );
      CREATE INDEX ON packages (learner_id);
      CREATE INDEX ON packages (instructor_id);

      CREATE TABLE bookings (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        learner_id uuid NOT NULL REFERENCES users,
        instructor_id uuid NOT NULL REFERENCES users,
        package_id uuid REFERENCES packages,
        starts_package boolean NOT NULL DEFAULT false,
        status text NOT NULL,
        start_at timestamptz NOT NULL,
        duration_min smallint NOT NULL,
        price_pence integer NOT NULL,
        value_pence integer NOT NULL,
        note text,
        gearbox text,
        place_id uuid,
        pickup_label text,
        pickup_address text,
        pickup_postcode text,
        pickup_distance_km double precision,
        respond_by timestamptz NOT NULL,
        suggested_start_at timestamptz,
        move_start_at timestamptz,
        move_requested_by text,
        move_respond_by timestamptz,
        decline_reason text,
        cancel_reason text,
        cancelled_late boolean NOT NULL DEFAULT false,
        accepted_at timestamptz,
        closed_at timestamptz,
        closed_by text,
        calendar_sequence integer NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL,
        held tstzmultirange NOT NULL DEFAULT '{}',
        deadline_at timestamptz,
        remind_at timestamptz,
        idempotency_key text,
        request_hash text,
        CONSTRAINT bookings_held_excl
          EXCLUDE USING gist (instructor_id WITH =, held WITH &&) WHERE (NOT isempty(held))
      );
      CREATE INDEX ON bookings (instructor_id, start_at);
      -- With instructor_id here, a query on one pair never scans the instructor's whole history.
      CREATE INDEX ON bookings (learner_id, start_at, instructor_id);
      CREATE UNIQUE INDEX ON bookings (learner_id, idempotency_key)
        WHERE idempotency_key IS NOT NULL;
      CREATE INDEX ON bookings (package_id) WHERE package_id IS NOT NULL;
      CREATE INDEX bookings_instructor_open_idx ON bookings (instructor_id, start_at)
        WHERE status IN ('requested', 'suggested', 'accepted');
      CREATE INDEX bookings_learner_open_idx ON bookings (learner_id, instructor_id)
        WHERE status IN ('requested', 'suggested', 'accepted');
      CREATE INDEX bookings_learner_cancellation_idx ON bookings (instructor_id, start_at)
        WHERE status = 'cancelled' AND closed_by = 'learner' AND accepted_at IS NOT NULL;
      CREATE INDEX ON bookings (instructor_id, deadline_at) WHERE deadline_at IS NOT NULL;
      CREATE INDEX ON bookings (deadline_at) WHERE deadline_at IS NOT NULL;
      CREATE INDEX ON bookings (remind_at) WHERE remind_at IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE bookings, packages, blocks');
  }
}
