import { formatMoney } from '@domain-manager/core/money/format-money';
import { calculateItemTotal } from '@domain-manager/core/pricing/calculate-total';
import { addDays, subDays } from 'date-fns';
import type { Context } from '../../../infrastructure/context';
import type { DomainInfo, RegisterOptions, RegistryFailure } from '../../../interfaces/registry';
import { isTransientFailure } from '../../domains/registry-results';
import { quoteNames } from '../../tlds/quote-names';
import type { ItemOutcome, OrderItem, PaidItemBatch } from '../item-kind';

export type Registration =
  Exclude<ItemOutcome, { status: 'delivered' }> | { status: 'delivered'; info: DomainInfo };

function convertInfo(info: DomainInfo): Registration {
  return info.phase === 'pending_create' ? { status: 'pending' } : { status: 'delivered', info };
}

/** Returns null only if the registry confirms that no earlier attempt registered the name. */
async function findRegistration(
  context: Context,
  { priority, orderedAt }: PaidItemBatch,
  name: string,
): Promise<Registration | null> {
  const result = await context.registry.getDomainInfo(name, { priority });
  // An older name was in our registrar account before the order. The day allows for clock skew.
  if (result.ok)
    return result.domain.registeredAt < subDays(orderedAt, 1) ? null : convertInfo(result.domain);
  return result.error.code === 'not_found' || result.error.code === 'not_sponsored'
    ? null
    : { status: 'pending' };
}

/** Adds the new price to the refusal of a name whose price rose after its quote. */
async function convertRefusal(
  context: Context,
  { name, tld, years, totalMinor }: OrderItem,
  { code, message }: RegistryFailure['error'],
): Promise<Registration> {
  const failure = { status: 'failed', message } as const;
  if (code !== 'price_exceeded') return failure;
  const [quote] = await quoteNames(context, [{ name, tld, years, kind: 'register' }]);
  if (!quote?.ok) return failure;
  const newTotalMinor = calculateItemTotal({ ...quote, years });
  return {
    ...failure,
    newTotalMinor,
    message: `Its price rose from ${formatMoney(totalMinor, quote.currency)} to ${formatMoney(newTotalMinor, quote.currency)}.`,
  };
}

/** Registers `item` unless an earlier attempt did. Gives up one day after the order. */
export async function registerName(
  context: Context,
  batch: PaidItemBatch,
  item: OrderItem,
  options: RegisterOptions,
): Promise<Registration> {
  if (batch.isRetry) {
    const registration = await findRegistration(context, batch, item.name);
    if (registration) return registration;
    if (context.clock.now() > addDays(batch.orderedAt, 1)) {
      return { status: 'failed', message: "The registry didn't respond in time." };
    }
  }
  const result = await context.registry.register(item.name, item.years, {
    ...options,
    priority: batch.priority,
    maxTotalMinor: item.totalMinor,
  });
  if (result.ok) return convertInfo(result.domain);
  if (isTransientFailure(result)) return { status: 'pending' };

  // An earlier request that timed out can complete after the look-up above.
  const lateRegistration = batch.isRetry ? await findRegistration(context, batch, item.name) : null;
  return lateRegistration ?? convertRefusal(context, item, result.error);
}
