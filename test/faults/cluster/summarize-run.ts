import { countBy } from 'es-toolkit';

const countValues = (values) => countBy(values.toSorted(), (value) => value);

/** Counts what the run did, what came of it, and the faults and errors that it met. */
export async function summarizeRun(cluster, outcomes) {
  const rows = await cluster.queryRows(`
    SELECT concat_ws(' ', source, kind, item.status) AS result FROM order_items AS item JOIN orders ON orders.id = order_id
    UNION ALL SELECT CASE WHEN lease_month_count IS NULL THEN 'sale ' ELSE 'lease ' END || status FROM sales
    UNION ALL SELECT concat_ws(' ', 'transfer', direction, status) FROM transfers
    UNION ALL SELECT CASE WHEN disputes.amount_minor < payments.amount_minor THEN 'partial ' ELSE '' END
      || 'dispute ' || disputes.status FROM disputes JOIN payments ON payments.id = payment_id
    UNION ALL SELECT 'custody renewal ' || status FROM custody_renewals
    UNION ALL SELECT 'correction from the registry' FROM notifications WHERE title LIKE 'We corrected %'
    UNION ALL SELECT 'payout ' || status FROM payouts
    UNION ALL SELECT 'refund ' || status FROM refunds
    UNION ALL SELECT 'bulk job ' || status FROM bulk_jobs`);
  const [{ nameCount }] = await cluster.queryRows(
    'SELECT count(*) AS name_count FROM domains WHERE left_at IS NULL AND NOT hidden',
  );
  const { charges, refunds, payouts } = await cluster.fakes.paymentGateway.getRecord();
  return {
    operations: countValues(outcomes),
    results: countValues(rows.map(({ result }) => result)),
    reportedErrors: countValues(
      cluster.errorMessages.map((message) => message.replace(/\S*\d\S*/g, '*')),
    ),
    faults: countValues(cluster.faultKinds),
    totals: {
      operations: outcomes.length,
      refusedOperations: outcomes.filter((outcome) => outcome.includes(' refused: ')).length,
      faults: cluster.faultKinds.length,
      names: nameCount,
      charges: charges.length,
      refunds: refunds.length,
      payouts: payouts.length,
    },
  };
}
