import type { Transaction } from '../../infrastructure/database/database';
import { createItemColumns, getPlan, type Plan } from './plan';

/** Replaces the set of domains in use that the plan changes. `all` also skips the job's look-ups. */
export async function includeInUseDomains(
  transaction: Transaction,
  userId: string,
  planId: string,
  names: string[] | 'all',
): Promise<Plan> {
  const plan = await getPlan(transaction, userId, planId);
  const includesAllInUse = names === 'all';
  const includedNames = new Set(includesAllInUse ? [] : names);
  const items = plan.items.map((item) =>
    item.usage ? { ...item, included: includesAllInUse || includedNames.has(item.name) } : item,
  );
  const updatedPlan = { ...plan, includesAllInUse, items };
  await transaction
    .updateTable('bulkPlans')
    .set({ includesAllInUse, ...createItemColumns(updatedPlan) })
    .where('userId', '=', userId)
    .where('id', '=', planId)
    .execute();
  return updatedPlan;
}
