-- A batch stores its successes as one row. Only a failure has details, and so a row of its own.
CREATE TABLE bulk_job_successes (
  user_id uuid NOT NULL,
  job_id uuid NOT NULL,
  domain_ids uuid[] NOT NULL
);
CREATE INDEX bulk_job_successes_by_job ON bulk_job_successes (user_id, job_id);
CALL enable_user_policy('bulk_job_successes');

INSERT INTO bulk_job_successes (user_id, job_id, domain_ids)
SELECT user_id, job_id, array_agg(domain_id) FROM bulk_job_items WHERE result = 'ok'
GROUP BY user_id, job_id;

DELETE FROM bulk_job_items WHERE result = 'ok';
ALTER TABLE bulk_job_items DROP result;
ALTER TABLE bulk_job_items RENAME TO bulk_job_failures;
ALTER INDEX bulk_job_items_pkey RENAME TO bulk_job_failures_pkey;

CREATE OR REPLACE FUNCTION delete_bulk_job_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM bulk_job_successes WHERE user_id = OLD.user_id AND job_id = OLD.id;
  DELETE FROM bulk_job_failures WHERE user_id = OLD.user_id AND job_id = OLD.id;
  RETURN NULL;
END $$;
