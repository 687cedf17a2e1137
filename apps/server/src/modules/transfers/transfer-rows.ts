import type { DnsRecord } from '@domain-manager/core/dns/dns-record';
import type { TransferStatus } from '@domain-manager/core/transfers/transfer-status';
import { mapKeys, snakeCase } from 'es-toolkit';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { DB, Transfers } from '../../infrastructure/database/schema.generated';
import { publishUserEvent } from '../../infrastructure/events';
import { createNotFoundError, ProblemError } from '../../infrastructure/http/problem';
import { matchAny } from '../../infrastructure/match-any';

export type Transfer = Omit<Selectable<Transfers>, 'zoneRecords'> & { zoneRecords: DnsRecord[] };

type TransferQuery = SelectQueryBuilder<DB, 'transfers', Transfer>;

/** `transfer` is the locked row; the other members are its new values. */
export type TransferUpdate = { transfer: Transfer } & Partial<
  Pick<Transfer, (typeof MUTABLE_FIELDS)[number]>
>;

const MUTABLE_FIELDS = [
  'status',
  'statusChangedAt',
  'reason',
  'domainId',
  'authCodeCiphertext',
  'zoneRecords',
  'switchNameservers',
  'orderItemId',
  'renewalPriceMinor',
  'otherRegistrar',
  'autoApprovesAt',
] as const;

const NEXT_STATUSES: Record<TransferStatus, readonly TransferStatus[]> = {
  awaiting_payment: ['requested', 'rejected', 'cancelled'],
  requested: ['pending_approval', 'rejected'],
  pending_approval: ['completed', 'rejected', 'cancelled'],
  rejected: ['awaiting_payment'],
  cancelled: ['awaiting_payment'],
  completed: [],
};

export function selectTransfers(transaction: Transaction): TransferQuery {
  return transaction.selectFrom('transfers').selectAll().$castTo<Transfer>();
}

export function lockTransfers(
  transaction: Transaction,
  ids: readonly string[],
): Promise<Transfer[]> {
  return selectTransfers(transaction)
    .where('id', '=', matchAny(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockTransfer(
  transaction: Transaction,
  userId: string,
  id: string,
): Promise<Transfer> {
  const [transfer] = await lockTransfers(transaction, [id]);
  if (transfer?.userId !== userId) throw createNotFoundError('transfer');
  return transfer;
}

export function requireTransferStatus(
  transfer: Transfer,
  direction: Transfer['direction'],
  statuses: readonly TransferStatus[],
): void {
  if (transfer.direction === direction && statuses.includes(transfer.status)) return;
  throw new ProblemError(
    409,
    'status_prohibited',
    "That isn't possible at this stage of the transfer.",
  );
}

export async function updateTransfers(
  context: Context,
  transaction: Transaction,
  updates: readonly TransferUpdate[],
): Promise<Transfer[]> {
  if (updates.length === 0) return [];
  const now = context.clock.now();
  const transfers = updates.map(({ transfer, ...fields }): Transfer => {
    const { status = transfer.status } = fields;
    if (status === transfer.status) return { ...transfer, ...fields };
    if (!NEXT_STATUSES[transfer.status].includes(status)) {
      throw new Error(
        `Transfer ${transfer.id} cannot go from status "${transfer.status}" to "${status}"`,
      );
    }
    const authCodeCiphertext = status === 'requested' ? transfer.authCodeCiphertext : null;
    return { ...transfer, authCodeCiphertext, statusChangedAt: now, ...fields };
  });

  const records = transfers.map((transfer) => mapKeys(transfer, (_, field) => snakeCase(field)));
  const assignments = MUTABLE_FIELDS.map(
    (field) => sql`${sql.ref(field)} = ${sql.ref(`source.${field}`)}`,
  );
  await sql`
    UPDATE transfers SET ${sql.join(assignments)}
    FROM jsonb_populate_recordset(NULL::transfers, ${JSON.stringify(records)}) AS source
    WHERE transfers.id = source.id
  `.execute(transaction);
  const userIds = transfers.map(({ userId }) => userId);
  await publishUserEvent(transaction, userIds, { type: 'transfers' });
  return transfers;
}
