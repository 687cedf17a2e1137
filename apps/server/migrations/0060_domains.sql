CREATE TABLE groups (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX groups_unique_name ON groups (user_id, lower(name));
CALL enable_user_policy('groups');

CREATE TABLE portfolios (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX portfolios_unique_name ON portfolios (user_id, lower(name));
CALL enable_user_policy('portfolios');

CREATE TABLE saved_filters (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  filter jsonb NOT NULL,
  sort text NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX saved_filters_unique_name ON saved_filters (user_id, lower(name));
CALL enable_user_policy('saved_filters');

CREATE TABLE nameserver_sets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  nameservers text[] NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX nameserver_sets_unique_name ON nameserver_sets (user_id, lower(name));
CALL enable_user_policy('nameserver_sets');

-- One user's tenure of one name. A row never changes user: the next holder gets a new row.
-- No column that a bulk action writes is indexed, and pages keep free space, so those updates
-- are heap-only.
CREATE TABLE domains (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The transaction that last wrote the row; replica deltas compare it with a snapshot.
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamptz(3) NOT NULL,
  dns_zone_id integer GENERATED ALWAYS AS IDENTITY,
  -- A hidden row is in no list. It keeps foreign keys valid and is the replica's tombstone.
  hidden boolean NOT NULL DEFAULT false,
  auto_renew boolean NOT NULL DEFAULT true,
  locked boolean NOT NULL DEFAULT true,
  for_sale boolean NOT NULL DEFAULT false,
  status text COLLATE "C" NOT NULL CHECK (status IN (
    'pending', 'active', 'transfer_in', 'leased', 'expired', 'redemption',
    'sold', 'transferred_out', 'released')),
  tld text COLLATE "C" NOT NULL,
  name text COLLATE "C" NOT NULL,
  unicode_name text COLLATE "C",
  group_id uuid,
  portfolio_id uuid,
  expires_at timestamptz(3),
  -- Null for a name that is registered here.
  registrar text COLLATE "C",
  -- for_sale, price_minor and currency mirror the active listing.
  price_minor bigint,
  currency text,
  nameservers text[] NOT NULL DEFAULT '{}',
  forwarding_url text,
  forwarding_type text CHECK (forwarding_type IN ('301', '302', 'masked')),
  forwarding_keeps_path boolean NOT NULL DEFAULT false,
  notes text NOT NULL DEFAULT '',
  contact_id uuid,
  privacy boolean NOT NULL DEFAULT true,
  registered_at timestamptz(3),
  transferred_at timestamptz(3),
  left_at timestamptz(3),
  -- Stays true while a leased name is expired, so that a renewal makes it `leased` again.
  under_lease boolean NOT NULL DEFAULT false,
  frozen boolean NOT NULL DEFAULT false,
  suspended boolean NOT NULL DEFAULT false,
  transfer_hold_until timestamptz(3),
  -- The yearly price where it is not the extension's: a premium name, or another registrar.
  renewal_price_minor bigint,
  -- The owner key of the last renewal or restore, which makes its repetition a no-op.
  renewal_key text,
  acquisition_price_minor bigint,
  acquisition_currency text,
  acquired_at timestamptz(3),
  -- The same user's earlier row for this name, which was hidden when this one was inserted.
  predecessor_id uuid,
  UNIQUE (user_id, id),
  FOREIGN KEY (user_id, group_id) REFERENCES groups ON DELETE SET NULL (group_id),
  FOREIGN KEY (user_id, portfolio_id) REFERENCES portfolios ON DELETE SET NULL (portfolio_id),
  CONSTRAINT domains_contact FOREIGN KEY (user_id, contact_id) REFERENCES contacts (user_id, id)
) WITH (fillfactor = 70);
-- Covers the text filter.
CREATE UNIQUE INDEX domains_listed_name ON domains (user_id, name) INCLUDE (status, unicode_name)
  WHERE NOT hidden;
CREATE INDEX domains_by_tld ON domains (user_id, tld);
CREATE INDEX domains_by_expiry ON domains (expires_at);
-- The second key is null, and so never conflicts, for a row that does not hold the name: a past
-- record, a name at another registrar, or a transfer that the registry may still refuse.
CREATE UNIQUE INDEX domains_one_holder ON domains (name, nullif(
  registrar IS NULL AND status IN ('pending', 'active', 'leased', 'expired', 'redemption'), false));
CALL enable_user_policy('domains');

CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid := pg_current_xact_id();
  RETURN NEW;
END $$;
CREATE TRIGGER set_change_xid BEFORE UPDATE ON domains
  FOR EACH ROW WHEN (NEW.change_xid <> pg_current_xact_id()) EXECUTE FUNCTION set_change_xid();

-- Gives one operation exclusive use of a domain across transactions.
CREATE TABLE domain_reservations (
  domain_id uuid PRIMARY KEY,
  user_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('change', 'renewal', 'sale', 'transfer')),
  owner_key text NOT NULL,
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('domain_reservations');

CREATE TABLE domain_changes (
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  job_id uuid,
  actor text NOT NULL CHECK (actor IN ('user', 'api_token', 'system')),
  -- The name of a domain action, or of the field that the system changed.
  action text NOT NULL,
  before jsonb,
  after jsonb,
  PRIMARY KEY (user_id, domain_id, id)
);
CALL enable_user_policy('domain_changes');

-- Replaces a foreign key, whose check for each row would double the cost of recording a change.
CREATE FUNCTION delete_domain_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM domain_changes WHERE (user_id, domain_id) IN (SELECT user_id, id FROM deleted_domains);
  RETURN NULL;
END $$;
CREATE TRIGGER delete_changes AFTER DELETE ON domains REFERENCING OLD TABLE AS deleted_domains
  EXECUTE FUNCTION delete_domain_changes();
