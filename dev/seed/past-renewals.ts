/**
 * Records the last renewal of the names of user $1, as one paid order per month before time $2.
 * It skips names that were renewed elsewhere, and leaves the orders without a payment.
 */
export const INSERT_PAST_RENEWALS_SQL = `
  WITH items AS (
    SELECT name, renew_price_minor, ordered_at,
      row_number() OVER (PARTITION BY ordered_at ORDER BY name) - 1 AS item_index
    FROM domains JOIN tlds ON code = tld, date_trunc('month', expires_at - interval '1 year') AS ordered_at
    WHERE user_id = $1 AND NOT hidden AND left_at IS NULL AND registrar IS NULL
      AND external_renewals_minor IS NULL AND ordered_at BETWEEN acquired_at AND $2),
  new_orders AS (
    INSERT INTO orders (user_id, idempotency_key, source, status, total_minor, currency, item_count,
      first_item_name, payment_profile_id, billing, batch_count, started_batch_count, created_at)
    SELECT $1, gen_random_uuid(), 'auto_renew', 'paid', sum(renew_price_minor), 'USD', count(*), min(name), profile.id,
      jsonb_build_object('label', label, 'billingName', billing_name, 'billingAddress', billing_address, 'cardLast4', card_last4),
      1, 1, ordered_at
    FROM items JOIN payment_profiles AS profile ON user_id = $1 AND is_default
    GROUP BY ordered_at, profile.id ORDER BY ordered_at
    RETURNING id, created_at)
  INSERT INTO order_items (user_id, order_id, item_index, batch_index, name, kind, years, price_minor, surcharge_minor, status)
  SELECT $1, id, item_index, 0, name, 'renew', 1, renew_price_minor, 0, 'delivered'
  FROM items JOIN new_orders ON created_at = ordered_at`;
