-- A registry that stores only a hash (RFC 9154) issues a new code on each request, so a second
-- reveal must come from here or it would invalidate the first.
CREATE TABLE auth_codes (
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  -- NULL while the registry call is in flight.
  code_ciphertext text,
  requested_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, domain_id),
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('auth_codes');

CREATE TABLE auth_code_exports (
  user_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  download_token_hash text NOT NULL,
  operation text NOT NULL CHECK (operation IN ('reveal', 'regenerate')),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);
CALL enable_user_policy('auth_code_exports');

CREATE TABLE auth_code_export_items (
  user_id uuid NOT NULL,
  export_id uuid NOT NULL,
  item_index integer NOT NULL,
  name text NOT NULL,
  is_processed boolean NOT NULL,
  error text,
  PRIMARY KEY (user_id, export_id, item_index),
  FOREIGN KEY (user_id, export_id) REFERENCES auth_code_exports ON DELETE CASCADE
);
CALL enable_user_policy('auth_code_export_items');
