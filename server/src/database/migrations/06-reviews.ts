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
        is_hidden boolean NOT NULL DEFAULT false,
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX ON reviews (instructor_id, created_at, id);
      CREATE INDEX ON reviews (learner_id);

      CREATE TABLE review_reports (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
        reporter_id uuid NOT NULL REFERENCES users,
        reason text NOT NULL,
        is_resolved boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL,
        UNIQUE (review_id, reporter_id)
      );

      -- Recounts rather than adjusts, so a rating cannot drift. Writers lock the instructor's user row.
      CREATE FUNCTION refresh_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE instructor_profiles
        SET (rating_avg, review_count, star_counts) = (
          SELECT coalesce(round(avg(stars), 2), 0), count(*),
            ARRAY[count(*) FILTER (WHERE stars = 1), count(*) FILTER (WHERE stars = 2),
              count(*) FILTER (WHERE stars = 3), count(*) FILTER (WHERE stars = 4),
              count(*) FILTER (WHERE stars = 5)]
          FROM reviews WHERE instructor_id = user_id AND NOT is_hidden)
        WHERE user_id = ANY (ARRAY(SELECT DISTINCT instructor_id FROM changed_reviews));
        RETURN NULL;
      END $$;
      CREATE TRIGGER refresh_ratings_on_insert AFTER INSERT ON reviews
        REFERENCING NEW TABLE AS changed_reviews EXECUTE FUNCTION refresh_ratings();
      CREATE TRIGGER refresh_ratings_on_update AFTER UPDATE ON reviews
        REFERENCING NEW TABLE AS changed_reviews EXECUTE FUNCTION refresh_ratings();
      CREATE TRIGGER refresh_ratings_on_delete AFTER DELETE ON reviews
        REFERENCING OLD TABLE AS changed_reviews EXECUTE FUNCTION refresh_ratings();

      CREATE VIEW reported_reviews AS
      SELECT review.id AS review_id, profile.approved_name AS instructor_name, review.stars,
        review.text, count(*) AS report_count,
        array_agg(report.reason ORDER BY report.created_at) AS reasons,
        bool_or(report.reporter_id = review.instructor_id) AS reported_by_instructor,
        min(report.created_at) AS first_reported_at
      FROM review_reports AS report
      JOIN reviews AS review ON review.id = report.review_id
      JOIN instructor_profiles AS profile ON profile.user_id = review.instructor_id
      WHERE NOT report.is_resolved AND NOT review.is_hidden
      GROUP BY review.id, profile.user_id
      ORDER BY first_reported_at;

      CREATE FUNCTION resolve_review_reports(target_id uuid, should_hide boolean) RETURNS text
      LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM FROM users WHERE id = (SELECT instructor_id FROM reviews WHERE id = target_id)
        FOR NO KEY UPDATE;
        UPDATE reviews SET is_hidden = should_hide WHERE id = target_id;
        IF NOT FOUND THEN
          RAISE EXCEPTION 'Review % does not exist', target_id;
        END IF;
        UPDATE review_reports SET is_resolved = true WHERE review_id = target_id;
        RETURN format('Review %s is %s', target_id,
          CASE WHEN should_hide THEN 'hidden' ELSE 'visible' END);
      END $$;
      CREATE FUNCTION hide_review(review_id uuid) RETURNS text LANGUAGE sql
        RETURN resolve_review_reports(review_id, true);
      CREATE FUNCTION keep_review(review_id uuid) RETURNS text LANGUAGE sql
        RETURN resolve_review_reports(review_id, false);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE review_reports, reviews CASCADE;
      DROP FUNCTION hide_review, keep_review, resolve_review_reports, refresh_ratings;
    `);
  }
}
