import type { TransferInfo } from '../../interfaces/registry';
import { supportsPrivacy } from '../registry/configured-capabilities';
import type { Provider } from '../registry/provider';
import type { NamecomClient } from './client';
import { confirmPurchasePrice } from './price-commands';
import { transferOrderSchema, transferSchema } from './schemas';

/** Any other status is pending. */
const TRANSFER_STATES: Record<string, Partial<TransferInfo>> = {
  completed: { status: 'completed' },
  canceled: { status: 'cancelled' },
  canceled_pending_refund: { status: 'cancelled' },
  failed: { status: 'rejected', reason: 'The registry refused the transfer.' },
  rejected: { status: 'rejected', reason: 'The current registrar rejected the transfer.' },
  pending_new_auth_code: { status: 'rejected', reason: 'The auth code is wrong or has expired.' },
  pending_unlock: { reason: 'Unlock the name at its current registrar.' },
  pending_registry_unlock: { reason: 'The registry has locked the name.' },
};

/** Name.com keeps these open, and keeps the operator's payment, until they are cancelled. */
const STALLED_STATUSES = ['rejected', 'pending_new_auth_code'];

function toTransferInfo({ status }: { status: string }): TransferInfo {
  return {
    direction: 'in',
    status: 'pending',
    actionAt: null,
    otherRegistrar: null,
    reason: null,
    ...TRANSFER_STATES[status],
  };
}

export function createTransferCommands(
  client: NamecomClient,
): Pick<Provider, 'transfer' | 'getTransfer' | 'cancelTransfer' | 'rejectTransfer'> {
  function createCancellation(basePath: string): Provider['cancelTransfer'] {
    return async (name, options) => {
      await client.sendRequest(
        {
          method: 'POST',
          path: `${basePath}/${name}:cancel`,
          body: {},
          errorCodes: { 404: 'no_transfer', 409: 'status_prohibited' },
        },
        options,
      );
      return { registryId: name };
    };
  }
  const cancelTransfer = createCancellation('/transfers');

  return {
    async transfer(name, authCode, options) {
      const body = {
        domainName: name,
        authCode,
        privacyEnabled: supportsPrivacy(client.settings, name),
        purchasePrice: await confirmPurchasePrice(client, name, 'transferPrice', options),
      };
      const { order, transfer } = transferOrderSchema.parse(
        await client.sendRequest({ method: 'POST', path: '/transfers', body }, options),
      );
      return { registryId: String(order), transfer: toTransferInfo(transfer) };
    },
    async getTransfer(name, options) {
      const transfer = transferSchema.parse(
        await client.sendRequest(
          { path: `/transfers/${name}`, errorCodes: { 404: 'no_transfer' } },
          options,
        ),
      );
      if (STALLED_STATUSES.includes(transfer.status)) await cancelTransfer(name, options);
      return { registryId: name, transfer: toTransferInfo(transfer) };
    },
    cancelTransfer,
    rejectTransfer: createCancellation('/transfers/external/out'),
  };
}
