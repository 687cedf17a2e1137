import { OPEN_TRANSFER_STATUSES } from '@domain-manager/core/transfers/transfer-status';
import type { TransferPair } from '@domain-manager/core/transfers/transfer-schemas';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';
import { ProblemError } from '../../../infrastructure/http/problem';
import { matchAny } from '../../../infrastructure/match-any';
import { selectTransfers, updateTransfers, type Transfer } from '../transfer-rows';
import { findTransferConflicts } from './quote-transfers';

interface CreatedTransfers {
  names: string[];
  rejectedItems: { name: string; message: string }[];
}

/** Returns each name's unpaid transfer, or else its latest unsuccessful one. */
async function lockReusableTransfers(
  transaction: Transaction,
  userId: string,
  names: string[],
): Promise<Transfer[]> {
  const transfers = await selectTransfers(transaction)
    .where('userId', '=', userId)
    .where('direction', '=', 'in')
    .where('status', 'in', ['awaiting_payment', 'rejected', 'cancelled'])
    .where('domainName', '=', matchAny(names))
    .orderBy((builder) => builder('status', 'in', OPEN_TRANSFER_STATUSES), 'desc')
    .orderBy('statusChangedAt', 'desc')
    .forNoKeyUpdate()
    .execute();
  return uniqBy(transfers, (transfer) => transfer.domainName);
}

/**
 * Stores auth codes as transfers that await payment. A name whose transfer is unpaid, rejected or
 * cancelled keeps that record, and so its imported zone: this is also how a code is corrected.
 */
export function createTransfers(
  context: Context,
  userId: string,
  pairs: readonly TransferPair[],
): Promise<CreatedTransfers> {
  const ciphertextByName = new Map(
    pairs.map(({ name, authCode }) => [name, context.encryption.encrypt(authCode)]),
  );
  return context.database.runAsSystem(async (transaction) => {
    const conflicts = await findTransferConflicts(transaction, userId, [
      ...ciphertextByName.keys(),
    ]);
    const rejectedItems = [...conflicts].map(([name, message]) => ({ name, message }));
    const names = [...ciphertextByName.keys()].filter((name) => !conflicts.has(name));
    if (names.length === 0 && rejectedItems[0]) {
      throw new ProblemError(409, 'transfer_conflict', rejectedItems[0].message);
    }

    const now = context.clock.now();
    const reusedTransfers = await lockReusableTransfers(transaction, userId, names);
    await updateTransfers(
      context,
      transaction,
      reusedTransfers.map((transfer) => ({
        transfer,
        status: 'awaiting_payment',
        statusChangedAt: now,
        reason: null,
        domainId: null,
        authCodeCiphertext: ciphertextByName.get(transfer.domainName),
      })),
    );
    await sql`
      INSERT INTO transfers
        (user_id, direction, status, created_at, status_changed_at, domain_name, auth_code_ciphertext)
      SELECT ${userId}, 'in', 'awaiting_payment', ${now}, ${now}, pair.*
      FROM unnest(${names}::text[], ${names.map((name) => ciphertextByName.get(name))}::text[]) AS pair
      ON CONFLICT DO NOTHING
    `.execute(transaction);
    await publishUserEvent(transaction, userId, { type: 'transfers' });
    return { names, rejectedItems };
  });
}
