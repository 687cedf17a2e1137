import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { seedDomains } from '../../dev/seed/seed-domains';

/** The user's domains, numbered from 0. */
const DOMAINS = `(
  SELECT *, row_number() OVER (ORDER BY dns_zone_id) - 1 AS index FROM domains WHERE user_id = $1) AS domains`;

function insertPaymentsFrom(relation, payerId, purpose) {
  return `INSERT INTO payments (id, user_id, purpose, reference_id, method, amount_minor, currency, description, status, created_at, succeeded_at)
    SELECT id, ${payerId}, '${purpose}', id, 'saved_card', 50000, 'USD', 'Past payment', 'succeeded', created_at, created_at FROM ${relation}`;
}

/** A dependent row takes the id of its domain or inquiry, so that no statement needs a join. */
const RELATED_ROW_STATEMENTS = [
  `INSERT INTO listings (id, user_id, domain_id, name, tld, active, method, currency, price_minor, view_count, created_at, updated_at)
   SELECT id, user_id, id, name, tld, for_sale, 'buy_now', 'USD', price_minor, index % 97, acquired_at, acquired_at
   FROM ${DOMAINS} WHERE for_sale OR status = 'sold'`,

  `INSERT INTO dns_records (user_id, domain_id, ttl, type, host, name, value, content)
   SELECT user_id, id, 3600, 'TXT', '@', name, 'v=spf1 -all', '"v=spf1 -all"' FROM ${DOMAINS} WHERE registrar IS NULL`,

  `WITH items AS (SELECT user_id, id, first_value(id) OVER (PARTITION BY index / 100) AS job_id FROM ${DOMAINS}),
   jobs AS (
     INSERT INTO bulk_jobs (user_id, id, kind, source_id, action, params, is_inverse, actor, is_recently_authenticated,
       rate_limits, status, total_count, succeeded_count, created_at, started_at, finished_at)
     SELECT user_id, job_id, 'update', gen_random_uuid(), 'set_auto_renew', '{"autoRenew":true}', false, 'user', true,
       '[]', 'finished', count(*), count(*), now(), now(), now() FROM items GROUP BY user_id, job_id),
   history AS (
     INSERT INTO domain_changes (user_id, domain_id, job_id, created_at, actor, action, before, after)
     SELECT *, now(), 'user', 'set_auto_renew', 'false', 'true' FROM items)
   INSERT INTO bulk_job_successes (user_id, job_id, domain_ids)
   SELECT user_id, job_id, array_agg(id) FROM items GROUP BY user_id, job_id`,

  `WITH items AS (SELECT name, index, md5(concat(user_id, index / 20))::uuid AS order_id FROM ${DOMAINS}),
   totals AS (
     SELECT order_id AS id, count(*), min(name) AS name, now() - min(index) % 700 * interval '1 day' AS created_at
     FROM items GROUP BY order_id),
   new_payments AS (${insertPaymentsFrom('totals', '$1', 'order')}),
   new_orders AS (
     INSERT INTO orders (id, payment_id, idempotency_key, user_id, source, status, total_minor, currency, item_count,
       first_item_name, payment_profile_id, billing, batch_count, started_batch_count, created_at)
     SELECT totals.id, totals.id, totals.id, user_id, 'auto_renew', 'paid', count * 1217, 'USD', count, name, profile.id,
       jsonb_build_object('label', label, 'billingName', billing_name, 'billingAddress', billing_address, 'cardLast4', card_last4),
       1, 1, totals.created_at FROM totals, payment_profiles AS profile WHERE user_id = $1)
   INSERT INTO order_items (user_id, order_id, item_index, batch_index, name, kind, years, price_minor, surcharge_minor, status)
   SELECT $1, order_id, index % 20, 0, name, 'renew', 1, 1217, 0, 'delivered' FROM items`,

  `WITH threads AS (
     INSERT INTO inquiries (id, user_id, listing_id, name, kind, status, unread, buyer_email, currency, offer_minor,
       thread_token_hash, thread_token_ciphertext, reply_token_hash, created_at, updated_at)
     SELECT id, user_id, id, name, 'offer', CASE WHEN for_sale THEN 'declined' ELSE 'completed' END, index % 100 = 0,
       'buyer@example.com', 'USD', 50000, id, '', id, sent_at, sent_at
     FROM ${DOMAINS}, coalesce(left_at, now() - index % 700 * interval '1 day') AS sent_at
     WHERE (for_sale AND index % 5 = 0) OR status = 'sold' RETURNING user_id, id, created_at)
   INSERT INTO inquiry_messages (user_id, inquiry_id, sent_at, sender, body)
   SELECT *, 'Is the price firm?' FROM threads, unnest(ARRAY['buyer', 'seller'])`,

  `WITH sold AS (SELECT user_id, id, name, left_at AS created_at FROM ${DOMAINS} WHERE status = 'sold'),
   new_payments AS (${insertPaymentsFrom('sold', 'NULL', 'checkout_link')}),
   new_sales AS (
     INSERT INTO sales (user_id, id, name, created_at, inquiry_id, domain_id, payment_id, checkout_link_id, status,
       price_minor, fee_minor, currency, buyer_email, claimed_at, delivered_at)
     SELECT *, id, id, id, id, 'completed', 50000, 2500, 'USD', 'buyer@example.com', created_at, created_at FROM sold),
   new_payouts AS (
     INSERT INTO payouts (user_id, key, description, created_at, payment_id, amount_minor, currency, status, paid_at)
     SELECT *, id, 47500, 'USD', 'paid', created_at FROM sold),
   new_cash_flows AS (
     INSERT INTO sale_cash_flows (user_id, sale_id, name, paid_at, domain_id, direction, kind, amount_minor, fee_minor, currency)
     SELECT *, id, 'income', 'purchase', 50000, 2500, 'USD' FROM sold)
   INSERT INTO sale_payments (user_id, id, sale_id, payment_id, amount_minor, fee_minor, status, paid_at, payout_due_at)
   SELECT user_id, id, id, id, 50000, 2500, 'released', created_at, created_at FROM sold`,

  `WITH digests AS (
     INSERT INTO notifications (user_id, category, title, body, link, event_count, sample_names, accepts_events, created_at, read_at)
     SELECT user_id, 'renewals', name || ' was renewed', 'It is yours for another year.', '/domains/' || name, 1, ARRAY[name],
       false, now(), CASE WHEN index % 100 > 0 THEN now() END
     FROM ${DOMAINS} WHERE index % 10 = 0 RETURNING user_id, id, title, body, link)
   INSERT INTO notification_events (user_id, notification_id, title, body, link) SELECT * FROM digests`,

  `INSERT INTO transfers (user_id, domain_id, domain_name, direction, status, created_at, status_changed_at)
   SELECT user_id, id, name, 'in', 'completed', acquired_at, acquired_at FROM ${DOMAINS} WHERE index % 10 = 0`,

  `INSERT INTO renewal_decisions (user_id, domain_id, expires_at, decision)
   SELECT user_id, id, expires_at, 'renew' FROM ${DOMAINS} WHERE index % 10 = 0`,

  `INSERT INTO security_events (user_id, type, created_at)
   SELECT user_id, 'data_exported', now() FROM ${DOMAINS} WHERE index % 100 = 0`,

  `INSERT INTO watched_names (user_id, name, created_at, next_check_at)
   SELECT user_id, 'taken-' || name, now(), now() FROM ${DOMAINS} WHERE index % 1000 = 0`,
];

async function insertCollections(server, table, userId, count) {
  const rows = await server.queryRows(
    `INSERT INTO ${table} (user_id, name) SELECT $1, 'Collection ' || generate_series(1, $2) RETURNING id`,
    [userId, count],
  );
  return rows.map(({ id }) => id);
}

/**
 * Creates an account with ten groups. Of its domains, half are listed, a tenth are at another
 * registrar and a hundredth are sold. Each has a cost, a renewal, a DNS record and a history entry.
 */
export async function seedPortfolio(server, domainCount) {
  const { userId, email, password } = await server.createAccount();
  const [contact] = await server.queryRows('SELECT id FROM contacts WHERE user_id = $1', [userId]);
  const groupIds = await insertCollections(server, 'groups', userId, 10);
  const portfolioIds = await insertCollections(server, 'portfolios', userId, 3);
  const now = server.context.clock.now();

  function getOwnershipFields(index) {
    if (index % 100 === 1)
      return { status: 'sold', autoRenew: false, leftAt: addUtcDays(now, -(index % 701)) };
    if (index % 10 === 9) return { registrar: 'Porkbun' };
    const price = { forSale: true, priceMinor: 50_000 + (index % 1000) * 100, currency: 'USD' };
    return { contactId: contact.id, ...(index % 2 === 0 && price) };
  }

  await seedDomains(server.context, server.fakes, userId, {
    domainCount,
    getFields: (index) => ({
      groupId: groupIds[index % groupIds.length],
      portfolioId: portfolioIds[index % portfolioIds.length],
      acquiredAt: addUtcDays(now, -730 - (index % 1500)),
      acquisitionPriceMinor: 900 + (index % 5000),
      acquisitionCurrency: 'USD',
      ...getOwnershipFields(index),
    }),
  });
  for (const statement of RELATED_ROW_STATEMENTS) await server.queryRows(statement, [userId]);
  return {
    userId,
    email,
    password,
    domainCount,
    groupId: groupIds[0],
    portfolioId: portfolioIds[0],
  };
}
