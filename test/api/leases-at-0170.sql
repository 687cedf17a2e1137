-- Leases of 1,000.00 with two payments of 250.00, which the release with migration 0170 counted at
-- their full price. Each scenario uses one id in all of its tables.
CREATE TEMPORARY TABLE scenarios AS
SELECT gen_random_uuid() AS id, gen_random_uuid() AS delivered_domain_id,
  '00000000-0000-4000-8000-000000000171'::uuid AS seller_id,
  '00000000-0000-4000-8000-000000000172'::uuid AS buyer_id, *
FROM (VALUES
  ('running.com', 'leasing', 'leased', 100000, 'released'),
  ('defaulted.com', 'defaulted', 'transferred_out', 100000, 'released'),
  ('terminated.com', 'terminated', 'released', 100000, 'released'),
  ('reversed.com', 'terminated', 'released', 100000, 'reversed'),
  ('edited.com', 'terminated', 'released', 77700, 'released')
) AS source(name, sale_status, domain_status, cost_minor, second_payment_status);

CREATE TEMPORARY TABLE installments AS
SELECT id AS sale_id, id AS payment_id, seller_id, 'released' AS status, timestamptz '2026-03-10Z' AS paid_at FROM scenarios
UNION ALL
SELECT id, gen_random_uuid(), seller_id, second_payment_status, '2026-04-10Z' FROM scenarios;

INSERT INTO users (id, email, created_at)
SELECT seller_id, 'seller@example.com', now() FROM scenarios
UNION SELECT buyer_id, 'buyer@example.com', now() FROM scenarios;

INSERT INTO domains (id, user_id, name, tld, status, left_at, updated_at)
SELECT id, seller_id, name, 'com', 'sold', '2026-03-10Z', now() FROM scenarios;

INSERT INTO domains (id, user_id, name, tld, status, hidden, left_at, acquired_at, acquisition_price_minor, acquisition_currency, updated_at)
SELECT delivered_domain_id, buyer_id, name, 'com', domain_status, sale_status = 'defaulted',
  CASE WHEN sale_status <> 'leasing' THEN now() END, '2026-03-10Z', cost_minor, 'USD', now()
FROM scenarios;

INSERT INTO listings (id, user_id, domain_id, name, tld, method, currency, price_minor, lease_month_count, active, created_at, updated_at)
SELECT id, seller_id, id, name, 'com', 'lease_to_own', 'USD', 100000, 4, false, now(), now() FROM scenarios;

INSERT INTO inquiries (id, user_id, listing_id, name, kind, status, buyer_email, currency, offer_minor, thread_token_hash, thread_token_ciphertext, reply_token_hash, created_at, updated_at)
SELECT id, seller_id, id, name, 'lease', 'completed', 'buyer@example.com', 'USD', 100000, name, name, name, now(), now()
FROM scenarios;

INSERT INTO payments (id, purpose, reference_id, method, amount_minor, currency, description, status, created_at, succeeded_at)
SELECT payment_id, 'lease_installment', sale_id, 'card', 25000, 'USD', 'Lease', 'succeeded', paid_at, paid_at
FROM installments;

INSERT INTO sales (id, user_id, inquiry_id, domain_id, name, status, price_minor, fee_minor, currency, lease_month_count, payment_id, checkout_link_id, buyer_email, buyer_user_id, delivered_domain_id, created_at, delivered_at, claimed_at)
SELECT id, seller_id, id, id, name, sale_status, 100000, 5000, 'USD', 4, id, id, 'buyer@example.com',
  buyer_id, delivered_domain_id, '2026-03-10Z', '2026-03-10Z', '2026-03-10Z'
FROM scenarios;

INSERT INTO sale_payments (user_id, sale_id, payment_id, amount_minor, fee_minor, status, paid_at, payout_due_at)
SELECT seller_id, sale_id, payment_id, 25000, 1250, status, paid_at, paid_at FROM installments;
