import { pick } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { DomainInfo } from '../../../interfaces/registry';
import { enqueueRegistrantUpdates } from '../../contacts/tasks';
import { setLockAction } from '../../domains/actions/set-lock';
import { setNameserversAction } from '../../domains/actions/set-nameservers';
import { getDefaultNameservers } from '../../domains/our-nameservers';
import { updateDomains } from '../../domains/update-domains';
import { createNotifications } from '../../notifications/create-notifications';
import { createTransferEvent } from '../create-transfer-event';
import { updateTransfers, type Transfer } from '../transfer-rows';
import { enqueueAction, enqueueArrivalTasks } from './configure-domains';

export interface TransferCompletion {
  /** Locked and `pending_approval`. */
  transfer: Transfer;
  status: 'completed';
  domainId: string;
  info: DomainInfo;
  /** True if the name has DS records, or they could not be read. */
  mayBeSigned: boolean;
}

function describeNameservers({ transfer, mayBeSigned }: TransferCompletion): string {
  if (!transfer.switchNameservers) {
    return 'It keeps its nameservers. If your old registrar hosted its DNS, move the records here before that service ends.';
  }
  return mayBeSigned
    ? 'It keeps its nameservers, because it uses DNSSEC and would stop working on ours. Remove its DS records, then switch.'
    : "We're switching it to our nameservers and the DNS records that you have here.";
}

/** Activates the domains, then locks them and sets their registrant and chosen nameservers. */
export async function completeTransfers(
  context: Context,
  transaction: Transaction,
  completions: TransferCompletion[],
): Promise<void> {
  await updateTransfers(
    context,
    transaction,
    completions.map(({ transfer, status }) => ({ transfer, status, zoneRecords: [] })),
  );
  await updateDomains(
    context,
    transaction,
    completions.map(({ domainId, info }) => ({
      ...pick(info, ['registeredAt', 'expiresAt', 'nameservers', 'locked']),
      id: domainId,
      status: 'active',
      transferredAt: info.transferredAt ?? context.clock.now(),
    })),
  );

  await enqueueRegistrantUpdates(
    transaction,
    completions.map(({ domainId }) => domainId),
  );
  await enqueueAction(transaction, completions, {
    actionName: setLockAction.name,
    params: { locked: true },
  });
  await enqueueAction(
    transaction,
    completions.filter(({ transfer, mayBeSigned }) => transfer.switchNameservers && !mayBeSigned),
    {
      actionName: setNameserversAction.name,
      params: { nameservers: getDefaultNameservers(context) },
    },
  );
  await enqueueArrivalTasks(
    transaction,
    completions.map(({ transfer }) => transfer.domainName),
  );
  await createNotifications(
    context,
    transaction,
    completions.map((completion) =>
      createTransferEvent(completion.transfer, {
        title: '{name} has arrived',
        digestTitle: '{count} names have arrived',
        body: describeNameservers(completion),
      }),
    ),
  );
}
