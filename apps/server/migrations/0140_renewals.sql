-- What has been done about one expiry of a domain. A row for an earlier expiry is ignored.
CREATE TABLE renewal_cycles (
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- The steps of the auto-renewal and reminder schedules that are done.
  attempt_count integer NOT NULL,
  reminder_count integer NOT NULL,
  -- The default profile at the last attempt. A different default triggers another attempt.
  payment_profile_id uuid,
  failure_reason text,
  PRIMARY KEY (user_id, domain_id),
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CREATE INDEX renewal_cycles_failed ON renewal_cycles (user_id) WHERE failure_reason IS NOT NULL;
CALL enable_user_policy('renewal_cycles');

-- The sequence of charges that renews a user's due domains. The row exists while that is under way.
CREATE TABLE auto_renewal_runs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- When the order that has no result yet was placed.
  ordered_at timestamptz,
  -- Set by a decline, which the following charges are split after.
  max_item_count integer,
  decline_count integer NOT NULL DEFAULT 0,
  split_charge_count integer NOT NULL DEFAULT 0,
  decline_reason text
);
CALL enable_user_policy('auto_renewal_runs');

CREATE TABLE reconciliations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  started_at timestamptz NOT NULL
);
CALL enable_user_policy('reconciliations');
