import type { Element } from '@xmldom/xmldom';
import { ProviderError, type Provider } from '../registry/provider';
import type { EppClient } from './client';
import { createAuthInfoElement, createDomainCommand } from './commands';
import { acknowledgeFee } from './price-commands';
import { readPollMessages, readTransfer } from './read-transfer';
import { hasResultCode, RESULT_CODES } from './response';
import { createElement, type Content } from './xml';

type TransferCommands = Pick<
  Provider,
  | 'transfer'
  | 'getTransfer'
  | 'cancelTransfer'
  | 'approveTransfer'
  | 'rejectTransfer'
  | 'pollMessages'
  | 'acknowledgeMessage'
>;

function createTransferCommand(operation: string, name: string, authInfo?: Content): Element {
  const command = createDomainCommand('transfer', name, authInfo);
  command.setAttribute('op', operation);
  return command;
}

export function createTransferCommands(client: EppClient): TransferCommands {
  const { send, execute, registrarId } = client;
  return {
    async transfer(name, authCode, options) {
      const fee = await acknowledgeFee(client, name, 'transfer', options);
      const command = createTransferCommand(
        'request',
        name,
        createAuthInfoElement('domain', authCode),
      );
      const { root, registryId } = await send(command, options, fee);
      return { registryId, transfer: readTransfer(root, registrarId) };
    },
    async getTransfer(name, options) {
      const { root, registryId } = await send(createTransferCommand('query', name), options).catch(
        (error: unknown) => {
          // Only the parties to the latest transfer may query it.
          const isUninvolved = hasResultCode(error, RESULT_CODES.authorizationError);
          throw isUninvolved ? new ProviderError('no_transfer') : error;
        },
      );
      return { registryId, transfer: readTransfer(root, registrarId) };
    },
    cancelTransfer: (name, options) => execute(createTransferCommand('cancel', name), options),
    approveTransfer: (name, options) => execute(createTransferCommand('approve', name), options),
    rejectTransfer: (name, options) => execute(createTransferCommand('reject', name), options),
    async pollMessages(options) {
      const { root, registryId } = await send(createElement('epp:poll', { op: 'req' }), options);
      return { registryId, messages: readPollMessages(root, registrarId) };
    },
    acknowledgeMessage: (msgID, options) =>
      execute(createElement('epp:poll', { op: 'ack', msgID }), options),
  };
}
