-- A profile whose card is being entered on the gateway's page. The profile takes over its id.
CREATE TABLE payment_profile_setups (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A PaymentProfileDetails of the core package.
  details jsonb NOT NULL,
  setup_ref text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON payment_profile_setups (user_id);
CALL enable_user_policy('payment_profile_setups');

CREATE TABLE payment_profiles (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  label text NOT NULL,
  billing_name text NOT NULL,
  billing_address jsonb NOT NULL,
  processor_customer_ref text NOT NULL,
  payment_method_ref text NOT NULL,
  card_brand text NOT NULL,
  card_last4 text NOT NULL,
  card_expiry_month integer NOT NULL CHECK (card_expiry_month BETWEEN 1 AND 12),
  card_expiry_year integer NOT NULL,
  is_default boolean NOT NULL,
  expiry_warned_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, id)
);
CREATE UNIQUE INDEX payment_profiles_one_default ON payment_profiles (user_id) WHERE is_default;
CREATE INDEX ON payment_profiles (card_expiry_year, card_expiry_month) WHERE expiry_warned_at IS NULL;
CALL enable_user_policy('payment_profiles');

-- One charge or checkout. Its id is the idempotency key. Financial records outlive their user.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The payer; NULL for a buyer without an account.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The kind and id of the row, in a higher module, that the payment is for.
  purpose text NOT NULL,
  reference_id uuid NOT NULL,
  method text NOT NULL CHECK (method IN ('saved_card', 'card', 'bank_transfer')),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  currency text NOT NULL CHECK (currency IN ('USD', 'EUR', 'GBP')),
  description text NOT NULL,
  status text NOT NULL DEFAULT 'requested' CHECK (status IN (
    'requested', 'open', 'requires_action', 'pending', 'authorized', 'succeeded', 'declined', 'voided')),
  capture_requested boolean NOT NULL DEFAULT false,
  cancel_requested boolean NOT NULL DEFAULT false,
  attempt_count integer NOT NULL DEFAULT 0,
  -- A SavedCard: the card to charge, or the card that a checkout saved.
  card jsonb,
  return_url text,
  checkout_ref text UNIQUE,
  payment_ref text UNIQUE,
  action_url text,
  decline_code text CHECK (decline_code IN (
    'card_declined', 'insufficient_funds', 'expired_card', 'authentication_required')),
  -- The sum of the payment's refunds, whatever their status.
  refunded_minor bigint NOT NULL DEFAULT 0,
  dispute_status text CHECK (dispute_status IN ('open', 'won', 'lost')),
  created_at timestamptz NOT NULL,
  succeeded_at timestamptz,
  CONSTRAINT payments_refund_limit CHECK (
    refunded_minor BETWEEN 0 AND CASE status WHEN 'succeeded' THEN amount_minor ELSE 0 END),
  UNIQUE (user_id, id)
);
CREATE INDEX ON payments (reference_id);
CALL enable_user_policy('payments');

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  payment_id uuid NOT NULL REFERENCES payments,
  -- Chosen by the caller, so that a repeated request creates no second refund.
  key text NOT NULL UNIQUE,
  -- Sent to the gateway, and replaced when a failed refund is retried.
  idempotency_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'pending', 'succeeded', 'failed')),
  refund_ref text UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON refunds (payment_id);
CREATE INDEX ON refunds (user_id);
CALL enable_user_policy('refunds');

CREATE TABLE disputes (
  dispute_ref text PRIMARY KEY,
  payment_id uuid NOT NULL REFERENCES payments,
  amount_minor bigint NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'won', 'lost'))
);
CALL enable_system_policy('disputes');

CREATE TABLE payout_accounts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  account_ref text NOT NULL UNIQUE,
  payouts_enabled boolean NOT NULL DEFAULT false
);
CALL enable_user_policy('payout_accounts');

-- Its id is the idempotency key.
CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The buyer's payment that funds the payout.
  payment_id uuid NOT NULL REFERENCES payments,
  key text NOT NULL UNIQUE,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  currency text NOT NULL CHECK (currency IN ('USD', 'EUR', 'GBP')),
  description text NOT NULL,
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'paid', 'cancelled', 'reversed')),
  attempt_count integer NOT NULL DEFAULT 0,
  reversal_requested boolean NOT NULL DEFAULT false,
  payout_ref text UNIQUE,
  created_at timestamptz NOT NULL,
  paid_at timestamptz
);
CREATE INDEX ON payouts (user_id, created_at);
CALL enable_user_policy('payouts');

-- A row holds both sides of a double entry, so an unbalanced entry cannot be stored.
CREATE TABLE ledger_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  key text NOT NULL UNIQUE,
  debit_account text NOT NULL CHECK (debit_account IN ('gateway_cash', 'customer_prepayments',
    'refunds_payable', 'seller_payable', 'domain_revenue', 'marketplace_fees', 'dispute_losses')),
  credit_account text NOT NULL CHECK (credit_account IN ('gateway_cash', 'customer_prepayments',
    'refunds_payable', 'seller_payable', 'domain_revenue', 'marketplace_fees', 'dispute_losses')),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  currency text NOT NULL CHECK (currency IN ('USD', 'EUR', 'GBP')),
  payment_id uuid NOT NULL REFERENCES payments,
  -- The seller for seller_payable, otherwise the payer. No foreign key: rows are never updated.
  user_id uuid,
  created_at timestamptz NOT NULL,
  CHECK (debit_account <> credit_account),
  CHECK (user_id IS NOT NULL OR 'seller_payable' NOT IN (debit_account, credit_account))
);
CREATE INDEX ON ledger_entries (user_id);
CREATE INDEX ON ledger_entries (payment_id);
CALL enable_user_policy('ledger_entries');

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

-- Events that were already enqueued, whether delivered or polled.
CREATE TABLE gateway_events (
  event_ref text PRIMARY KEY,
  received_at timestamptz NOT NULL
);
CREATE INDEX ON gateway_events (received_at);
CALL enable_system_policy('gateway_events');

-- At most one row: the start time of the last complete poll for events.
CREATE TABLE gateway_event_cursor (
  singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
  polled_at timestamptz NOT NULL
);
CALL enable_system_policy('gateway_event_cursor');
