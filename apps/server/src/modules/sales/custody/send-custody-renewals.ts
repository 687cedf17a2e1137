import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import { BACKGROUND_CALL } from '../../../interfaces/registry';
import { renewDomains } from '../../domains/renew-domains';
import { restoreDomains } from '../../domains/restore-domains';
import { getPollDelayMs } from '../../payments/poll-delay';
import { CUSTODY_SCHEDULE_NAME, sendCustodyRenewalsTask } from '../tasks';

/** Sends each requested renewal to the registry, and repeats those with an unknown outcome. */
export async function sendCustodyRenewals(context: Context): Promise<void> {
  const renewals = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('custodyRenewals')
      .leftJoin('domains', 'domains.id', 'domainId')
      .selectAll('custodyRenewals')
      .select(['domains.name', 'domains.status as domainStatus'])
      .where('custodyRenewals.status', '=', 'requested')
      .orderBy('nextChargeAt')
      .execute(),
  );
  for (const { id, saleId, name, domainStatus, amountMinor, nextChargeAt, ...term } of renewals) {
    const item = { ...term, ownerKey: `custody-renewal:${id}`, maxTotalMinor: amountMinor };
    const extendDomains = domainStatus === 'redemption' ? restoreDomains : renewDomains;
    const [result] = await extendDomains(context, [item], BACKGROUND_CALL);
    if (result?.outcome === 'failed' && result.code !== 'already_renewed')
      context.reportError(new Error(`Renewal of ${name} failed: ${result.code}`), { saleId });

    await context.database.runAsSystem(async (transaction) => {
      const isRequested = sql<boolean>`id = ${id} AND status = 'requested'`;
      if (result?.outcome === 'ok') {
        await transaction
          .updateTable('custodyRenewals')
          .set({ status: 'unbilled' })
          .where(isRequested)
          .execute();
      } else if (result?.outcome === 'failed') {
        // The schedule's next run quotes the renewal and requests it again.
        await transaction.deleteFrom('custodyRenewals').where(isRequested).execute();
      } else {
        // The renewal's reservation blocks a claim, so this cannot wait for the schedule.
        await sendCustodyRenewalsTask.enqueue(
          transaction,
          {},
          {
            key: 'send-custody-renewals',
            queueName: CUSTODY_SCHEDULE_NAME,
            delayMs: getPollDelayMs(nextChargeAt, context.clock.now()),
          },
        );
      }
    });
  }
}
