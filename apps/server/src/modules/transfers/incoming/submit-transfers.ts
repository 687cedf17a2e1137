import { subHours } from 'date-fns';
import { keyBy } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { CallOptions, RegistryResult, TransferInfo } from '../../../interfaces/registry';
import { isTransientFailure } from '../../domains/registry-results';
import { syncTransfersInTask } from '../tasks';
import {
  lockTransfers,
  updateTransfers,
  type Transfer,
  type TransferUpdate,
} from '../transfer-rows';
import { failTransfers, type TransferFailure } from './fail-transfers';
import { insertIncomingDomains } from './insert-incoming-domains';
import { findTransferConflicts } from './quote-transfers';

interface Submission extends Pick<Transfer, 'id' | 'orderItemId' | 'renewalPriceMinor'> {
  maxTotalMinor?: number;
}

interface SubmissionOptions extends CallOptions {
  /** An earlier attempt may have reached the registry. */
  isRetry: boolean;
}

type RequestResult = RegistryResult<{ transfer: TransferInfo }>;

const MAX_CLOCK_SKEW_HOURS = 1;

async function recordIntent(
  context: Context,
  transaction: Transaction,
  userId: string,
  submissionById: Record<string, Submission>,
): Promise<Transfer[]> {
  const transfers = await lockTransfers(transaction, Object.keys(submissionById));
  const unpaidTransfers = transfers.filter(({ status }) => status === 'awaiting_payment');
  const names = unpaidTransfers.map(({ domainName }) => domainName);
  const conflicts = await findTransferConflicts(transaction, userId, names);
  const updatedTransfers = await updateTransfers(
    context,
    transaction,
    unpaidTransfers.map((transfer) => {
      const reason = conflicts.get(transfer.domainName) ?? null;
      const { orderItemId, renewalPriceMinor } = submissionById[transfer.id] ?? transfer;
      return {
        transfer,
        status: reason ? 'rejected' : 'requested',
        reason,
        orderItemId,
        renewalPriceMinor,
      };
    }),
  );
  return [...transfers, ...updatedTransfers].filter(({ status }) => status === 'requested');
}

/** Tells our own request from an earlier transfer of the same name. */
function isResultOfRequest(
  { direction, status, actionAt }: TransferInfo,
  requestedAt: Date,
): boolean {
  const isRecent = !actionAt || actionAt >= subHours(requestedAt, MAX_CLOCK_SKEW_HOURS);
  return direction === 'in' && (status === 'pending' || (status === 'completed' && isRecent));
}

/** Returns null only if the registry confirms that it has no earlier request of ours. */
async function findRequest(
  { registry }: Context,
  { domainName, statusChangedAt }: Transfer,
  options: CallOptions,
): Promise<RequestResult | null> {
  const latest = await registry.getTransfer(domainName, options);
  const isOurs = latest.ok && isResultOfRequest(latest.transfer, statusChangedAt);
  return isOurs || isTransientFailure(latest) ? latest : null;
}

async function requestTransfer(
  context: Context,
  transfer: Transfer,
  { isRetry, ...options }: SubmissionOptions & { maxTotalMinor?: number },
): Promise<RequestResult> {
  const earlierResult = isRetry ? await findRequest(context, transfer, options) : null;
  if (earlierResult) return earlierResult;
  if (!transfer.authCodeCiphertext) throw new Error(`Transfer ${transfer.id} has no auth code`);
  const authCode = context.encryption.decrypt(transfer.authCodeCiphertext);
  const result = await context.registry.transfer(transfer.domainName, authCode, options);
  if (!isRetry || result.ok || isTransientFailure(result)) return result;
  // An earlier request that timed out can complete after the look-up above.
  return (await findRequest(context, transfer, options)) ?? result;
}

async function recordResults(
  context: Context,
  transaction: Transaction,
  userId: string,
  resultById: Map<string, RequestResult>,
): Promise<void> {
  const acceptances: TransferUpdate[] = [];
  const refusals: TransferFailure[] = [];
  const decidedNames: string[] = [];
  for (const transfer of await lockTransfers(transaction, [...resultById.keys()])) {
    const result = resultById.get(transfer.id);
    if (transfer.status !== 'requested' || !result || isTransientFailure(result)) continue;
    if (!result.ok) {
      refusals.push({ transfer, status: 'rejected', reason: result.error.message });
      continue;
    }
    const { status, otherRegistrar, actionAt } = result.transfer;
    acceptances.push({
      transfer,
      status: 'pending_approval',
      otherRegistrar,
      autoApprovesAt: actionAt,
    });
    if (status !== 'pending') decidedNames.push(transfer.domainName);
  }

  const acceptedTransfers = acceptances.map(({ transfer }) => transfer);
  const domainIds = await insertIncomingDomains(context, transaction, userId, acceptedTransfers);
  await updateTransfers(
    context,
    transaction,
    acceptances.map((update) => ({
      ...update,
      domainId: domainIds.get(update.transfer.domainName),
    })),
  );
  await failTransfers(context, transaction, refusals);
  if (decidedNames.length > 0)
    await syncTransfersInTask.enqueue(transaction, { names: decidedNames });
}

/**
 * Sends one user's paid transfers to the registry. Call it outside a transaction, and again with
 * `isRetry` for each transfer that stays `requested`.
 */
export async function submitTransfers(
  context: Context,
  userId: string,
  submissions: readonly Submission[],
  options: SubmissionOptions,
): Promise<void> {
  const submissionById = keyBy(submissions, (submission) => submission.id);
  const transfers = await context.database.runAsSystem((transaction) =>
    recordIntent(context, transaction, userId, submissionById),
  );
  const results = await Promise.all(
    transfers.map(async (transfer) => {
      const maxTotalMinor = submissionById[transfer.id]?.maxTotalMinor;
      return [
        transfer.id,
        await requestTransfer(context, transfer, { ...options, maxTotalMinor }),
      ] as const;
    }),
  );
  await context.database.runAsSystem((transaction) =>
    recordResults(context, transaction, userId, new Map(results)),
  );
}
