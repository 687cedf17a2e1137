import { groupBy, sumBy, union } from 'es-toolkit';
import { compareValues } from './compare-values';

/** The registry stand-in creates a name at another registrar with this term. */
const FOREIGN_TERM_YEARS = 3;

const groupByName = (rows) => groupBy(rows, ({ name }) => name);
const getYear = (time) => new Date(time).getUTCFullYear();

/** Returns, by name, each term that was paid for. The first one brought the name here. */
async function readTerms({ queryRows }, accounts) {
  return groupByName([
    ...accounts.flatMap(({ userId, seededNames }) =>
      seededNames.map((name) => ({ name, userId, years: 1 })),
    ),
    ...(await queryRows(`
      SELECT name, item.user_id, payment_ref,
        years + CASE kind WHEN 'transfer' THEN ${FOREIGN_TERM_YEARS} ELSE 0 END AS years
      FROM order_items AS item JOIN orders ON orders.id = order_id JOIN payments ON payments.id = payment_id
      WHERE item.status = 'delivered' AND kind <> 'market_buy' ORDER BY kind = 'renew'`)),
    ...(await queryRows(
      'SELECT name, 1 AS years FROM custody_renewals JOIN sales ON sales.id = sale_id',
    )),
  ]);
}

/** Returns, by name, the delivered sales, oldest first, each with the account that it left the name in. */
async function readSales({ queryRows }) {
  return groupByName(
    await queryRows(`
      SELECT sales.name, is_kept,
        CASE WHEN is_kept THEN coalesce(buyer_user_id, escrow.user_id) ELSE sales.user_id END AS user_id,
        ARRAY(SELECT payment_ref FROM sale_payments AS earning JOIN payments ON payments.id = earning.payment_id
          WHERE is_kept AND (earning.user_id, sale_id) = (sales.user_id, sales.id)
            -- A partial loss that only the cart's other items absorbed does not freeze the purchase.
            AND (dispute_status IS DISTINCT FROM 'lost' OR charged_back_minor > 0)) AS payment_refs
      FROM sales JOIN domains AS escrow ON escrow.id = delivered_domain_id,
        LATERAL (SELECT sales.status IN ('completed', 'leasing') AS is_kept) AS outcome
      ORDER BY delivered_at`),
  );
}

/** Each name at the registry has one holder, the right one, and exactly the years that were sold. */
export async function findNameViolations(cluster, accounts, disputeStatusByRef) {
  const { rows } = await cluster.context.database.pool.query(
    `SELECT name, record::json FROM fakes.registry_names`,
  );
  const records = new Map(rows.map(({ name, record }) => [name, record]));
  const sponsoredNames = rows
    .filter(({ record }) => record.domain?.sponsored)
    .map(({ name }) => name);
  const holders = groupByName(
    await cluster.queryRows('SELECT * FROM domains WHERE left_at IS NULL AND NOT hidden'),
  );
  const terms = await readTerms(cluster, accounts);
  const sales = await readSales(cluster);

  return union(sponsoredNames, Object.keys({ ...holders, ...terms })).flatMap((name) => {
    const { domain, transfer } = records.get(name) ?? {};
    const lastSale = sales[name]?.at(-1);
    if (transfer?.direction === 'out' && transfer.status === 'completed') {
      // The run is shorter than the period in which a name bought by card cannot leave.
      if (lastSale?.isKept) return [`${name} was sold, but is at another registrar`];
      return holders[name] ? [`${name} has a holder, but is at another registrar`] : [];
    }
    if (!domain?.sponsored) return [`${name} is missing at the registry`];
    if (!terms[name]) return [`${name} is registered without a delivered item`];
    if (holders[name]?.length !== 1) return [`${name} has ${holders[name]?.length ?? 0} holders`];
    const [{ userId, status, expiresAt, nameservers, locked, underLease, frozen }] = holders[name];
    const paymentRefs = [
      ...(lastSale?.paymentRefs ?? []),
      ...terms[name].filter((term) => term.userId === userId).map(({ paymentRef }) => paymentRef),
    ];
    return [
      ...compareValues(`holder of ${name}`, userId, (lastSale ?? terms[name][0]).userId),
      ...compareValues(
        `years of ${name}`,
        getYear(domain.expiresAt) - getYear(domain.registeredAt),
        sumBy(terms[name], ({ years }) => years),
      ),
      ...compareValues(
        `state of ${name}`,
        [status, expiresAt?.getTime(), nameservers, locked],
        [underLease ? 'leased' : 'active', domain.expiresAt, domain.nameservers, domain.locked],
      ),
      ...compareValues(
        `freeze of ${name}`,
        frozen,
        paymentRefs.some((ref) => ['open', 'lost'].includes(disputeStatusByRef.get(ref))),
      ),
      ...(underLease && !domain.locked ? [`${name} is leased, but unlocked at the registry`] : []),
    ];
  });
}
