import {
  getMinimumDurationSeconds,
  type ItemRateLimit,
} from '@domain-manager/core/bulk/estimate-duration';
import { subHours } from 'date-fns';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema.generated';
import { ProblemError } from '../../infrastructure/http/problem';
import { createBatchList, type BatchList } from './batches';

const PLAN_LIFETIME_HOURS = 24;

export const planItemSchema = z.object({
  name: z.string(),
  before: z.string().optional(),
  after: z.string().optional(),
  reason: z.string().optional().describe('Why the domain cannot change.'),
  warning: z.string().optional().describe('A likely mistake; the change still runs.'),
  usage: z.string().optional().describe('What the change would cut off.'),
  included: z.boolean().optional().describe('True if the domain changes although it is in use.'),
});

export interface PlanItem extends z.output<typeof planItemSchema> {
  /** Set if the action would change the domain. */
  domainId?: string;
  isUsageUnknown?: boolean;
}

export interface Plan {
  id: string;
  action: string;
  params: unknown;
  requiresRecentAuthentication: boolean;
  includesAllInUse: boolean;
  rateLimits: ItemRateLimit[];
  items: PlanItem[];
}

export const planCategorySchema = z.enum(['change', 'unchanged', 'refused', 'in_use', 'warning']);

export const CATEGORY_PREDICATES: Record<
  z.output<typeof planCategorySchema>,
  (item: PlanItem) => boolean
> = {
  change: (item) => item.domainId !== undefined && (!item.usage || item.included === true),
  unchanged: (item) => item.domainId === undefined && item.reason === undefined,
  refused: (item) => item.reason !== undefined,
  in_use: (item) => item.usage !== undefined,
  warning: (item) => item.warning !== undefined,
};

export const planSummarySchema = z.object({
  id: z.string(),
  action: z.string(),
  changeCount: z.number(),
  unchangedCount: z.number(),
  excludedCount: z.number().describe('Refused domains, and those in use that are not included.'),
  refusedCount: z.number(),
  inUseCount: z.number(),
  warningCount: z.number(),
  uncheckedCount: z
    .number()
    .describe('Domains that the job looks up in public DNS, and skips if they are in use.'),
  minimumDurationSeconds: z.number().describe("The time that the providers' rate limits impose."),
});

export function summarizePlan({
  id,
  action,
  items,
  includesAllInUse,
  rateLimits,
}: Plan): z.output<typeof planSummarySchema> {
  const countItems = (predicate: (item: PlanItem) => unknown): number =>
    items.filter(predicate).length;
  const changeCount = countItems(CATEGORY_PREDICATES.change);
  const unchangedCount = countItems(CATEGORY_PREDICATES.unchanged);
  return {
    id,
    action,
    changeCount,
    unchangedCount,
    excludedCount: items.length - changeCount - unchangedCount,
    refusedCount: countItems(CATEGORY_PREDICATES.refused),
    inUseCount: countItems(CATEGORY_PREDICATES.in_use),
    warningCount: countItems(CATEGORY_PREDICATES.warning),
    uncheckedCount: includesAllInUse ? 0 : countItems((item) => item.isUsageUnknown),
    minimumDurationSeconds: getMinimumDurationSeconds(changeCount, rateLimits),
  };
}

/** Returns the columns that follow from `items`. A confirmation copies `batches` to the job. */
export function createItemColumns({ items, includesAllInUse }: Plan): {
  items: string;
  changeCount: number;
  batches: BatchList;
} {
  const targets = items.filter(CATEGORY_PREDICATES.change).map(({ domainId, included }) => ({
    domainId: domainId as string,
    allowsCutOff: includesAllInUse || included,
  }));
  return {
    items: JSON.stringify(items),
    changeCount: targets.length,
    batches: createBatchList(targets),
  };
}

export function createExpiredPlanError(): ProblemError {
  return new ProblemError(404, 'not_found', 'This review has expired. Go back and review again.');
}

/** Selects a plan without its items. */
export function selectPlan(
  transaction: Transaction,
  userId: string,
  planId: string,
): SelectQueryBuilder<DB, 'bulkPlans', Omit<Plan, 'items'>> {
  return transaction
    .selectFrom('bulkPlans')
    .select([
      'id',
      'action',
      'params',
      'requiresRecentAuthentication',
      'includesAllInUse',
      'rateLimits',
    ])
    .where('userId', '=', userId)
    .where('id', '=', planId)
    .$castTo();
}

export function getPlan(transaction: Transaction, userId: string, planId: string): Promise<Plan> {
  return selectPlan(transaction, userId, planId)
    .select('items')
    .$castTo<Plan>()
    .executeTakeFirstOrThrow(createExpiredPlanError);
}

export async function deleteExpiredPlans({ database, clock }: Context): Promise<void> {
  await database.runAsSystem((transaction) =>
    transaction
      .deleteFrom('bulkPlans')
      .where('createdAt', '<', subHours(clock.now(), PLAN_LIFETIME_HOURS))
      .execute(),
  );
}
