-- Rows and a queued task as the release with migration 0170 stored them. Each scenario has one name,
-- and uses one id in all of its tables.
CREATE TEMPORARY TABLE scenarios AS
SELECT gen_random_uuid() AS id, '00000000-0000-4000-8000-000000000170'::uuid AS user_id, *
FROM (VALUES
  ('queued.com', NULL, NULL),
  ('disputed.com', 'open', NULL),
  ('returned.com', 'lost', 'charged_back'),
  ('departed.com', 'lost', 'charged_back'),
  ('refunded.com', 'lost', 'refunded')
) AS source(name, dispute_status, sale_status);

INSERT INTO users (id, email, created_at)
SELECT DISTINCT user_id, 'owner@example.com', now() FROM scenarios;

INSERT INTO domains (id, user_id, name, tld, status, hidden, left_at, notes, expires_at, updated_at)
SELECT id, user_id, name, 'com', CASE WHEN sale_status IS NULL THEN 'active' ELSE 'sold' END,
  name IN ('returned.com', 'refunded.com'), CASE WHEN sale_status IS NOT NULL THEN now() END,
  'Notes on ' || name, now() + interval '1 year', now()
FROM scenarios;

INSERT INTO domains (user_id, name, tld, status, predecessor_id, expires_at, updated_at)
SELECT user_id, name, tld, 'active', id, expires_at, now() FROM domains WHERE hidden;

INSERT INTO listings (id, user_id, domain_id, name, tld, method, currency, price_minor, view_count, active, created_at, updated_at)
SELECT id, user_id, id, name, 'com', 'buy_now', 'USD', 50000, 7, name = 'queued.com', now(), now()
FROM scenarios;

INSERT INTO payments (id, user_id, purpose, reference_id, method, amount_minor, currency, description, status, dispute_status, created_at)
SELECT id, CASE WHEN sale_status IS NULL THEN user_id END,
  CASE WHEN sale_status IS NULL THEN 'order' ELSE 'checkout_link' END, id, 'card', 50000, 'USD', name,
  CASE name WHEN 'queued.com' THEN 'declined' ELSE 'succeeded' END, dispute_status, now()
FROM scenarios;

INSERT INTO disputes (dispute_ref, payment_id, amount_minor, status)
SELECT name, id, 50000, dispute_status FROM scenarios WHERE dispute_status IS NOT NULL;

INSERT INTO refunds (payment_id, key, amount_minor, reason, status, created_at)
SELECT id, name, 50000, 'Agreed', 'succeeded', now() FROM scenarios WHERE sale_status = 'refunded';

INSERT INTO cart_items (user_id, name, kind, years, min_years, max_years, price_minor, surcharge_minor, renew_price_minor, premium, quoted_at)
SELECT DISTINCT user_id, 'cart.com', 'register', 2, 1, 10, 1200, 0, 1200, false, now() FROM scenarios;

INSERT INTO orders (id, user_id, idempotency_key, source, status, total_minor, currency, item_count, first_item_name, payment_profile_id, billing, payment_id, batch_count, created_at)
SELECT id, user_id, name, 'cart', CASE name WHEN 'queued.com' THEN 'pending' ELSE 'paid' END, 50000,
  'USD', 1, name, id, '{"label": "Personal", "cardLast4": "4242"}', id, 1, now()
FROM scenarios WHERE sale_status IS NULL;

INSERT INTO order_items (user_id, order_id, item_index, batch_index, name, kind, years, price_minor, surcharge_minor, data, status)
SELECT user_id, id, 0, 0, first_item_name, 'renew', 1, 50000, 0,
  jsonb_build_object('domainId', id, 'expiresAt', now() + interval '1 year'),
  CASE status WHEN 'paid' THEN 'delivered' ELSE 'pending' END
FROM orders;

SELECT enqueue_tasks('handle-order-payment',
  json_build_array(json_build_object('payload', json_build_object('paymentId', id))))
FROM scenarios WHERE name = 'queued.com';

INSERT INTO inquiries (id, user_id, listing_id, name, kind, status, buyer_email, currency, offer_minor, thread_token_hash, thread_token_ciphertext, reply_token_hash, created_at, updated_at)
SELECT id, user_id, id, name, 'buy_now', 'completed', 'buyer@example.com', 'USD', 50000, name, name, name, now(), now()
FROM scenarios WHERE sale_status IS NOT NULL;

INSERT INTO sales (id, user_id, inquiry_id, domain_id, name, status, price_minor, fee_minor, currency, payment_id, checkout_link_id, buyer_email, created_at, delivered_at)
SELECT id, user_id, id, id, name, sale_status, 50000, 2500, 'USD', id, id, 'buyer@example.com', now(), now()
FROM scenarios WHERE sale_status IS NOT NULL;

INSERT INTO sale_payments (user_id, sale_id, payment_id, amount_minor, fee_minor, status, paid_at, payout_due_at)
SELECT user_id, id, id, 50000, 2500, 'reversed', now(), now() FROM sales;

INSERT INTO custody_renewals (sale_id, domain_id, expected_expires_at, amount_minor, status, next_charge_at)
SELECT id, id, now(), 1200, 'billed', now() FROM sales;

-- The last item's `before` was truncated inside a surrogate pair.
INSERT INTO bulk_plans (user_id, created_at, action, params, requires_recent_authentication, rate_limits, items)
SELECT id, now(), 'set_lock', '{}', false, '[]', replace((
  SELECT jsonb_agg(jsonb_build_object('name', index || '.com', 'domainId', index::text)) || '[
    {"name": "unchanged.com"},
    {"name": "refused.com", "reason": "Expired"},
    {"name": "in-use.com", "domainId": "excluded", "usage": "1 MX record"},
    {"name": "included.com", "domainId": "included", "usage": "1 MX record", "included": true, "before": "…"}]'
  FROM generate_series(1, 100) AS index)::text, '…', '\ud83d…')::json
FROM users WHERE email = 'owner@example.com';

INSERT INTO bulk_jobs (user_id, kind, source_id, action, params, is_inverse, actor, is_recently_authenticated,
  rate_limits, status, total_count, succeeded_count, failed_count, created_at, finished_at)
SELECT user_id, 'update', gen_random_uuid(), 'set_lock', '{}', false, 'user', false, '[]', 'finished', 2, 1, 1, now(), now()
FROM domains WHERE name = 'queued.com';
INSERT INTO bulk_job_items (user_id, job_id, domain_id, result, error_code, error, target)
SELECT bulk_jobs.user_id, bulk_jobs.id, domains.id, result, error_code, error, target::json
FROM bulk_jobs, domains JOIN (VALUES
  ('queued.com', 'ok', NULL, NULL, NULL),
  ('disputed.com', 'failed', 'domain_busy', 'Busy.', '{"allowsCutOff": true}')
) AS items(name, result, error_code, error, target) USING (name);
