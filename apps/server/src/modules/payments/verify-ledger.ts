import type { Currency } from '@domain-manager/core/money/currency';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { LedgerAccount } from './ledger';

/** Amounts are debits minus credits. */
export interface LedgerDiscrepancy {
  paymentId: string;
  account: LedgerAccount;
  currency: Currency;
  actualMinor: number;
  expectedMinor: number;
}

/**
 * Checks, for each payment, that `gateway_cash` and `refunds_payable` equal the sums of its
 * refunds, payouts and disputes, and that no more was delivered or refunded than was paid.
 */
export async function verifyLedger(transaction: Transaction): Promise<LedgerDiscrepancy[]> {
  const { rows } = await sql<LedgerDiscrepancy>`
    WITH expected (payment_id, account, amount_minor) AS (
      SELECT id, 'gateway_cash', amount_minor FROM payments WHERE status = 'succeeded'
      UNION ALL
      SELECT payment_id, CASE status WHEN 'succeeded' THEN 'gateway_cash' ELSE 'refunds_payable' END,
        -amount_minor
      FROM refunds WHERE NOT charged_back
      UNION ALL
      SELECT payment_id, 'gateway_cash', -amount_minor FROM payouts WHERE status = 'paid'
      UNION ALL
      SELECT payment_id, 'gateway_cash', -amount_minor FROM disputes WHERE status = 'lost'
    ), amount (payment_id, account, currency, actual_minor, expected_minor) AS (
      SELECT payment_id, debit_account, currency, amount_minor, 0::bigint FROM ledger_entries
      UNION ALL
      SELECT payment_id, credit_account, currency, -amount_minor, 0 FROM ledger_entries
      UNION ALL
      SELECT payment_id, account, currency, 0, expected.amount_minor
      FROM expected JOIN payments ON payments.id = payment_id
    )
    SELECT payment_id, account, currency,
      sum(actual_minor)::bigint AS actual_minor, sum(expected_minor)::bigint AS expected_minor
    FROM amount
    WHERE account IN ('gateway_cash', 'refunds_payable', 'customer_prepayments')
    GROUP BY payment_id, account, currency
    HAVING CASE account WHEN 'customer_prepayments' THEN sum(actual_minor) > 0
      ELSE sum(actual_minor) <> sum(expected_minor) END
  `.execute(transaction);
  return rows;
}
