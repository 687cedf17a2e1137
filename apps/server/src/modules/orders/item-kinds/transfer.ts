import { keyBy } from 'es-toolkit';
import { matchAny } from '../../../infrastructure/match-any';
import { quoteTransfers } from '../../transfers/incoming/quote-transfers';
import { submitTransfers } from '../../transfers/incoming/submit-transfers';
import { lockTransfers, type Transfer } from '../../transfers/transfer-rows';
import type { ItemKind, ItemOutcome } from '../item-kind';

interface TransferData {
  transferId: string;
  renewalPriceMinor: number | null;
}

function getOutcome(transfer: Transfer | undefined): ItemOutcome {
  switch (transfer?.status) {
    case 'requested':
      return { status: 'pending' };
    case 'pending_approval':
    case 'completed':
      return { status: 'delivered' };
    default:
      return { status: 'failed', message: transfer?.reason ?? "The transfer didn't start." };
  }
}

/** An item is delivered when the registry accepts the request. A later rejection refunds it. */
export const transferItemKind: ItemKind<TransferData> = {
  kind: 'transfer',
  requiresContact: true,

  async quoteItems(context, userId, items) {
    const names = items.map(({ name }) => name);
    const transfers = await context.database.runAsUser(userId, (transaction) =>
      transaction
        .selectFrom('transfers')
        .select(['id', 'domainName'])
        .where('userId', '=', userId)
        .where('status', '=', 'awaiting_payment')
        .where('domainName', '=', matchAny(names))
        .execute(),
    );
    const transferByName = keyBy(transfers, (transfer) => transfer.domainName);
    return (await quoteTransfers(context, userId, names)).map((quote) => {
      if (!quote.ok) return quote;
      const transferId = transferByName[quote.name]?.id;
      if (!transferId) {
        return {
          ok: false,
          code: 'auth_code_required',
          message: "Enter this name's auth code in Transfer in first.",
        };
      }
      const renewalPriceMinor = quote.premium ? quote.renewPriceMinor : null;
      return {
        ...quote,
        years: 1,
        minYears: 1,
        maxYears: 1,
        data: { transferId, renewalPriceMinor },
      };
    });
  },

  async fulfilItems(context, { userId, items, isRetry, priority }) {
    const submissions = items.map(({ id, totalMinor, data }) => ({
      id: data.transferId,
      orderItemId: id,
      renewalPriceMinor: data.renewalPriceMinor,
      maxTotalMinor: totalMinor,
    }));
    await submitTransfers(context, userId, submissions, { isRetry, priority });
    return async (transaction) => {
      const ids = submissions.map(({ id }) => id);
      const transferById = keyBy(await lockTransfers(transaction, ids), ({ id }) => id);
      return ids.map((id) => getOutcome(transferById[id]));
    };
  },
};
