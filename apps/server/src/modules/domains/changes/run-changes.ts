import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { recordHistory } from '../record-history';
import { releaseDomains, reserveDomains, type Reservation } from '../reservations';
import {
  BUSY_REFUSAL,
  MAX_ATTEMPT_COUNT,
  type ChangeRequest,
  type ChangeResult,
  type ChangeTarget,
} from './change-request';
import { getDomainAction, type ChangeScope } from './domain-action';
import { limitJobTransactions } from './limit-job-transactions';
import { TRANSFER_REFUSAL } from './plan-changes';
import { NOT_OWNED_REFUSAL, prepareChanges, type PreparedChanges } from './prepare-changes';
import { sendChanges, TIMEOUT_REFUSAL } from './send-changes';

interface RunOptions {
  /** Counts this attempt. At MAX_ATTEMPT_COUNT, `busy` and `pending` become refusals. */
  attemptCount: number;
  /** Runs in the transaction that reserves domains, before any registry call. */
  recordIntent?(transaction: Transaction): Promise<void>;
  /** Runs in the transaction that applies the changes. It must schedule the `pending` results. */
  recordResults(transaction: Transaction, results: ChangeResult[]): Promise<void>;
}

/**
 * Runs an action on one batch, in a constant number of statements. Changes that stay in our
 * database take one transaction. Others reserve their domains, call the registry and then commit.
 */
export async function runChanges(
  context: Context,
  request: ChangeRequest,
  targets: readonly ChangeTarget[],
  options: RunOptions,
): Promise<ChangeResult[]> {
  const { userId, actor, jobId, ownerKey } = request;
  const action = getDomainAction(context, request.actionName);
  const isLastAttempt = options.attemptCount >= MAX_ATTEMPT_COUNT;

  function runInScope<Result>(callback: (scope: ChangeScope) => Promise<Result>): Promise<Result> {
    const runTransaction = (): Promise<Result> =>
      context.database.runAsUser(userId, (transaction) =>
        callback({ context, transaction, userId, actor, jobId }),
      );
    return jobId === null ? runTransaction() : limitJobTransactions(context, runTransaction);
  }

  function createReservations(domainIds: Iterable<string>): Reservation[] {
    return [...domainIds].map((domainId) => ({ domainId, ownerKey, kind: 'change' }));
  }

  async function commitChanges(
    scope: ChangeScope,
    prepared: PreparedChanges,
  ): Promise<ChangeResult[]> {
    const changedResults = prepared.changes.map(({ domain, before, after }) => ({
      outcome: 'changed' as const,
      domainId: domain.id,
      before,
      after,
    }));
    const entries = changedResults.map(({ domainId, before, after }) => ({
      domainId,
      before,
      after,
    }));
    const results: ChangeResult[] = [
      ...changedResults,
      ...prepared.results.map((result) =>
        result.outcome === 'busy' && isLastAttempt
          ? { ...result, outcome: 'refused' as const, ...BUSY_REFUSAL }
          : result,
      ),
    ];
    await Promise.all([
      entries.length > 0 && action.applyChanges(scope, prepared.changes, prepared.state),
      recordHistory(scope, entries, { userId, action: action.name }),
      options.recordResults(scope.transaction, results),
    ]);
    return results;
  }

  const intent = await runInScope(async (scope) => {
    const prepared = await prepareChanges(scope, action, request, targets);
    const changedIds = prepared.changes.map(({ domain }) => domain.id);
    const isLocal = !prepared.changes.some(
      (change) => change.isUsageUnknown || action.createRegistryCall?.(change, prepared.state),
    );
    const obsoleteIds = [...prepared.resumedIds].filter(
      (id) => isLocal || !changedIds.includes(id),
    );
    await releaseDomains(scope.transaction, createReservations(obsoleteIds));
    if (isLocal) return { results: await commitChanges(scope, prepared) };
    const reservedIds = await reserveDomains(scope.transaction, createReservations(changedIds));
    for (const domainId of changedIds.filter((id) => !reservedIds.has(id))) {
      prepared.results.push({ domainId, outcome: 'refused', ...TRANSFER_REFUSAL });
    }
    prepared.changes = prepared.changes.filter(({ domain }) => reservedIds.has(domain.id));
    await options.recordIntent?.(scope.transaction);
    return { prepared };
  });
  if (intent.results) return intent.results;

  const { prepared } = intent;
  const priority = jobId === null ? 'interactive' : 'background';
  const refusalById = await sendChanges(context, action, prepared, { priority });
  const isPending = (domainId: string): boolean =>
    refusalById.get(domainId) === TIMEOUT_REFUSAL && !isLastAttempt;

  return runInScope(async (scope) => {
    const settledIds = prepared.changes
      .map(({ domain }) => domain.id)
      .filter((id) => !isPending(id));
    // A name that left the account during the call has lost its reservation.
    const releasedIds = await releaseDomains(scope.transaction, createReservations(settledIds));
    const settled: PreparedChanges = { ...prepared, changes: [], results: [...prepared.results] };
    for (const change of prepared.changes) {
      const domainId = change.domain.id;
      const refusal = releasedIds.has(domainId) ? refusalById.get(domainId) : NOT_OWNED_REFUSAL;
      if (isPending(domainId)) settled.results.push({ domainId, outcome: 'pending' });
      else if (refusal) settled.results.push({ domainId, outcome: 'refused', ...refusal });
      else settled.changes.push(change);
    }
    return commitChanges(scope, settled);
  });
}
