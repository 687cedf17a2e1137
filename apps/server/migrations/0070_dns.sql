-- A trusted extension: the database's owner can create it.
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- The SOA serial. A zone change increments it in the statement that updates the domain.
ALTER TABLE domains ADD COLUMN dns_serial integer NOT NULL DEFAULT 1;

-- `host`, `name` and `type` never change, and no other column is indexed: updates are heap-only.
CREATE TABLE dns_records (
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  ttl integer NOT NULL CHECK (ttl BETWEEN 300 AND 86400),
  priority integer CHECK (priority BETWEEN 0 AND 65535),
  type text NOT NULL CHECK (type IN ('A', 'AAAA', 'CNAME', 'MX', 'TXT', 'NS', 'SRV', 'CAA')),
  host text COLLATE "C" NOT NULL,
  value text NOT NULL,
  managed_by text CHECK (managed_by IN ('forwarding', 'listing')),
  -- `host` and `value` as PowerDNS reads them: fully qualified, and in presentation format.
  name text COLLATE "C" NOT NULL,
  content text NOT NULL,
  PRIMARY KEY (user_id, domain_id, id),
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE,
  CONSTRAINT dns_records_priority_by_type CHECK ((priority IS NOT NULL) = (type = 'MX' OR type = 'SRV')),
  CONSTRAINT dns_records_no_apex_cname CHECK (type <> 'CNAME' OR host <> '@'),
  -- The third key is equal for all other types and distinct for each CNAME.
  CONSTRAINT dns_records_cname_exclusivity EXCLUDE USING gist (
    domain_id WITH =,
    host WITH =,
    (CASE WHEN type = 'CNAME' THEN id ELSE domain_id END) WITH <>)
) WITH (fillfactor = 80);
CREATE INDEX dns_records_by_name ON dns_records (name);
CALL enable_user_policy('dns_records');

-- The names between a record and the apex. They must answer NODATA, not NXDOMAIN (RFC 8020).
CREATE TABLE dns_ancestor_names (
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  record_id uuid NOT NULL,
  name text COLLATE "C" NOT NULL,
  PRIMARY KEY (user_id, domain_id, record_id, name),
  FOREIGN KEY (user_id, domain_id, record_id) REFERENCES dns_records ON DELETE CASCADE
);
CREATE INDEX dns_ancestor_names_by_name ON dns_ancestor_names (name);
CALL enable_user_policy('dns_ancestor_names');

CREATE FUNCTION insert_dns_ancestor_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO dns_ancestor_names (user_id, domain_id, record_id, name)
  SELECT NEW.user_id, NEW.domain_id, NEW.id,
    array_to_string((string_to_array(NEW.name, '.'))[label_index:], '.')
  FROM generate_series(2, cardinality(string_to_array(NEW.host, '.'))) AS label_index;
  RETURN NULL;
END $$;
CREATE TRIGGER insert_dns_ancestor_names AFTER INSERT ON dns_records
  FOR EACH ROW WHEN (strpos(NEW.host, '.') > 0) EXECUTE FUNCTION insert_dns_ancestor_names();

-- Zones that stay served after their name moved to another registrar.
CREATE TABLE dns_retained_zones (
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  served_until timestamptz NOT NULL,
  PRIMARY KEY (user_id, domain_id),
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('dns_retained_zones');

CREATE TABLE dns_templates (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  records jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX dns_templates_unique_name ON dns_templates (user_id, lower(name));
CALL enable_user_policy('dns_templates');

-- A copy of the registry's DS records. A row with no records dates their removal.
CREATE TABLE ds_record_sets (
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  records jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, domain_id),
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('ds_record_sets');

-- What public DNS answered for a domain while it was on `nameservers`. A null `detail` is unused.
CREATE TABLE dns_usage_answers (
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  checked_at timestamptz NOT NULL,
  nameservers text[] NOT NULL,
  detail text,
  PRIMARY KEY (user_id, domain_id),
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('dns_usage_answers');

-- One row, which the server writes from its settings at start, for the views below.
CREATE TABLE dns_authority (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  nameservers text[] NOT NULL,
  -- The SOA record's data, with %s in place of the serial.
  soa_format text NOT NULL
);
CALL enable_system_policy('dns_authority');

-- At most one row per name. A transfer in is excluded, because requesting one proves nothing.
CREATE VIEW served_domains AS
SELECT id, user_id, name, dns_zone_id, dns_serial, forwarding_url, forwarding_type, forwarding_keeps_path
FROM domains
WHERE registrar IS NULL AND NOT suspended AND CASE
  WHEN status = 'transferred_out' THEN
    EXISTS (
      SELECT FROM dns_retained_zones AS retained
      WHERE retained.user_id = domains.user_id AND retained.domain_id = domains.id)
    AND NOT EXISTS (
      SELECT FROM domains AS holder
      WHERE holder.name = domains.name AND holder.registrar IS NULL
        AND holder.status IN ('active', 'leased', 'expired', 'redemption'))
  ELSE status IN ('active', 'leased', 'expired') END;

-- The tables of PowerDNS's gpgsql backend. Its connection sets search_path to this schema and
-- app.scope to 'system'.
CREATE SCHEMA powerdns;

CREATE VIEW powerdns.domains AS
SELECT dns_zone_id AS id, name, NULL::text AS master, NULL::integer AS last_check, 'NATIVE' AS type,
  NULL::bigint AS notified_serial, NULL::text AS account, NULL::text AS options, NULL::text AS catalog
FROM served_domains;

CREATE VIEW powerdns.records AS
SELECT domain_id, name, type, content, ttl, prio, false AS disabled, NULL::text AS ordername, true AS auth
FROM (
  SELECT zone.dns_zone_id AS domain_id, zone.name, apex.type, apex.content, 3600 AS ttl, 0 AS prio
  FROM served_domains AS zone, dns_authority AS authority, LATERAL (
    SELECT 'SOA' AS type, format(authority.soa_format, zone.dns_serial) AS content
    UNION ALL
    SELECT 'NS', unnest(authority.nameservers)
  ) AS apex
  WHERE authority.is_singleton
  UNION ALL
  SELECT zone.dns_zone_id, record.name, record.type, record.content, record.ttl, coalesce(record.priority, 0)
  FROM dns_records AS record JOIN served_domains AS zone ON zone.id = record.domain_id
  UNION ALL
  -- PowerDNS reads a row without a type as an empty non-terminal, and ignores it beside records.
  SELECT zone.dns_zone_id, ancestor.name, NULL, NULL, NULL, NULL
  FROM dns_ancestor_names AS ancestor JOIN served_domains AS zone ON zone.id = ancestor.domain_id
) AS records;
