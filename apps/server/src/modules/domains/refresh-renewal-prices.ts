import { zip } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Domain } from './domain';
import { updateDomains } from './update-domains';

/** Stores the registry's current renewal price of each premium domain. Call it outside a transaction. */
export async function refreshRenewalPrices(
  context: Context,
  domains: readonly Domain[],
): Promise<void> {
  if (domains.length === 0) return;
  const checks = await context.registry.checkDomains(
    domains.map(({ name }) => name),
    { priority: 'background', quoteRegistered: true },
  );
  const updates = zip(domains, checks).flatMap(([{ id }, { premium, renewPrice }]) =>
    premium && renewPrice !== null ? { id, renewalPriceMinor: renewPrice } : [],
  );
  await context.database.runAsSystem((transaction) => updateDomains(context, transaction, updates));
}
