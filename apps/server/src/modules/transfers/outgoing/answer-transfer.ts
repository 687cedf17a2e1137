import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { Domain } from '../../domains/domain';
import { getDomain } from '../../domains/read-domains';
import { convertRefusalToProblem } from '../../domains/refusal-problems';
import { updateDomains } from '../../domains/update-domains';
import { createRegistryProblem } from '../create-registry-problem';
import { lockTransfer, requireTransferStatus } from '../transfer-rows';
import { closeTransfersOut } from './close-transfers-out';
import { findTransferRestrictions } from './find-transfer-restrictions';

const REJECTION_REASON =
  "You rejected the transfer. If you didn't ask for it, lock the name and regenerate its auth code.";

async function getRequestedDomain(
  transaction: Transaction,
  userId: string,
  transferId: string,
): Promise<Domain> {
  const transfer = await lockTransfer(transaction, userId, transferId);
  requireTransferStatus(transfer, 'out', ['pending_approval']);
  return getDomain(transaction, userId, transfer.domainName);
}

// After a timeout the transfer stays pending, and reconciliation applies the registry's state.

export async function approveTransfer(
  context: Context,
  userId: string,
  transferId: string,
): Promise<void> {
  const { id, name } = await context.database.runAsUser(userId, async (transaction) => {
    const domain = await getRequestedDomain(transaction, userId, transferId);
    const refusal = (await findTransferRestrictions(context, transaction, [domain])).get(domain.id);
    if (refusal) throw convertRefusalToProblem(refusal);
    return domain;
  });
  const result = await context.registry.approveTransfer(name);
  if (!result.ok) throw createRegistryProblem(result);
  await context.database.runAsSystem((transaction) =>
    updateDomains(context, transaction, [{ id, status: 'transferred_out' }]),
  );
}

export async function rejectTransfer(
  context: Context,
  userId: string,
  transferId: string,
): Promise<void> {
  const { name } = await context.database.runAsUser(userId, (transaction) =>
    getRequestedDomain(transaction, userId, transferId),
  );
  const result = await context.registry.rejectTransfer(name);
  if (!result.ok) throw createRegistryProblem(result);
  await context.database.runAsUser(userId, (transaction) =>
    closeTransfersOut(context, transaction, 'rejected', new Map([[name, REJECTION_REASON]])),
  );
}
