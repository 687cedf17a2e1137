CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  -- NULL for a user that cannot sign in.
  password_hash text,
  email_verified_at timestamptz,
  -- No name may leave the account before this time.
  transfer_hold_until timestamptz,
  suspended_at timestamptz,
  created_at timestamptz NOT NULL
);
-- Holds sold names until their buyers claim them.
INSERT INTO users (id, email, created_at)
VALUES ('00000000-0000-4000-8000-000000000001', 'escrow@domain-manager.invalid', 'epoch');
CALL enable_user_policy('users', 'id');

CREATE TABLE security_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  mode text NOT NULL DEFAULT 'none' CHECK (mode IN ('none', 'biometric', 'totp', 'both')),
  totp_secret_ciphertext text,
  -- Replaces totp_secret_ciphertext when a code confirms it.
  pending_totp_secret_ciphertext text,
  used_totp_steps integer[] NOT NULL DEFAULT '{}',
  failed_attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz,
  CONSTRAINT totp_mode_has_secret
    CHECK ((mode = 'totp' OR mode = 'both') = (totp_secret_ciphertext IS NOT NULL))
);
CALL enable_user_policy('security_settings');

-- A browser or app installation, recognized by the hash of its device cookie.
CREATE TABLE devices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  token_hash text NOT NULL,
  name text NOT NULL,
  last_address text NOT NULL,
  last_used_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, token_hash)
);
CALL enable_user_policy('devices');

CREATE TABLE sessions (
  user_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL,
  refresh_token_transport text NOT NULL CHECK (refresh_token_transport IN ('cookie', 'body')),
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, device_id),
  FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
);
CALL enable_user_policy('sessions');

-- Rotated tokens are retained to detect their reuse.
CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL,
  session_id uuid NOT NULL,
  -- Per token, so that a re-authentication does not elevate a copy of an earlier token.
  authenticated_at timestamptz NOT NULL,
  rotated_at timestamptz,
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON refresh_tokens (user_id, session_id);
CALL enable_user_policy('refresh_tokens');

CREATE TABLE biometric_credentials (
  user_id uuid NOT NULL,
  device_id uuid NOT NULL,
  keychain_secret_hash text,
  webauthn_id text,
  webauthn_public_key bytea,
  signature_count bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, device_id),
  FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE,
  CHECK (num_nonnulls(keychain_secret_hash, webauthn_id) = 1),
  CHECK ((webauthn_id IS NULL) = (webauthn_public_key IS NULL))
);
CALL enable_user_policy('biometric_credentials');

CREATE TABLE recovery_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);
CALL enable_user_policy('recovery_codes');

CREATE TABLE one_time_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (
    purpose IN ('second_factor', 'webauthn', 'sign_in_code', 'verify_email', 'reset_password')),
  -- The address that a verify_email token was sent to.
  email text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON one_time_tokens (user_id, purpose);
CALL enable_user_policy('one_time_tokens');

CREATE TABLE api_tokens (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  scopes text[] NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  last_used_at timestamptz,
  PRIMARY KEY (user_id, id)
);
CALL enable_user_policy('api_tokens');

CREATE TABLE security_events (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL,
  detail text,
  -- For an event about domains, detail is the first name and this is the number of names.
  domain_count integer,
  device_name text,
  address text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CALL enable_user_policy('security_events');

CREATE TABLE rate_limits (
  key_hash text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CALL enable_system_policy('rate_limits');
