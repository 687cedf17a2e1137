-- For a name at another registrar: its public DNS has the TXT record of this account.
ALTER TABLE domains ADD COLUMN ownership_verified boolean NOT NULL DEFAULT false;
CREATE INDEX domains_at_other_registrars ON domains (tld) WHERE registrar IS NOT NULL AND NOT hidden;

CREATE TABLE rdap_lookups (
  domain_id uuid PRIMARY KEY,
  user_id uuid NOT NULL,
  outcome text NOT NULL
    CHECK (outcome IN ('found', 'not_found', 'unsupported', 'rate_limited', 'failed')),
  next_lookup_at timestamptz NOT NULL,
  -- The last successful look-up. Alerts compare with it, and never with imported values.
  refreshed_at timestamptz,
  registration jsonb,
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('rdap_lookups');

-- One row for each domain with ownership_verified. At most one account has proven a name.
CREATE TABLE ownership_proofs (
  name text COLLATE "C" PRIMARY KEY,
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL UNIQUE,
  confirmed_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL,
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('ownership_proofs');

CREATE TABLE watched_names (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text COLLATE "C" NOT NULL,
  created_at timestamptz NOT NULL,
  -- The registry's last definite answer, and its time.
  available boolean,
  checked_at timestamptz,
  next_check_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, name)
);
CREATE INDEX watched_names_by_name ON watched_names (name);
CREATE INDEX watched_names_due ON watched_names (next_check_at);
CALL enable_user_policy('watched_names');
