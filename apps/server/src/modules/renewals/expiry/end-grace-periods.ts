import type { Context } from '../../../infrastructure/context';
import { BACKGROUND_CALL } from '../../../interfaces/registry';
import type { Domain } from '../../domains/domain';
import { isTransientFailure } from '../../domains/registry-results';
import { releaseDomains, reserveDomains, type Reservation } from '../../domains/reservations';
import { isDeleted, isRenewedElsewhere } from '../reconciliation/compare-domain';
import type { RenewalCycle } from '../renewal-cycles';
import { reconcileNamesTask } from '../tasks';
import { lapseDomains } from './lapse-domains';
import { lockUnchangedDomains } from './lock-unchanged-domains';

function createReservation({ id }: Domain): Reservation {
  return { domainId: id, kind: 'renewal', ownerKey: `expiry:${id}` };
}

/** A deletion is costly to undo, so the registry must first confirm that the name is unrenewed. */
async function deleteAtRegistry(
  context: Context,
  domain: Domain,
): Promise<'deleted' | 'differs' | 'unknown'> {
  const { registry } = context;
  const info = await registry.getDomainInfo(domain.name, BACKGROUND_CALL);
  if (isTransientFailure(info)) return 'unknown';
  if (!info.ok || info.domain.transferPending || isRenewedElsewhere(context, domain, info.domain))
    return 'differs';
  // A provider without a delete command starts redemption on its own.
  if (isDeleted(info.domain) || !registry.getCapabilities(domain.tld).supportsDelete)
    return 'deleted';

  const result = await registry.deleteDomain(domain.name, BACKGROUND_CALL);
  if (result.ok) return 'deleted';
  if (!isTransientFailure(result)) {
    context.reportError(
      new Error(`deleteDomain failed for ${domain.name} with ${result.error.code}`),
      { module: 'renewals' },
    );
  }
  return 'unknown';
}

/** Starts redemption for one batch. A domain with an unknown outcome stays due for the next run. */
export async function endGracePeriods(
  context: Context,
  cycles: readonly RenewalCycle[],
): Promise<void> {
  const domains = await context.database.runAsSystem(async (transaction) => {
    const dueDomains = await lockUnchangedDomains(transaction, cycles);
    const reservedIds = await reserveDomains(transaction, dueDomains.map(createReservation));
    return dueDomains.filter(({ id }) => reservedIds.has(id));
  });
  const outcomes = await Promise.all(domains.map((domain) => deleteAtRegistry(context, domain)));

  await context.database.runAsSystem(async (transaction) => {
    const releasedIds = await releaseDomains(transaction, domains.map(createReservation));
    const deletedDomains = domains.filter(
      ({ id }, index) => outcomes[index] === 'deleted' && releasedIds.has(id),
    );
    await lapseDomains(context, transaction, deletedDomains, 'redemption');
    const names = domains
      .filter((_, index) => outcomes[index] === 'differs')
      .map(({ name }) => name);
    if (names.length > 0) await reconcileNamesTask.enqueue(transaction, { names });
  });
}
