-- Restricts a table to the rows of the transaction's user; the system scope sees every row.
-- Each setting is read in a subquery so that it is evaluated once per statement.
CREATE PROCEDURE enable_user_policy(table_name regclass, user_column name DEFAULT 'user_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', table_name);
  EXECUTE format(
    $policy$
      CREATE POLICY user_scope ON %s USING (
        %I = (SELECT nullif(current_setting('app.user_id', true), '')::uuid)
        OR (SELECT current_setting('app.scope', true) = 'system'))
    $policy$, table_name, user_column);
END $$;

-- Restricts a table to the system scope.
CREATE PROCEDURE enable_system_policy(table_name regclass)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', table_name);
  EXECUTE format(
    $policy$
      CREATE POLICY system_scope ON %s USING ((SELECT current_setting('app.scope', true) = 'system'))
    $policy$, table_name);
END $$;

-- graphile-worker's tables are private to their owner, hence SECURITY DEFINER.
CREATE FUNCTION enqueue_tasks(task_name text, requests json) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  PERFORM graphile_worker.add_jobs(ARRAY(
    SELECT ROW(
      task_name, request.payload, request."queueName",
      now() + coalesce(request."delayMs", 0) * interval '1 millisecond',
      NULL, request.key, request.priority, NULL)::graphile_worker.job_spec
    FROM json_to_recordset(requests)
      AS request(payload json, "queueName" text, "delayMs" float8, key text, priority smallint)));
END $$;

-- Messages wait here, encrypted, until the SMTP server accepts them: they can contain secret links.
CREATE TABLE outgoing_mail (
  id uuid PRIMARY KEY,
  content_ciphertext text NOT NULL
);
CALL enable_system_policy('outgoing_mail');
CREATE POLICY any_scope_inserts ON outgoing_mail FOR INSERT WITH CHECK (true);

-- Changes when the data is restored or copied: recovery and promotion start a new WAL timeline,
-- and a dump is loaded into another cluster or table.
CREATE FUNCTION get_database_identity() RETURNS text LANGUAGE plpgsql AS $$
BEGIN
  RETURN concat_ws('/', (pg_control_system()).system_identifier,
    left(pg_walfile_name(pg_current_wal_lsn()), 8), 'reconciled_database'::regclass::oid);
END $$;

CREATE TABLE reconciled_database (identity text NOT NULL);
INSERT INTO reconciled_database VALUES (get_database_identity());
