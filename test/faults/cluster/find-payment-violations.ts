import { verifyLedger } from '@domain-manager/server/modules/payments/verify-ledger';
import { clamp, groupBy, sumBy } from 'es-toolkit';
import { compareValues } from './compare-values';

const sumAmounts = (rows = []) => sumBy(rows, ({ amountMinor }) => amountMinor);
const groupByPayment = (rows) => groupBy(rows, ({ paymentRef }) => paymentRef);

/** A sale payment's amount before a partial loss, after which the seller kept only the rest. */
const EARNED_MINOR = `earning.amount_minor + CASE earning.status WHEN 'reversed' THEN 0 ELSE charged_back_minor END`;

/** A delivered sale earned exactly its price, or its lease's paid installments. */
async function findSaleViolations({ queryRows }) {
  const sales = await queryRows(`
    SELECT name,
      (SELECT sum(${EARNED_MINOR})::bigint FROM sale_payments AS earning
       WHERE (user_id, sale_id) = (sales.user_id, sales.id)) AS earned_minor,
      (SELECT coalesce(sum(amount_minor)::bigint, sales.price_minor) FROM lease_installments
       WHERE sale_id = sales.id AND paid_at IS NOT NULL AND sales.status <> 'completed') AS due_minor
    FROM sales WHERE delivered_at IS NOT NULL`);
  return sales.flatMap(({ name, earnedMinor, dueMinor }) =>
    compareValues(`payments for the sale of ${name}`, earnedMinor, dueMinor),
  );
}

/**
 * The gateway kept, from each charge, exactly the price of what was delivered for it, less the
 * undisputed rest of a sale whose name returned. A loss falls on the charge's sales last.
 */
export async function findPaymentViolations(cluster, lostDisputes) {
  const { queryRows, fakes, context } = cluster;
  const { charges, refunds, payouts, payoutReversals } = await fakes.paymentGateway.getRecord();
  const lossesByRef = groupByPayment(lostDisputes);
  const reversedRefs = new Set(payoutReversals.map(({ payoutRef }) => payoutRef));
  const unreversedPayouts = payouts.filter(({ ref }) => !reversedRefs.has(ref));
  const chargesByRef = groupBy(charges, ({ ref }) => ref);
  const refundsByRef = groupByPayment(refunds);
  const payoutsByRef = groupBy(unreversedPayouts, ({ sourcePaymentRef }) => sourcePaymentRef);
  const deliveries = groupByPayment(
    await queryRows(`
      SELECT payment_ref, item.total_minor AS amount_minor
      FROM order_items AS item JOIN orders ON orders.id = order_id JOIN payments ON payments.id = payment_id
      WHERE item.status = 'delivered'
      UNION ALL SELECT payment_ref, ${EARNED_MINOR}
      FROM sale_payments AS earning JOIN payments ON payments.id = payment_id JOIN sales ON sales.id = sale_id
      WHERE checkout_link_id IS NOT NULL AND sales.status <> 'refunded'
      UNION ALL SELECT payment_ref, renewal.amount_minor
      FROM custody_renewals AS renewal JOIN payments ON reference_id = renewal.id
      WHERE renewal.status = 'billed' AND payments.status = 'succeeded'`),
  );
  const proceeds = groupByPayment(
    await queryRows(`
      SELECT payment_ref, earning.amount_minor - earning.fee_minor AS amount_minor
      FROM sale_payments AS earning JOIN payments ON payments.id = payment_id JOIN sales ON sales.id = sale_id
      WHERE earning.status <> 'reversed' AND NOT (disputed AND earning.status = 'held')`),
  );
  const earnings = groupByPayment(
    await queryRows(`
      SELECT payment_ref, ${EARNED_MINOR} AS amount_minor, charged_back_minor,
        CASE appeal_beneficiary WHEN 'buyer' THEN earning.amount_minor - charged_back_minor ELSE 0 END AS rest_minor
      FROM sale_payments AS earning JOIN payments ON payments.id = payment_id JOIN sales ON sales.id = sale_id
      WHERE sales.status <> 'refunded'`),
  );
  const sumEarnings = (ref, field) => sumBy(earnings[ref] ?? [], (earning) => earning[field]);
  function calculateSaleLoss(ref) {
    if (!lossesByRef[ref]) return 0;
    const earnedMinor = sumAmounts(earnings[ref]);
    const otherItemsMinor = sumAmounts(deliveries[ref]) - earnedMinor;
    return clamp(sumAmounts(lossesByRef[ref]) - otherItemsMinor, 0, earnedMinor);
  }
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
        sumAmounts(deliveries[ref]) - sumEarnings(ref, 'restMinor'),
      ),
      ...compareValues(
        `sale loss of ${ref}`,
        sumEarnings(ref, 'chargedBackMinor'),
        calculateSaleLoss(ref),
      ),
      ...compareValues(
        `payouts from ${ref}`,
        sumAmounts(payoutsByRef[ref]),
        sumAmounts(proceeds[ref]),
      ),
    ]),
    ...authorizations.map(({ ref }) => `${ref} is neither captured nor voided`),
    ...(await findSaleViolations(cluster)),
    ...compareValues(
      'ledger cash',
      cashMinor,
      sumAmounts(charges) -
        sumAmounts(lostDisputes) -
        sumAmounts(refunds) -
        sumAmounts(unreversedPayouts),
    ),
    ...compareValues('ledger discrepancies', await context.database.runAsSystem(verifyLedger), []),
  ];
}
