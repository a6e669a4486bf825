import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Verification1799000000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE badge_submissions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        sequence serial,
        instructor_id uuid NOT NULL REFERENCES users,
        name text NOT NULL,
        type text NOT NULL,
        sponsor_school text,
        badge_number text NOT NULL,
        badge_expiry date NOT NULL,
        badge_upload_id uuid NOT NULL REFERENCES uploads,
        review_token text NOT NULL UNIQUE,
        review_url text NOT NULL,
        status text NOT NULL DEFAULT 'pending',
        reject_reason text,
        is_decision_unannounced boolean NOT NULL DEFAULT false,
        submitted_at timestamptz NOT NULL
      );
      CREATE INDEX ON badge_submissions (instructor_id, sequence);
      CREATE INDEX ON badge_submissions (badge_upload_id);
      CREATE UNIQUE INDEX ON badge_submissions (instructor_id, status)
        WHERE status IN ('pending', 'approved');

      CREATE VIEW review_queue AS
      SELECT submission.id AS submission_id, account.email, submission.name, submission.type,
        submission.sponsor_school, submission.badge_number, submission.badge_expiry,
        submission.review_url AS badge_image_url, submission.submitted_at,
        profile.approved_name AS previously_approved_name,
        (SELECT holder.email
         FROM instructor_profiles AS other JOIN users AS holder ON holder.id = other.user_id
         WHERE other.verify_status = 'verified' AND other.user_id <> account.id
           AND other.approved_badge_number = submission.badge_number::integer) AS number_held_by
      FROM badge_submissions AS submission
      JOIN users AS account ON account.id = submission.instructor_id
      JOIN instructor_profiles AS profile ON profile.user_id = account.id
      WHERE submission.status = 'pending'
      ORDER BY submission.sequence;

      -- Takes the same lock as every server transaction that changes an instructor.
      CREATE FUNCTION lock_badge_submission(submission_id uuid) RETURNS badge_submissions
      LANGUAGE plpgsql AS $$
      DECLARE
        submission badge_submissions;
      BEGIN
        PERFORM FROM users
        WHERE id = (SELECT instructor_id FROM badge_submissions WHERE id = submission_id)
        FOR NO KEY UPDATE;
        SELECT * INTO submission FROM badge_submissions WHERE id = submission_id;
        IF NOT FOUND THEN
          RAISE EXCEPTION 'Submission % does not exist', submission_id;
        END IF;
        RETURN submission;
      END $$;

      CREATE FUNCTION approve_badge(submission_id uuid) RETURNS text LANGUAGE plpgsql AS $$
      DECLARE
        submission badge_submissions := lock_badge_submission(submission_id);
      BEGIN
        IF submission.status <> 'pending' THEN
          RAISE EXCEPTION 'Submission % is %, not pending', submission_id, submission.status;
        END IF;
        UPDATE badge_submissions SET status = 'superseded'
        WHERE instructor_id = submission.instructor_id AND status = 'approved';
        UPDATE badge_submissions SET status = 'approved', is_decision_unannounced = true
        WHERE id = submission_id;
        UPDATE instructor_profiles
        SET verify_status = 'verified', reject_reason = NULL, badge_warning_days = NULL,
          approved_name = submission.name, approved_type = submission.type,
          approved_sponsor_school = submission.sponsor_school,
          approved_badge_number = submission.badge_number::integer,
          approved_badge_expiry = submission.badge_expiry
        WHERE user_id = submission.instructor_id;
        PERFORM graphile_worker.add_job(
          'apply_badge_decision', json_build_object('submissionId', submission_id));
        RETURN format('Approved badge %s of %s', submission.badge_number, submission.name);
      EXCEPTION WHEN unique_violation THEN
        RAISE EXCEPTION 'Badge number % belongs to another verified account',
          submission.badge_number;
      END $$;

      CREATE FUNCTION reject_badge(submission_id uuid, reason text) RETURNS text
      LANGUAGE plpgsql AS $$
      DECLARE
        submission badge_submissions := lock_badge_submission(submission_id);
        is_revocation boolean := submission.status = 'approved';
        new_status text := CASE WHEN is_revocation THEN 'revoked' ELSE 'rejected' END;
      BEGIN
        IF submission.status NOT IN ('pending', 'approved') THEN
          RAISE EXCEPTION 'Submission % is already %', submission_id, submission.status;
        END IF;
        reason := trim(coalesce(reason, ''));
        IF length(reason) NOT BETWEEN 1 AND 300 THEN
          RAISE EXCEPTION 'reason must have 1 to 300 characters; the instructor reads it';
        END IF;
        UPDATE badge_submissions
        SET status = new_status, reject_reason = reason, is_decision_unannounced = true
        WHERE id = submission_id;
        UPDATE instructor_profiles
        SET reject_reason = reason,
          approved_badge_expiry = CASE WHEN NOT is_revocation THEN approved_badge_expiry END,
          verify_status = CASE
            WHEN verify_status = 'verified' AND NOT is_revocation THEN 'verified'
            WHEN EXISTS (SELECT FROM badge_submissions
              WHERE instructor_id = user_id AND status = 'pending') THEN 'pending_review'
            ELSE 'rejected' END
        WHERE user_id = submission.instructor_id;
        PERFORM graphile_worker.add_job(
          'apply_badge_decision', json_build_object('submissionId', submission_id));
        RETURN format('%s badge %s of %s',
          initcap(new_status), submission.badge_number, submission.name);
      END $$;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP FUNCTION approve_badge, reject_badge; DROP TABLE badge_submissions CASCADE',
    );
  }
}
