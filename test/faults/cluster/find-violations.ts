import { isDeepStrictEqual } from 'node:util';
import { verifyLedger } from '@domain-manager/server/modules/payments/verify-ledger';
import { groupBy, sumBy, union } from 'es-toolkit';

const sumAmounts = (rows = []) => sumBy(rows, ({ amountMinor }) => amountMinor);
const groupByName = (rows) => groupBy(rows, ({ name }) => name);
const getYear = (time) => new Date(time).getUTCFullYear();

function compareValues(description, actual, expected) {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [`${description}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`];
}

/** Lists work that has started and not reached a final state. */
export async function findUnfinishedWork({ queryRows, context }) {
  const rows = await queryRows(`
    SELECT 'order ' || id AS description FROM orders WHERE status = 'pending'
    UNION ALL SELECT 'item ' || name FROM order_items WHERE status = 'pending'
    UNION ALL SELECT status || ' payment ' || id FROM payments WHERE status NOT IN ('succeeded', 'declined', 'voided')
    UNION ALL SELECT status || ' refund ' || id FROM refunds WHERE status <> 'succeeded'
    UNION ALL SELECT 'payout ' || id FROM payouts WHERE status = 'requested'
    UNION ALL SELECT 'sale payment ' || id FROM sale_payments WHERE status = 'held'
    UNION ALL SELECT status || ' sale of ' || name FROM sales WHERE status IN ('pending', 'paid')
    UNION ALL SELECT status || ' bulk job ' || id FROM bulk_jobs
      WHERE status <> 'finished' OR succeeded_count + failed_count <> total_count
    UNION ALL SELECT kind || ' reservation ' || owner_key FROM domain_reservations
    UNION ALL SELECT 'mail ' || id FROM outgoing_mail`);
  const { rows: tasks } = await context.database.pool.query(`
    SELECT format('task %s, locked by %L, last error %L', task_identifier, locked_by, last_error) AS description
    FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (attempts < max_attempts AND (attempts > 0 OR run_at <= now()))`);
  return [...rows, ...tasks].map(({ description }) => `unfinished ${description}`);
}

/** Each name at the registry has one holder, the right one, and exactly the years that were sold. */
async function findNameViolations({ queryRows, context }, accounts) {
  const { rows } = await context.database.pool.query(
    `SELECT name, record::json -> 'domain' AS domain FROM fakes.registry_names`,
  );
  const registryDomains = new Map(
    rows.filter(({ domain }) => domain?.sponsored).map(({ name, domain }) => [name, domain]),
  );
  const holders = groupByName(
    await queryRows('SELECT * FROM domains WHERE left_at IS NULL AND NOT hidden'),
  );
  const terms = groupByName([
    ...accounts.flatMap(({ userId, seededNames }) =>
      seededNames.map((name) => ({ name, userId, years: 1 })),
    ),
    ...(await queryRows(
      `SELECT name, user_id, years FROM order_items WHERE status = 'delivered' AND kind IN ('register', 'renew') ORDER BY kind`,
    )),
    ...(await queryRows(
      'SELECT name, 1 AS years FROM custody_renewals JOIN sales ON sales.id = sale_id',
    )),
  ]);
  const sales = groupByName(
    await queryRows(`
      SELECT sales.name, coalesce(buyer_user_id, escrow.user_id) AS user_id
      FROM sales LEFT JOIN domains AS escrow ON escrow.id = delivered_domain_id
      WHERE sales.status = 'completed' ORDER BY delivered_at`),
  );

  return union([...registryDomains.keys()], Object.keys({ ...holders, ...terms })).flatMap(
    (name) => {
      const domain = registryDomains.get(name);
      if (!domain) return [`${name} is missing at the registry`];
      if (!terms[name]) return [`${name} is registered without a delivered item`];
      if (holders[name]?.length !== 1) return [`${name} has ${holders[name]?.length ?? 0} holders`];
      const [{ userId, status, expiresAt, nameservers, locked }] = holders[name];
      return [
        ...compareValues(
          `holder of ${name}`,
          userId,
          (sales[name]?.at(-1) ?? terms[name][0]).userId,
        ),
        ...compareValues(
          `years of ${name}`,
          getYear(domain.expiresAt) - getYear(domain.registeredAt),
          sumBy(terms[name], ({ years }) => years),
        ),
        ...compareValues(
          `state of ${name}`,
          [status, expiresAt?.getTime(), nameservers, locked],
          ['active', domain.expiresAt, domain.nameservers, domain.locked],
        ),
      ];
    },
  );
}

/** The gateway kept, from each charge, exactly the price of what was delivered for it. */
async function findPaymentViolations({ queryRows, fakes, context }) {
  const { charges, refunds, payouts } = await fakes.paymentGateway.getRecord();
  const groupByPayment = (rows) => groupBy(rows, ({ paymentRef }) => paymentRef);
  const chargesByRef = groupBy(charges, ({ ref }) => ref);
  const refundsByRef = groupByPayment(refunds);
  const payoutsByRef = groupBy(payouts, ({ sourcePaymentRef }) => sourcePaymentRef);
  const deliveries = groupByPayment(
    await queryRows(`
      SELECT payment_ref, item.total_minor AS amount_minor
      FROM order_items AS item JOIN orders ON orders.id = order_id JOIN payments ON payments.id = payment_id
      WHERE item.status = 'delivered'
      UNION ALL SELECT payment_ref, price_minor FROM sales JOIN payments ON payments.id = payment_id
      WHERE sales.status = 'completed' AND checkout_link_id IS NOT NULL
      UNION ALL SELECT payment_ref, renewal.amount_minor
      FROM custody_renewals AS renewal JOIN payments ON reference_id = renewal.id
      WHERE renewal.status = 'billed' AND payments.status = 'succeeded'`),
  );
  const proceeds = groupByPayment(
    await queryRows(`
      SELECT payment_ref, price_minor - fee_minor AS amount_minor
      FROM sales JOIN payments ON payments.id = payment_id WHERE sales.status = 'completed'`),
  );
  const [{ cashMinor }] = await queryRows(`
    SELECT sum(CASE 'gateway_cash' WHEN debit_account THEN amount_minor WHEN credit_account THEN -amount_minor END)::bigint AS cash_minor
    FROM ledger_entries`);
  const { rows: authorizations } = await context.database.pool.query(
    `SELECT ref FROM fakes.gateway_objects WHERE type = 'payment' AND data ->> 'status' IN ('authorized', 'pending')`,
  );

  return [
    ...Object.keys({ ...chargesByRef, ...deliveries }).flatMap((ref) => [
      ...compareValues(
        `net charge of ${ref}`,
        sumAmounts(chargesByRef[ref]) - sumAmounts(refundsByRef[ref]),
        sumAmounts(deliveries[ref]),
      ),
      ...compareValues(
        `payouts from ${ref}`,
        sumAmounts(payoutsByRef[ref]),
        sumAmounts(proceeds[ref]),
      ),
    ]),
    ...authorizations.map(({ ref }) => `${ref} is neither captured nor voided`),
    ...compareValues(
      'ledger cash',
      cashMinor,
      sumAmounts(charges) - sumAmounts(refunds) - sumAmounts(payouts),
    ),
    ...compareValues('ledger discrepancies', await context.database.runAsSystem(verifyLedger), []),
  ];
}

/** Every acknowledged request left one row, however often the client repeated it. */
async function findRequestViolations({ queryRows }, { orderIds, jobIds }) {
  const rows = await queryRows(
    `SELECT id, stored.id IS NULL AS is_missing
     FROM (SELECT id FROM orders WHERE source = 'cart' UNION ALL SELECT id FROM bulk_jobs) AS stored
     FULL JOIN unnest($1::uuid[]) AS acknowledged (id) USING (id)
     WHERE stored.id IS NULL OR acknowledged.id IS NULL`,
    [[...orderIds, ...jobIds]],
  );
  return rows.map(
    ({ id, isMissing }) =>
      `order or job ${id} is ${isMissing ? 'acknowledged but not stored' : 'stored but not acknowledged'}`,
  );
}

/** Compares our tables with the providers' own records, and returns one line per difference. */
export async function findViolations(cluster, accounts, acknowledged) {
  return [
    ...(await findUnfinishedWork(cluster)),
    ...(await findNameViolations(cluster, accounts)),
    ...(await findPaymentViolations(cluster)),
    ...(await findRequestViolations(cluster, acknowledged)),
  ];
}
