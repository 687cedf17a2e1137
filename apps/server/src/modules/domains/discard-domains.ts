import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { restorePredecessors } from './insert-domains';
import { findDomains } from './read-domains';
import { updateDomains } from './update-domains';

/** Takes back `insertDomains`, after a failed registration or transfer, or to stop tracking a name. */
export async function discardDomains(
  context: Context,
  transaction: Transaction,
  domainIds: readonly string[],
): Promise<void> {
  const domains = (await findDomains(transaction, domainIds)).filter(
    ({ hidden, leftAt }) => !hidden && leftAt === null,
  );
  await updateDomains(
    context,
    transaction,
    domains.map(({ id }) => ({ id, status: 'released', hidden: true, leftAt: null })),
  );
  await restorePredecessors(
    transaction,
    domains.flatMap(({ predecessorId }) => predecessorId ?? []),
  );
}
