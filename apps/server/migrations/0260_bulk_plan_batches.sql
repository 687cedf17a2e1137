-- A plan holds the batches of its job, so that a confirmation copies them without reading `items`.
ALTER TABLE bulk_plans
  ADD change_count integer NOT NULL DEFAULT 0,
  ADD batches json NOT NULL DEFAULT '[]',
  ALTER batches SET STORAGE EXTERNAL;

UPDATE bulk_plans SET (change_count, batches) = (
  SELECT coalesce(sum(target_count), 0), coalesce(json_agg(targets), '[]')
  FROM (
    SELECT count(*) AS target_count, json_agg(target) AS targets
    FROM (
      SELECT (row_number() OVER () - 1) / 100 AS batch_index,
        json_build_object('domainId', "domainId", 'allowsCutOff', includes_all_in_use OR included IS TRUE) AS target
      -- A truncated `before` or `after` can end in a lone surrogate, which json_to_recordset rejects.
      FROM json_to_recordset(replace(items::text, '\ud', '\u0')::json)
        AS item("domainId" text, usage text, included boolean)
      WHERE "domainId" IS NOT NULL AND (usage IS NULL OR included)
    ) AS changes
    GROUP BY batch_index
  ) AS batch_rows);

ALTER TABLE bulk_plans ALTER change_count DROP DEFAULT, ALTER batches DROP DEFAULT;
