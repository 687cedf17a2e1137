import { splitName } from '@domain-manager/core/names/display-name';
import {
  OPEN_TRANSFER_STATUSES,
  TRANSFER_STATUSES,
} from '@domain-manager/core/transfers/transfer-status';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { fetchPage, pageQuerySchema, type Page } from '../../infrastructure/http/pagination';

export const transferSchema = z.object({
  id: z.uuid(),
  domainName: z.string(),
  direction: z.enum(['in', 'out']),
  status: z.enum(TRANSFER_STATUSES),
  reason: z.string().nullable(),
  otherRegistrar: z.string().nullable(),
  autoApprovesAt: z.date().nullable(),
  recordCount: z.number().describe('DNS records that we hold for the name.'),
  switchNameservers: z.boolean(),
  supportsApproval: z.boolean().describe('Whether the provider lets us answer a transfer out.'),
  createdAt: z.date(),
  statusChangedAt: z.date(),
});

export const transferQuerySchema = pageQuerySchema.extend(
  transferSchema.pick({ direction: true, status: true }).partial().shape,
);

/** Lists transfers out that need an answer, then other open transfers, then the rest. */
export async function listTransfers(
  context: Context,
  userId: string,
  { limit, cursor, ...filter }: z.output<typeof transferQuerySchema>,
): Promise<Page<z.output<typeof transferSchema>>> {
  const page = await context.database.runAsUser(userId, (transaction) => {
    const query = transaction
      .selectFrom('transfers')
      .select(['id', 'domainName', 'direction', 'status', 'reason', 'otherRegistrar'])
      .select(['autoApprovesAt', 'switchNameservers', 'createdAt', 'statusChangedAt'])
      .select(
        sql<number>`CASE WHEN status = 'pending_approval'
          THEN (SELECT count(*) FROM dns_records AS record
            WHERE (record.user_id, record.domain_id) = (transfers.user_id, transfers.domain_id))
          ELSE jsonb_array_length(zone_records) END`.as('recordCount'),
      )
      .where((builder) => builder.and({ userId, ...filter }))
      .orderBy((builder) => builder.and({ direction: 'out', status: 'pending_approval' }), 'desc')
      .orderBy((builder) => builder('status', 'in', OPEN_TRANSFER_STATUSES), 'desc')
      .orderBy('statusChangedAt', 'desc')
      .orderBy('domainName');
    return fetchPage(transaction, query, { limit, cursor });
  });
  const items = page.items.map((transfer) => ({
    ...transfer,
    supportsApproval: context.registry.getCapabilities(splitName(transfer.domainName).tld)
      .supportsTransferApproval,
  }));
  return { ...page, items };
}

export const transferSummarySchema = z.object({
  unpaidNames: z.array(z.string()),
  incomingCount: z.number().describe('Paid transfers in that have not finished.'),
  outgoingCount: z.number().describe("Transfers out that await the user's answer."),
});

export async function summarizeTransfers(
  transaction: Transaction,
  userId: string,
): Promise<z.output<typeof transferSummarySchema>> {
  const transfers = await transaction
    .selectFrom('transfers')
    .select(['domainName', 'direction', 'status'])
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_TRANSFER_STATUSES)
    .orderBy('domainName')
    .execute();
  const unpaidNames = transfers
    .filter(({ status }) => status === 'awaiting_payment')
    .map(({ domainName }) => domainName);
  const outgoingCount = transfers.filter(({ direction }) => direction === 'out').length;
  return {
    unpaidNames,
    outgoingCount,
    incomingCount: transfers.length - unpaidNames.length - outgoingCount,
  };
}
