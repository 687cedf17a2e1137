import { splitName } from '@domain-manager/core/names/display-name';
import { zip } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { Refusal } from '../../domains/restrictions';
import { quoteNames, type PriceQuote } from '../../tlds/quote-names';

type TransferQuote = { name: string } & (PriceQuote | ({ ok: false } & Refusal));

/** Returns, by name, why no transfer in can start. Requires the system scope. */
export async function findTransferConflicts(
  transaction: Transaction,
  userId: string,
  names: readonly string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ name: string; holderId: string | null }>`
    SELECT domain_name AS name, NULL AS holder_id FROM transfers
    WHERE domain_name = ANY(${names}::text[]) AND status IN ('requested', 'pending_approval')
    UNION ALL
    SELECT name, user_id FROM domains
    WHERE name = ANY(${names}::text[]) AND registrar IS NULL
      AND status IN ('pending', 'active', 'leased', 'expired', 'redemption')
  `.execute(transaction);

  function describeConflict(holderId: string | null): string {
    if (holderId === null) return 'A transfer of this name is already in progress.';
    return holderId === userId
      ? 'This name is already in your account.'
      : 'This name is already registered here. Its owner can move it to your account for free.';
  }
  return new Map(rows.map(({ name, holderId }) => [name, describeConflict(holderId)]));
}

/** Returns one quote per name, in order. The price includes one year of registration. */
export async function quoteTransfers(
  context: Context,
  userId: string,
  names: readonly string[],
): Promise<TransferQuote[]> {
  const conflicts = await context.database.runAsSystem((transaction) =>
    findTransferConflicts(transaction, userId, names),
  );
  const quotes = await quoteNames(
    context,
    names.map((name) => ({ name, tld: splitName(name).tld, kind: 'transfer', years: 1 })),
  );
  return zip(names, quotes).map(([name, quote]) => {
    const message = conflicts.get(name);
    return message ? { name, ok: false, code: 'transfer_conflict', message } : { ...quote, name };
  });
}
