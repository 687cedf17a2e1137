import { REGISTERED_DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { matchAny } from '../../../infrastructure/match-any';
import { hideFromPlanner } from '../../../infrastructure/database/hide-from-planner';
import type { Domain, DomainQuery } from '../../domains/domain';
import { reconcileAccountTask, reconcileNamesTask } from '../tasks';
import { reconcileDomains } from './reconcile-domains';

const BATCH_SIZE = 100;
const RETRY_DELAY_MS = 60_000;

function selectHeldDomains(transaction: Transaction): DomainQuery<Domain> {
  return transaction
    .selectFrom('domains')
    .selectAll()
    .where('registrar', 'is', null)
    .where('status', 'in', REGISTERED_DOMAIN_STATUSES);
}

/** One serial queue keeps the daily pass to one batch of registry calls at a time. */
function enqueueBatches(
  transaction: Transaction,
  payloads: { userId: string; afterName: string }[],
): Promise<void> {
  return reconcileAccountTask.enqueueMany(
    transaction,
    payloads.map((payload) => ({
      payload,
      key: `reconcile:${payload.userId}:${payload.afterName}`,
      queueName: 'reconciliation',
      priority: 1,
    })),
  );
}

/** Starts a pass for each account with domains whose last one, or whose creation, was a day ago. */
export function enqueueDueReconciliations(context: Context): Promise<void> {
  const now = context.clock.now();
  return context.database.runAsSystem(async (transaction) => {
    const { rows } = await sql<{ userId: string }>`
      WITH due AS (
        INSERT INTO reconciliations (user_id, started_at)
        SELECT users.id, ${now} FROM users LEFT JOIN reconciliations ON user_id = users.id
        WHERE coalesce(started_at, users.created_at) <= ${addUtcDays(now, -1)}
        ON CONFLICT (user_id) DO UPDATE SET started_at = excluded.started_at
        RETURNING user_id
      )
      SELECT user_id FROM due
      WHERE EXISTS (SELECT FROM domains WHERE user_id = due.user_id AND NOT hidden AND registrar IS NULL)
    `.execute(transaction);
    await enqueueBatches(
      transaction,
      rows.map(({ userId }) => ({ userId, afterName: '' })),
    );
  });
}

export async function reconcileAccount(
  context: Context,
  { userId, afterName }: { userId: string; afterName: string },
): Promise<void> {
  const domains = await context.database.runAsUser(userId, (transaction) =>
    selectHeldDomains(transaction)
      .where('userId', '=', hideFromPlanner(userId))
      .where(sql<boolean>`NOT hidden`)
      .where('name', '>', afterName)
      .orderBy('name')
      .limit(BATCH_SIZE)
      .execute(),
  );
  if (domains.length === 0) return;
  await reconcileDomains(context, domains);
  const lastName = domains[BATCH_SIZE - 1]?.name;
  if (!lastName) return;
  await context.database.runAsSystem((transaction) =>
    enqueueBatches(transaction, [{ userId, afterName: lastName }]),
  );
}

/** Repeats until every name has been reconciled. */
export async function reconcileNames(
  context: Context,
  { names }: { names: string[] },
): Promise<void> {
  const domains = await context.database.runAsSystem((transaction) =>
    selectHeldDomains(transaction).where('name', '=', matchAny(names)).execute(),
  );
  if (domains.length === 0) return;
  const skippedNames = await reconcileDomains(context, domains);
  if (skippedNames.length === 0) return;
  await context.database.runAsSystem((transaction) =>
    reconcileNamesTask.enqueue(transaction, { names: skippedNames }, { delayMs: RETRY_DELAY_MS }),
  );
}
