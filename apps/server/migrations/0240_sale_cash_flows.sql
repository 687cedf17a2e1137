-- One dated movement of a sale's money, for one of its sides. A reversal is a negative row, so a past
-- period never changes. A buyer's rows belong to the escrow account until the name is claimed.
CREATE TABLE sale_cash_flows (
  id uuid PRIMARY KEY DEFAULT generate_time_ordered_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: a buyer's rows outlive the seller's account, and with it the sale.
  sale_id uuid NOT NULL,
  -- This user's row for the name.
  domain_id uuid NOT NULL,
  name text COLLATE "C" NOT NULL,
  direction text NOT NULL CHECK (direction IN ('income', 'expense')),
  kind text NOT NULL CHECK (kind IN ('purchase', 'installment', 'refund', 'chargeback', 'appeal', 'renew')),
  amount_minor bigint NOT NULL,
  -- The marketplace's part of an income.
  fee_minor bigint NOT NULL DEFAULT 0,
  currency text NOT NULL CHECK (currency IN ('USD', 'EUR', 'GBP')),
  paid_at timestamptz NOT NULL,
  CHECK ((amount_minor < 0) = (kind IN ('refund', 'chargeback')))
);
CREATE INDEX sale_cash_flows_by_name ON sale_cash_flows (user_id, name);
CALL enable_user_policy('sale_cash_flows');

-- The ledger has the dates of reversals and appeals. An appeal replaced the sale payment's id.
INSERT INTO sale_cash_flows (user_id, sale_id, domain_id, name, direction, kind, amount_minor, fee_minor, currency, paid_at)
SELECT side.user_id, sales.id, side.domain_id, sales.name, side.direction, flow.kind,
  flow.sign * earning.amount_minor, flow.sign * side.fee_minor, sales.currency, flow.paid_at
FROM sale_payments AS earning
JOIN sales ON sales.id = earning.sale_id
JOIN payments ON payments.id = earning.payment_id
LEFT JOIN LATERAL (
  SELECT created_at, split_part(key, ':', 2) AS previous_id FROM ledger_entries
  WHERE payment_id = earning.payment_id AND user_id = earning.user_id AND key LIKE 'sale-appeal:%'
    AND amount_minor = earning.amount_minor
  ORDER BY key = 'sale-appeal:' || earning.id DESC LIMIT 1) AS appeal
  ON appeal.previous_id <> earning.id::text
CROSS JOIN LATERAL (
  SELECT sales.user_id, sales.domain_id, 'income', earning.fee_minor, earning.paid_at
  UNION ALL
  SELECT user_id, id, 'expense', 0, coalesce(payments.succeeded_at, earning.paid_at)
  FROM domains WHERE id = sales.delivered_domain_id) AS side(user_id, domain_id, direction, fee_minor, paid_at)
CROSS JOIN LATERAL (
  SELECT CASE WHEN sales.lease_month_count IS NULL THEN 'purchase' ELSE 'installment' END, 1, side.paid_at
  UNION ALL
  SELECT 'appeal', 1, appeal.created_at WHERE appeal.created_at IS NOT NULL
  UNION ALL
  SELECT CASE WHEN credit_account = 'dispute_losses' THEN 'chargeback' ELSE 'refund' END, -1,
    coalesce(entry.created_at, earning.paid_at)
  FROM unnest(ARRAY[appeal.previous_id, CASE earning.status WHEN 'reversed' THEN earning.id::text END]) AS reversed_id
  LEFT JOIN LATERAL (
    SELECT created_at, credit_account FROM ledger_entries
    WHERE key IN ('sale-proceeds:' || reversed_id || ':reversal', 'sale-fee:' || reversed_id || ':reversal')
    LIMIT 1) AS entry ON true
  WHERE reversed_id IS NOT NULL) AS flow(kind, sign, paid_at);

INSERT INTO sale_cash_flows (user_id, sale_id, domain_id, name, direction, kind, amount_minor, currency, paid_at)
SELECT payments.user_id, sales.id,
  CASE payments.user_id WHEN sales.user_id THEN sales.domain_id ELSE sales.delivered_domain_id END,
  sales.name, 'expense', 'renew', payments.amount_minor, payments.currency, payments.succeeded_at
FROM custody_renewals AS renewal
JOIN sales ON sales.id = renewal.sale_id
JOIN payments ON payments.reference_id = renewal.id
WHERE renewal.status = 'billed' AND payments.status = 'succeeded' AND payments.user_id IS NOT NULL;

-- A name has cost its buyer the payments so far. A cost that the buyer edited is kept.
UPDATE domains SET acquisition_price_minor = paid.net_minor
FROM sales, LATERAL (
  SELECT sum(amount_minor) AS gross_minor,
    coalesce(sum(amount_minor) FILTER (WHERE status <> 'reversed'), 0) AS net_minor
  FROM sale_payments WHERE user_id = sales.user_id AND sale_id = sales.id) AS paid
WHERE domains.id = sales.delivered_domain_id AND domains.acquisition_currency = sales.currency
  AND domains.acquisition_price_minor IN (sales.price_minor, paid.gross_minor)
  AND domains.acquisition_price_minor <> paid.net_minor;
