import { addHours, addSeconds } from 'date-fns';
import { chunk, groupBy, pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';
import type { RdapResult } from '../../../interfaces/rdap-client';
import type { Domain } from '../../domains/domain';
import { updateDomains } from '../../domains/update-domains';
import { createNotifications } from '../../notifications/create-notifications';
import { enqueueExternalRefresh } from '../tasks';
import { isTrackedRow, lockTrackedDomains } from '../tracked-domains';
import { createAlerts } from './create-alerts';
import { getChangedFields, type StoredRegistration } from './registration';

const REFRESH_INTERVAL_HOURS = 24;
const FAILURE_RETRY_HOURS = 1;
const BATCH_SIZE = 500;
/** Keeps a large extension from starving the others. */
const BATCH_SIZE_PER_TLD = 100;
const MAX_TARGET_COUNT = 20_000;
const TIME_SLICE_MS = 8000;

type LookupTarget = Pick<Domain, 'id' | 'name'>;

interface Lookup {
  domain: Domain;
  result: RdapResult;
}

/** Returns the last reported value of each fact, by domain id. */
export async function findRegistrations(
  transaction: Transaction,
  domainIds: readonly string[],
): Promise<Map<string, StoredRegistration | null>> {
  const { rows } = await sql<{ domainId: string; registration: StoredRegistration | null }>`
    SELECT domain_id, registration FROM rdap_lookups WHERE domain_id = ANY(${domainIds}::uuid[])
  `.execute(transaction);
  return new Map(rows.map(({ domainId, registration }) => [domainId, registration]));
}

function getNextLookupTime(result: RdapResult, now: Date): Date {
  if (result.outcome === 'rate_limited') return addSeconds(now, result.retryAfterSeconds);
  return addHours(now, result.outcome === 'failed' ? FAILURE_RETRY_HOURS : REFRESH_INTERVAL_HOURS);
}

async function writeLookups(transaction: Transaction, lookups: Lookup[], now: Date): Promise<void> {
  const rows = lookups.map(({ domain, result }) => ({
    domain_id: domain.id,
    user_id: domain.userId,
    outcome: result.outcome,
    next_lookup_at: getNextLookupTime(result, now),
    ...(result.outcome === 'found' && {
      refreshed_at: now,
      registration: pick(result.registration, ['registrar', 'nameservers', 'statuses']),
    }),
  }));
  await sql`
    INSERT INTO rdap_lookups AS existing
    SELECT * FROM json_populate_recordset(NULL::rdap_lookups, ${JSON.stringify(rows)})
    ON CONFLICT (domain_id) DO UPDATE SET
      outcome = excluded.outcome,
      next_lookup_at = excluded.next_lookup_at,
      refreshed_at = coalesce(excluded.refreshed_at, existing.refreshed_at),
      registration = coalesce(
        existing.registration || jsonb_strip_nulls(excluded.registration),
        excluded.registration, existing.registration)
  `.execute(transaction);
}

async function applyLookups(
  context: Context,
  transaction: Transaction,
  lookups: Lookup[],
): Promise<void> {
  const now = context.clock.now();
  const previousById = await findRegistrations(
    transaction,
    lookups.map(({ domain }) => domain.id),
  );
  await writeLookups(transaction, lookups, now);
  const updates = lookups.flatMap(({ domain, result }) => {
    if (result.outcome !== 'found') return [];
    const fields = getChangedFields(domain, result.registration, now);
    return Object.keys(fields).length > 0 ? { ...fields, id: domain.id } : [];
  });
  await updateDomains(context, transaction, updates);
  const alerts = lookups.flatMap(({ domain, result }) =>
    createAlerts(domain, previousById.get(domain.id), result),
  );
  await createNotifications(context, transaction, alerts);
  const userIds = lookups.map(({ domain }) => domain.userId);
  await publishUserEvent(transaction, userIds, { type: 'external-domains' });
}

/** Looks up `targets` outside any transaction, then stores each result. */
export async function refreshDomains(context: Context, targets: LookupTarget[]): Promise<void> {
  const resultById = new Map<string, RdapResult>();
  await Promise.all(
    targets.map(async ({ id, name }) => {
      const result = await context.rdapClient.lookUpDomain(name);
      if (result.outcome === 'failed')
        context.logger.warn({ domainName: name, reason: result.reason }, 'RDAP look-up failed');
      resultById.set(id, result);
    }),
  );
  await context.database.runAsSystem(async (transaction) => {
    const lookups = (await lockTrackedDomains(transaction, targets)).flatMap((domain) => {
      const result = resultById.get(domain.id);
      return result ? { domain, result } : [];
    });
    await applyLookups(context, transaction, lookups);
  });
}

/** Returns the due names, longest waiting first. One scan of all tracked names yields many batches. */
async function listDueBatches(context: Context): Promise<LookupTarget[][]> {
  const { rows } = await context.database.runAsSystem((transaction) =>
    sql<LookupTarget & { rank: number }>`
      SELECT * FROM (
        SELECT id, name,
          row_number() OVER (PARTITION BY tld ORDER BY coalesce(next_lookup_at, updated_at)) AS rank
        FROM domains LEFT JOIN LATERAL (
          SELECT next_lookup_at FROM rdap_lookups WHERE domain_id = id OFFSET 0) AS lookup ON true
        WHERE ${isTrackedRow} AND (next_lookup_at IS NULL OR next_lookup_at <= ${context.clock.now()})
      ) AS due
      ORDER BY rank LIMIT ${MAX_TARGET_COUNT}
    `.execute(transaction),
  );
  const rounds = groupBy(rows, ({ rank }) => Math.ceil(rank / BATCH_SIZE_PER_TLD));
  return Object.values(rounds).flatMap((targets) => chunk(targets, BATCH_SIZE));
}

/** Refreshes due names for one time slice, and enqueues the next slice. */
export async function refreshDueDomains(context: Context): Promise<void> {
  const batches = await listDueBatches(context);
  if (batches.length === 0) return;
  const endTime = performance.now() + TIME_SLICE_MS;
  for (const targets of batches) {
    await refreshDomains(context, targets);
    if (performance.now() > endTime) break;
  }
  await context.database.runAsSystem(enqueueExternalRefresh);
}
