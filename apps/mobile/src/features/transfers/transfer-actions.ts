import { api } from '@/api/client';
import type { ItemType } from '@/features/item-actions/item-action';
import { describeTransfer } from './describe-transfer';
import type { Transfer } from './transfer-queries';

export function isRetryable({ direction, status }: Transfer): boolean {
  return direction === 'in' && (status === 'rejected' || status === 'cancelled');
}

export function isCancellable({ direction, status }: Transfer): boolean {
  return direction === 'in' && (status === 'awaiting_payment' || status === 'pending_approval');
}

function isAnswerable({ direction, status, supportsApproval }: Transfer): boolean {
  return direction === 'out' && status === 'pending_approval' && supportsApproval;
}

/** @param cartItemIds The cart's transfer items by name, which a cancellation removes. */
export function createTransferItemType(
  cartItemIds: ReadonlyMap<string, string>,
): ItemType<Transfer> {
  return {
    singular: 'transfer',
    plural: 'transfers',
    invalidates: [['transfers'], ['cart']],
    describeItem: (transfer) => ({
      name: transfer.domainName,
      message: describeTransfer(transfer),
    }),
    actions: [
      {
        label: 'Reject and keep the names',
        description: 'These names stay in your account.',
        appliesTo: isAnswerable,
        run: ({ id }) => api.post('/v1/transfers/{id}/reject', { params: { path: { id } } }),
      },
      {
        label: 'Approve transfers out',
        description: "These names leave your account at once. You can't undo this.",
        destructive: true,
        appliesTo: isAnswerable,
        run: ({ id }) => api.post('/v1/transfers/{id}/approve', { params: { path: { id } } }),
      },
      {
        label: 'Cancel transfers in',
        description:
          'These names stay at their current registrar, and we refund anything you paid.',
        destructive: true,
        appliesTo: isCancellable,
        async run({ id, domainName }) {
          await api.post('/v1/transfers/{id}/cancel', { params: { path: { id } } });
          const cartItemId = cartItemIds.get(domainName);
          if (cartItemId)
            await api.delete('/v1/cart/items/{id}', { params: { path: { id: cartItemId } } });
        },
      },
    ],
  };
}
