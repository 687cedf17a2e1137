import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { RegistryCall, RegistryResult } from '../../interfaces/registry';
import type { Domain } from './domain';
import { lockDomains } from './read-domains';
import { refreshRenewalPrices } from './refresh-renewal-prices';
import { isTransientFailure } from './registry-results';
import { findReservations, releaseDomains, reserveDomains, type Reservation } from './reservations';
import type { Refusal } from './restrictions';
import { updateDomains } from './update-domains';

export interface RegistrationItem {
  domainId: string;
  /** Identifies the purchase, such as `order-item:<id>`. Repeating it never buys a second term. */
  ownerKey: string;
  maxTotalMinor?: number;
}

/** After `pending`, call again with the same item: the domain can still be reserved for it. */
export type RegistrationResult =
  { outcome: 'ok'; expiresAt: Date } | { outcome: 'pending' } | ({ outcome: 'failed' } & Refusal);

interface RegistrationOperation<Item> {
  /** Checks the first attempt. A later one may already have reached the registry. */
  getRestriction(domain: Domain, item: Item): Refusal | undefined;
  callRegistry(domain: Domain, item: Item, isRetry: boolean): RegistryCall<{ expiresAt: Date }>;
}

type Step = RegistrationResult | { outcome: 'call'; domain: Domain; isRetry: boolean };

function chooseStep<Item extends RegistrationItem>(
  operation: RegistrationOperation<Item>,
  item: Item,
  domain: Domain | undefined,
  reservation: Reservation | undefined,
): Step {
  if (!domain)
    return { outcome: 'failed', code: 'not_found', message: "We couldn't find this domain." };
  if (domain.renewalKey === item.ownerKey && domain.expiresAt) {
    return { outcome: 'ok', expiresAt: domain.expiresAt };
  }
  if (reservation?.ownerKey === item.ownerKey) return { outcome: 'call', domain, isRetry: true };
  const restriction = operation.getRestriction(domain, item);
  if (restriction) return { outcome: 'failed', ...restriction };
  return reservation ? { outcome: 'pending' } : { outcome: 'call', domain, isRetry: false };
}

async function reserveItems<Item extends RegistrationItem>(
  transaction: Transaction,
  operation: RegistrationOperation<Item>,
  items: readonly Item[],
): Promise<{ item: Item; step: Step }[]> {
  const domainIds = items.map(({ domainId }) => domainId);
  const domainById = new Map(
    (await lockDomains(transaction, domainIds)).map((row) => [row.id, row]),
  );
  const reservations = await findReservations(transaction, domainIds);
  const newReservations: Reservation[] = [];
  const steps = items.map((item) => {
    const { domainId, ownerKey } = item;
    const step = chooseStep(operation, item, domainById.get(domainId), reservations.get(domainId));
    if (step.outcome === 'call' && !step.isRetry) {
      const reservation = { domainId, ownerKey, kind: 'renewal' } as const;
      // A second item for the same domain must wait for this one.
      reservations.set(domainId, reservation);
      newReservations.push(reservation);
    }
    return { item, step };
  });
  await reserveDomains(transaction, newReservations);
  return steps;
}

function convertResult(result: RegistryResult<{ expiresAt: Date }>): RegistrationResult {
  if (result.ok) return { outcome: 'ok', expiresAt: result.expiresAt };
  return isTransientFailure(result)
    ? { outcome: 'pending' }
    : { outcome: 'failed', ...result.error };
}

/** Reserves the domains, calls the registry and stores the new expiry. Results follow `items`. */
export async function extendRegistrations<Item extends RegistrationItem>(
  context: Context,
  items: readonly Item[],
  operation: RegistrationOperation<Item>,
): Promise<RegistrationResult[]> {
  if (items.length === 0) return [];
  const steps = await context.database.runAsSystem((transaction) =>
    reserveItems(transaction, operation, items),
  );
  const attempts = await Promise.all(
    steps.map(async ({ item, step }) => ({
      item,
      step,
      result:
        step.outcome === 'call'
          ? convertResult(await operation.callRegistry(step.domain, item, step.isRetry))
          : step,
    })),
  );
  // With its stored price, every later attempt would fail too, and the name would lapse.
  await refreshRenewalPrices(
    context,
    attempts.flatMap(({ step, result }) =>
      step.outcome === 'call' && result.outcome === 'failed' && result.code === 'price_exceeded'
        ? step.domain
        : [],
    ),
  );

  await context.database.runAsSystem(async (transaction) => {
    const settled = attempts.filter(({ result }) => result.outcome !== 'pending');
    const releasedIds = await releaseDomains(
      transaction,
      settled.map(({ item }) => item),
    );
    const now = context.clock.now();
    await updateDomains(
      context,
      transaction,
      settled.flatMap(({ item, result }) => {
        if (result.outcome !== 'ok' || !releasedIds.has(item.domainId)) return [];
        const { expiresAt } = result;
        const status = expiresAt > now ? 'active' : 'expired';
        return { id: item.domainId, expiresAt, status, renewalKey: item.ownerKey };
      }),
    );
  });
  return attempts.map(({ result }) => result);
}
