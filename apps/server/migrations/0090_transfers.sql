-- A transfer between registrars.
CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  domain_name text COLLATE "C" NOT NULL,
  direction text NOT NULL CHECK (direction IN ('in', 'out')),
  status text NOT NULL CHECK (status IN (
    'awaiting_payment', 'requested', 'pending_approval', 'completed', 'rejected', 'cancelled')),
  reason text,
  -- A transfer in gets its domain when the registry accepts the request.
  domain_id uuid,
  -- Deleted as soon as the registry has answered.
  auth_code_ciphertext text,
  -- Imported DNS records, which wait here until the domain exists and survive a rejection.
  zone_records jsonb NOT NULL DEFAULT '[]',
  switch_nameservers boolean NOT NULL DEFAULT false,
  -- The purchase that is refunded if the transfer does not complete.
  order_item_id uuid,
  -- Set for a premium name.
  renewal_price_minor bigint,
  other_registrar text,
  -- When the registry approves the transfer unless someone answers.
  auto_approves_at timestamptz,
  created_at timestamptz NOT NULL,
  status_changed_at timestamptz NOT NULL,
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CREATE INDEX transfers_by_domain ON transfers (user_id, domain_id);
CREATE UNIQUE INDEX transfers_one_open ON transfers (user_id, domain_name)
  WHERE status IN ('awaiting_payment', 'requested', 'pending_approval');
-- The registry cannot tell our users apart, so only one of them may have a request there.
CREATE UNIQUE INDEX transfers_one_at_registry ON transfers (domain_name)
  WHERE status IN ('requested', 'pending_approval');
CALL enable_user_policy('transfers');

-- An offer of names to another account. The recipient reads it in the system scope.
CREATE TABLE domain_pushes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_email text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled', 'expired')),
  -- The sender's rows. After acceptance, only those that moved.
  domain_ids uuid[] NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX domain_pushes_by_sender ON domain_pushes (user_id);
CREATE INDEX domain_pushes_by_recipient ON domain_pushes (recipient_email);
CALL enable_user_policy('domain_pushes');
