import type { Money } from '@domain-manager/core/money/currency';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { LedgerEntries } from '../../infrastructure/database/schema.generated';

export type LedgerAccount = LedgerEntries['debitAccount'];

export interface LedgerEntry extends Money {
  /** An entry whose key is already in the ledger is ignored. */
  key: string;
  debitAccount: LedgerAccount;
  creditAccount: LedgerAccount;
  paymentId: string;
  /** The seller when an account is `seller_payable`, otherwise the payer. */
  userId: string | null;
}

/** Appends `entries`, except those whose `amountMinor` is 0. */
export async function postLedgerEntries(
  context: Context,
  transaction: Transaction,
  entries: readonly LedgerEntry[],
): Promise<void> {
  const createdAt = context.clock.now();
  const rows = entries
    .filter((entry) => entry.amountMinor !== 0)
    .map((entry) => ({ ...entry, createdAt }));
  if (rows.length === 0) return;
  await transaction
    .insertInto('ledgerEntries')
    .values(rows)
    .onConflict((conflict) => conflict.column('key').doNothing())
    .execute();
}

/** Returns the entry that cancels `entry`. */
export function reverseLedgerEntry(entry: LedgerEntry): LedgerEntry {
  const { key, debitAccount, creditAccount } = entry;
  return {
    ...entry,
    key: `${key}:reversal`,
    debitAccount: creditAccount,
    creditAccount: debitAccount,
  };
}

/** Returns credits minus debits of `userId` in `account`, for each currency in which that is not 0. */
export async function getAccountBalances(
  transaction: Transaction,
  account: LedgerAccount,
  userId: string,
): Promise<Money[]> {
  const { rows } = await sql<Money>`
    SELECT * FROM (
      SELECT currency,
        sum(CASE credit_account WHEN ${account} THEN amount_minor ELSE -amount_minor END)::bigint AS amount_minor
      FROM ledger_entries
      WHERE user_id = ${userId} AND ${account} IN (debit_account, credit_account)
      GROUP BY currency
    ) AS balance WHERE amount_minor <> 0 ORDER BY currency
  `.execute(transaction);
  return rows;
}
