-- A frozen selection with its preview. It is written and read as a whole.
CREATE TABLE bulk_plans (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL,
  action text NOT NULL,
  params json NOT NULL,
  requires_recent_authentication boolean NOT NULL,
  includes_all_in_use boolean NOT NULL DEFAULT false,
  rate_limits json NOT NULL,
  items json NOT NULL,
  PRIMARY KEY (user_id, id)
);
-- Compression would cost more time than planning does, and a plan lives for a day.
ALTER TABLE bulk_plans ALTER items SET STORAGE EXTERNAL;
CALL enable_user_policy('bulk_plans');

CREATE TABLE bulk_jobs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('update', 'retry', 'undo')),
  -- The plan of an update, or the job that a retry or undo follows.
  source_id uuid NOT NULL,
  action text NOT NULL,
  params json NOT NULL,
  -- True if the job takes back the effect of params: an undo, or the retry of one.
  is_inverse boolean NOT NULL,
  actor text NOT NULL CHECK (actor IN ('user', 'api_token', 'system')),
  is_recently_authenticated boolean NOT NULL,
  rate_limits json NOT NULL,
  status text NOT NULL DEFAULT 'queued'
    CHECK (status IN ('queued', 'running', 'finished', 'cancelled')),
  is_cancel_requested boolean NOT NULL DEFAULT false,
  total_count integer NOT NULL,
  succeeded_count integer NOT NULL DEFAULT 0,
  failed_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  started_at timestamptz,
  finished_at timestamptz,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX bulk_jobs_one_per_source ON bulk_jobs (user_id, source_id, kind)
  WHERE NOT is_cancel_requested;
CALL enable_user_policy('bulk_jobs');

-- The transaction that applies a batch replaces its targets with its counts. Those move to the job
-- between time slices, so that concurrent batches do not wait for the job's row.
CREATE TABLE bulk_job_batches (
  user_id uuid NOT NULL,
  job_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  attempt_count integer NOT NULL,
  -- The targets whose registry call timed out.
  pending_count integer NOT NULL,
  succeeded_count integer NOT NULL DEFAULT 0,
  failed_count integer NOT NULL DEFAULT 0,
  targets json,
  PRIMARY KEY (user_id, job_id, id),
  FOREIGN KEY (user_id, job_id) REFERENCES bulk_jobs ON DELETE CASCADE
);
ALTER TABLE bulk_job_batches ALTER targets SET STORAGE EXTERNAL;
CALL enable_user_policy('bulk_job_batches');

CREATE TABLE bulk_job_items (
  user_id uuid NOT NULL,
  job_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  result text NOT NULL CHECK (result IN ('ok', 'failed')),
  error_code text,
  error text,
  -- The change target of a failed item, for a retry.
  target json,
  PRIMARY KEY (user_id, job_id, domain_id)
);
CALL enable_user_policy('bulk_job_items');

-- Replaces a foreign key, which would lock the job's row once per item from concurrent batches.
CREATE FUNCTION delete_bulk_job_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM bulk_job_items WHERE user_id = OLD.user_id AND job_id = OLD.id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_items AFTER DELETE ON bulk_jobs
  FOR EACH ROW EXECUTE FUNCTION delete_bulk_job_items();
