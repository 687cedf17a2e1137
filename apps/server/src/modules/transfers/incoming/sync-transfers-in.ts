import { chunk, keyBy } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import { matchAny } from '../../../infrastructure/match-any';
import { BACKGROUND_CALL } from '../../../interfaces/registry';
import { refreshDsRecords } from '../../dns/ds-records';
import type { Domain } from '../../domains/domain';
import { findDomains } from '../../domains/read-domains';
import { isTransientFailure } from '../../domains/registry-results';
import { syncTransfersInTask } from '../tasks';
import { lockTransfers } from '../transfer-rows';
import { completeTransfers, type TransferCompletion } from './complete-transfers';
import { failTransfers, type TransferFailure } from './fail-transfers';

type Outcome =
  Omit<TransferCompletion, 'transfer'> | (Omit<TransferFailure, 'transfer'> & { domainId: string });

const BATCH_SIZE = 100;
const DEFAULT_REASONS = {
  rejected: 'The current registrar rejected the transfer.',
  cancelled: 'The transfer was cancelled.',
};

/** Returns undefined while the transfer is pending or the registry gives no answer. */
async function fetchOutcome(context: Context, domain: Domain): Promise<Outcome | undefined> {
  const { id: domainId, name } = domain;
  const result = await context.registry.getTransfer(name, BACKGROUND_CALL);
  if (!result.ok && result.error.code !== 'no_transfer' && result.error.code !== 'not_found')
    return undefined;
  const status = result.ok ? result.transfer.status : 'unknown';
  if (status === 'pending') return undefined;
  if (result.ok && (status === 'rejected' || status === 'cancelled')) {
    return { domainId, status, reason: result.transfer.reason ?? DEFAULT_REASONS[status] };
  }

  // A registry can discard its record of a finished transfer, so the name's sponsor decides.
  const info = await context.registry.getDomainInfo(name, BACKGROUND_CALL);
  if (!info.ok) {
    const hasFailed = status === 'unknown' && !isTransientFailure(info);
    return hasFailed
      ? { domainId, status: 'rejected', reason: DEFAULT_REASONS.rejected }
      : undefined;
  }
  const dsResult = await refreshDsRecords(context, domain, BACKGROUND_CALL);
  if (isTransientFailure(dsResult)) return undefined;
  const mayBeSigned = dsResult.ok
    ? dsResult.records.length > 0
    : dsResult.error.code !== 'unsupported';
  return { domainId, status: 'completed', info: info.domain, mayBeSigned };
}

export async function syncTransfersIn(
  context: Context,
  { names }: { names: string[] },
): Promise<void> {
  const { transferIds, domains } = await context.database.runAsSystem(async (transaction) => {
    const rows = await transaction
      .selectFrom('transfers')
      .select(['id', 'domainId'])
      .where('direction', '=', 'in')
      .where('status', '=', 'pending_approval')
      .where('domainName', '=', matchAny(names))
      .execute();
    const domainIds = rows.flatMap(({ domainId }) => domainId ?? []);
    return {
      transferIds: rows.map(({ id }) => id),
      domains: await findDomains(transaction, domainIds),
    };
  });
  const outcomes = (
    await Promise.all(domains.map((domain) => fetchOutcome(context, domain)))
  ).filter((outcome) => outcome !== undefined);
  if (outcomes.length === 0) return;

  // Each attempt at a transfer has its own domain row, so an outcome never applies to a retry.
  const outcomeByDomainId = keyBy(outcomes, (outcome) => outcome.domainId);
  await context.database.runAsSystem(async (transaction) => {
    const results = (await lockTransfers(transaction, transferIds)).flatMap((transfer) => {
      const outcome = outcomeByDomainId[transfer.domainId ?? ''];
      return outcome && transfer.status === 'pending_approval' ? [{ ...outcome, transfer }] : [];
    });
    await completeTransfers(
      context,
      transaction,
      results.filter((result) => result.status === 'completed'),
    );
    await failTransfers(
      context,
      transaction,
      results.filter((result) => result.status !== 'completed'),
    );
  });
}

/** Not every provider reports the end of a transfer in its message queue. */
export function enqueueTransferSyncs(context: Context): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const transfers = await transaction
      .selectFrom('transfers')
      .select('domainName')
      .where('direction', '=', 'in')
      .where('status', '=', 'pending_approval')
      .orderBy('domainName')
      .execute();
    await syncTransfersInTask.enqueueMany(
      transaction,
      chunk(transfers, BATCH_SIZE).map((batch, index) => ({
        payload: { names: batch.map(({ domainName }) => domainName) },
        key: `sync-transfers-in:${index}`,
        queueName: 'sync-transfers-in',
      })),
    );
  });
}
