CREATE TABLE sales (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The seller.
  user_id uuid NOT NULL,
  inquiry_id uuid NOT NULL,
  -- The seller's row, which becomes the `sold` record.
  domain_id uuid NOT NULL,
  name text COLLATE "C" NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN (
    'pending', 'paid', 'leasing', 'completed', 'cancelled', 'refunded', 'charged_back', 'defaulted',
    'terminated')),
  price_minor bigint NOT NULL CHECK (price_minor > 0),
  fee_minor bigint NOT NULL,
  currency text NOT NULL CHECK (currency IN ('USD', 'EUR', 'GBP')),
  lease_month_count integer CHECK (lease_month_count BETWEEN 2 AND 60),
  -- The payment that won the name, and the checkout link or order item that it paid for.
  payment_id uuid NOT NULL REFERENCES payments,
  checkout_link_id uuid,
  order_item_id uuid,
  buyer_email text NOT NULL,
  buyer_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The row that delivery created: in the escrow account until claimed_at, then in the buyer's.
  delivered_domain_id uuid,
  claim_token_hash text UNIQUE,
  claim_expires_at timestamptz,
  claimed_at timestamptz,
  -- One of the sale's payments has an open dispute.
  disputed boolean NOT NULL DEFAULT false,
  refund_requested_at timestamptz,
  created_at timestamptz NOT NULL,
  -- Set for a name at another registrar: the deadline for starting its transfer in.
  delivery_due_at timestamptz,
  delivered_at timestamptz,
  CHECK (fee_minor BETWEEN 0 AND price_minor),
  CHECK (num_nonnulls(checkout_link_id, order_item_id) = 1),
  UNIQUE (user_id, id),
  UNIQUE (payment_id, inquiry_id),
  FOREIGN KEY (user_id, inquiry_id) REFERENCES inquiries (user_id, id) ON DELETE CASCADE,
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
-- A returned name gets a new row in `domains`, so each row is sold at most once.
CREATE UNIQUE INDEX sales_one_per_domain ON sales (user_id, domain_id)
  WHERE status IN ('pending', 'paid') OR delivered_at IS NOT NULL;
CREATE INDEX sales_by_date ON sales (user_id, created_at DESC);
CREATE INDEX sales_by_inquiry ON sales (inquiry_id);
CREATE INDEX sales_by_buyer ON sales (buyer_user_id);
CREATE INDEX sales_in_custody ON sales (delivered_domain_id)
  WHERE status = 'leasing' OR (status = 'completed' AND (claimed_at IS NULL OR disputed));
CALL enable_user_policy('sales');
CREATE POLICY buyer_reads ON sales FOR SELECT
  USING (buyer_user_id = (SELECT nullif(current_setting('app.user_id', true), '')::uuid));

-- The part of a payment that a sale earned. Its id is the key of the payout.
CREATE TABLE sale_payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  payment_id uuid NOT NULL REFERENCES payments,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  fee_minor bigint NOT NULL,
  status text NOT NULL DEFAULT 'held' CHECK (status IN ('held', 'released', 'reversed')),
  paid_at timestamptz NOT NULL,
  payout_due_at timestamptz NOT NULL,
  CHECK (fee_minor BETWEEN 0 AND amount_minor),
  UNIQUE (payment_id, sale_id),
  FOREIGN KEY (user_id, sale_id) REFERENCES sales (user_id, id) ON DELETE CASCADE
);
CREATE INDEX sale_payments_by_sale ON sale_payments (user_id, sale_id);
CREATE INDEX sale_payments_held ON sale_payments (payout_due_at) WHERE status = 'held';
CALL enable_user_policy('sale_payments');

CREATE TABLE lease_installments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  number integer NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  due_at timestamptz NOT NULL,
  paid_at timestamptz,
  last_charged_at timestamptz,
  notice_sent_at timestamptz,
  UNIQUE (sale_id, number),
  FOREIGN KEY (user_id, sale_id) REFERENCES sales (user_id, id) ON DELETE CASCADE
);
CREATE INDEX lease_installments_unpaid ON lease_installments (due_at) WHERE paid_at IS NULL;
CALL enable_user_policy('lease_installments');
CREATE POLICY buyer_reads ON lease_installments FOR SELECT
  USING (EXISTS (SELECT FROM sales WHERE sales.id = sale_id));

-- A renewal that we pay for while a sold name is in our custody, and bill to its eventual holder.
CREATE TABLE custody_renewals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sale_id uuid NOT NULL REFERENCES sales ON DELETE CASCADE,
  domain_id uuid NOT NULL,
  expected_expires_at timestamptz NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'unbilled', 'charging', 'billed')),
  next_charge_at timestamptz NOT NULL,
  UNIQUE (sale_id, expected_expires_at)
);
CREATE INDEX custody_renewals_unsettled ON custody_renewals (status) WHERE status <> 'billed';
CALL enable_system_policy('custody_renewals');
