import { planZoneChange } from '@domain-manager/core/dns/plan-zone-change';
import { OPEN_TRANSFER_STATUSES } from '@domain-manager/core/transfers/transfer-status';
import type { Context } from '../../../infrastructure/context';
import { convertRefusalToProblem } from '../../domains/refusal-problems';
import {
  lockTransfer,
  requireTransferStatus,
  updateTransfers,
  type Transfer,
} from '../transfer-rows';

/** Importing records preselects the switch to our nameservers. */
export function updateDnsPlan(
  context: Context,
  userId: string,
  id: string,
  { zoneRecords, switchNameservers }: Partial<Pick<Transfer, 'zoneRecords' | 'switchNameservers'>>,
): Promise<void> {
  return context.database.runAsUser(userId, async (transaction) => {
    const transfer = await lockTransfer(transaction, userId, id);
    // Once the domain exists, its records are edited like those of any other.
    requireTransferStatus(
      transfer,
      'in',
      zoneRecords ? ['awaiting_payment', 'requested'] : OPEN_TRANSFER_STATUSES,
    );
    const plan =
      zoneRecords &&
      planZoneChange(
        { origin: transfer.domainName, records: [] },
        { removed: [], added: zoneRecords },
      );
    if (plan && !plan.ok) throw convertRefusalToProblem(plan);
    await updateTransfers(context, transaction, [
      {
        transfer,
        zoneRecords: plan ? [...plan.added] : transfer.zoneRecords,
        switchNameservers:
          switchNameservers ?? (plan ? plan.added.length > 0 : transfer.switchNameservers),
      },
    ]);
  });
}
