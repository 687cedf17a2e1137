import { chunk, pick } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Domain, DomainFields } from './domain';
import { runTransitionHooks } from './domain-transitions';
import { findLockableTlds } from './find-lockable-tlds';
import { insertDomains, type NewDomain } from './insert-domains';
import { findDomains } from './read-domains';
import { publishMovedDomainsTask } from './tasks';
import { applyDomainUpdates } from './update-domains';

const TASK_DOMAIN_COUNT = 100;

interface DomainMove {
  domainIds: readonly string[];
  toUserId: string;
  /** What the current holder's list shows afterwards: a record with this status, or nothing. */
  previousRecord: 'sold' | 'transferred_out' | 'remove';
  /** Keeps nameservers, forwarding and DNS records. Otherwise the name starts on our nameservers. */
  keepSettings?: boolean;
  /** Fields of the new rows, such as `status: 'leased'`, `transferHoldUntil` or `autoRenew`. */
  fields?: Partial<DomainFields>;
}

function createSuccessor(
  domain: Domain,
  move: DomainMove,
  locked: boolean,
  acquiredAt: Date,
): NewDomain {
  const hasLapsed = domain.status === 'expired' || domain.status === 'redemption';
  const status = move.fields?.status ?? 'active';
  return {
    ...pick(domain, [
      'name',
      'registeredAt',
      'expiresAt',
      'transferredAt',
      'renewalPriceMinor',
      'suspended',
    ]),
    ...(move.keepSettings &&
      pick(domain, ['nameservers', 'forwardingUrl', 'forwardingType', 'forwardingKeepsPath'])),
    userId: move.toUserId,
    locked,
    acquiredAt,
    underLease: status === 'leased',
    ...move.fields,
    status: hasLapsed ? domain.status : status,
  };
}

/**
 * Gives names to another account and returns its new rows. History, notes, group and contact stay
 * with the old rows. Requires the system scope; the caller checks that the names may leave.
 */
export async function moveDomains(
  context: Context,
  transaction: Transaction,
  move: DomainMove,
): Promise<Domain[]> {
  const status = move.previousRecord === 'sold' ? 'sold' : 'transferred_out';
  const transitions = await applyDomainUpdates(
    context,
    transaction,
    move.domainIds.map((id) => ({ id, status, hidden: move.previousRecord === 'remove' })),
  );
  const heldDomains = transitions
    .map(({ domain }) => domain)
    .filter((domain) => domain.registrar === null && domain.status !== 'transfer_in');
  const lockableTlds = await findLockableTlds(context, transaction, heldDomains);
  const insertedDomains = await insertDomains(
    context,
    transaction,
    heldDomains.map((domain) =>
      createSuccessor(domain, move, lockableTlds.has(domain.tld), context.clock.now()),
    ),
  );
  const successors = await findDomains(
    transaction,
    insertedDomains.map(({ id }) => id),
  );
  if (successors.length !== move.domainIds.length) {
    throw new Error(
      `Only ${successors.length} of ${move.domainIds.length} domainIds hold their name`,
    );
  }

  const successorByName = new Map(successors.map((successor) => [successor.name, successor]));
  await runTransitionHooks(
    context,
    transaction,
    transitions.map((transition) => ({
      ...transition,
      successor: successorByName.get(transition.domain.name),
      keepSettings: move.keepSettings,
    })),
  );
  await publishMovedDomainsTask.enqueueMany(
    transaction,
    chunk(successors, TASK_DOMAIN_COUNT).map((domains) => ({
      payload: { domainIds: domains.map(({ id }) => id) },
      queueName: 'publish-moved-domains',
    })),
  );
  return successors;
}
