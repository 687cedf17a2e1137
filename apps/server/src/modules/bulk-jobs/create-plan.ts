import { randomUUID } from 'node:crypto';
import type { ItemRateLimit } from '@domain-manager/core/bulk/estimate-duration';
import { chunk, groupBy, mapAsync, memoize } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import {
  getDomainAction,
  parseActionParams,
  type ChangeScope,
  type DomainAction,
} from '../domains/changes/domain-action';
import {
  planChanges,
  requiresRecentAuthentication,
  type DomainPlan,
} from '../domains/changes/plan-changes';
import { createPreviewScope } from '../domains/changes/preview-scope';
import { findReservations } from '../domains/reservations';
import { createItemColumns, type Plan, type PlanItem } from './plan';
import { listSelectedNames, resolveNames, type Selection } from '../domains/resolve-selection';

const MAX_TEXT_LENGTH = 300;
const PART_SIZE = 500;
const CONCURRENT_PART_COUNT = 3;
/** Bounds the storage that one user's previews can take. */
const MAX_STORED_PLAN_COUNT = 100;

function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${text.slice(0, MAX_TEXT_LENGTH).replace(/\p{Surrogate}$/u, '')}…`;
}

function createPlanItem(action: DomainAction, plan: DomainPlan): PlanItem {
  const { id: domainId, name } = plan.domain;
  if (plan.outcome === 'unchanged') return { name };
  if (plan.outcome === 'refused') return { name, reason: plan.message };
  return {
    name,
    domainId,
    before: truncateText(action.describeValue(plan.before)),
    after: truncateText(action.describeValue(plan.after)),
    warning: plan.warning,
    usage: plan.cutsOff,
    isUsageUnknown: plan.isUsageUnknown || undefined,
  };
}

function createRefusedItems(reasonByEntry: Map<string, string>): PlanItem[] {
  return [...reasonByEntry].map(([entry, reason]) => ({ name: truncateText(entry), reason }));
}

interface PreviewPart {
  items: PlanItem[];
  /** The extension of each domain whose change needs a registry call. */
  calledTlds: string[];
  requiresRecentAuthentication: boolean;
}

async function previewNames(
  scope: ChangeScope,
  action: DomainAction,
  params: unknown,
  names: string[],
): Promise<PreviewPart> {
  const { domains, reasonByEntry } = await resolveNames(scope.transaction, scope.userId, names);
  const reservations = action.ignoresReservations
    ? undefined
    : await findReservations(
        scope.transaction,
        domains.map(({ id }) => id),
      );
  const inputs = domains.map((domain) => ({ domain, reservation: reservations?.get(domain.id) }));
  const { plans, state } = await planChanges(scope, action, params, inputs);
  return {
    items: [
      ...plans.map((plan) => createPlanItem(action, plan)),
      ...createRefusedItems(reasonByEntry),
    ],
    calledTlds: plans
      .filter((plan) => plan.outcome === 'change' && action.createRegistryCall?.(plan, state))
      .map(({ domain }) => domain.tld),
    requiresRecentAuthentication: requiresRecentAuthentication(plans),
  };
}

/** Scales each provider's limits by its share of the changes. */
function getItemRateLimits(
  context: Context,
  items: PlanItem[],
  calledTlds: string[],
): ItemRateLimit[] {
  const getCapabilities = memoize((tld: string) => context.registry.getCapabilities(tld));
  const changeCount = items.filter(({ domainId }) => domainId).length;
  const calls = calledTlds.map((tld) => getCapabilities(tld));
  return Object.values(groupBy(calls, ({ provider }) => provider ?? '')).flatMap((providerCalls) =>
    (providerCalls[0]?.rateLimits ?? []).map(({ commandCount, intervalSeconds }) => ({
      itemCount: (commandCount * changeCount) / providerCalls.length,
      intervalSeconds,
    })),
  );
}

async function insertPlan(
  context: Context,
  transaction: Transaction,
  userId: string,
  plan: Plan,
): Promise<void> {
  const olderPlanIds = transaction
    .selectFrom('bulkPlans')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .offset(MAX_STORED_PLAN_COUNT - 1);
  await transaction
    .deleteFrom('bulkPlans')
    .where('userId', '=', userId)
    .where('id', 'in', olderPlanIds)
    .execute();
  await transaction
    .insertInto('bulkPlans')
    .values({
      ...plan,
      userId,
      createdAt: context.clock.now(),
      params: JSON.stringify(plan.params),
      rateLimits: JSON.stringify(plan.rateLimits),
      ...createItemColumns(plan),
    })
    .execute();
}

/**
 * Freezes a selection and previews the action on it. No domain changes. Each part has its own
 * transaction, so PostgreSQL reads several at once and only their rows are in memory.
 */
export async function createPlan(
  context: Context,
  request: FastifyRequest,
  body: { selection: Selection; action: string; params: unknown },
): Promise<Plan> {
  const { userId } = request;
  const { database } = context;
  const action = getDomainAction(context, body.action);
  const params = parseActionParams(action, body.params);

  const { names, reasonByEntry } = await database.runAsUser(userId, (transaction) =>
    listSelectedNames(transaction, userId, body.selection),
  );
  const parts = await mapAsync(
    chunk(names, PART_SIZE),
    (partNames) =>
      database.runAsUser(userId, (transaction) =>
        previewNames(createPreviewScope(context, transaction, request), action, params, partNames),
      ),
    { concurrency: CONCURRENT_PART_COUNT },
  );
  const items = parts.flatMap((part) => part.items);
  const calledTlds = parts.flatMap((part) => part.calledTlds);
  const plan: Plan = {
    id: randomUUID(),
    action: action.name,
    params,
    requiresRecentAuthentication: parts.some((part) => part.requiresRecentAuthentication),
    includesAllInUse: false,
    rateLimits: getItemRateLimits(context, items, calledTlds),
    items: [...createRefusedItems(reasonByEntry), ...items],
  };
  await database.runAsUser(userId, (transaction) => insertPlan(context, transaction, userId, plan));
  return plan;
}
