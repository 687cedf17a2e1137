import type { Element } from '@xmldom/xmldom';
import type { RegistryMessage, TransferInfo } from '../../interfaces/registry';
import { findDate, findElement, findText, requireText } from './xml';

const TRANSFER_STATUSES: Record<string, TransferInfo['status']> = {
  clientApproved: 'completed',
  serverApproved: 'completed',
  clientRejected: 'rejected',
  clientCancelled: 'cancelled',
  serverCancelled: 'cancelled',
};

export function readTransfer(root: Element, registrarId: string): TransferInfo {
  const requesterId = requireText(root, 'domain:reID');
  const isIncoming = requesterId === registrarId;
  return {
    direction: isIncoming ? 'in' : 'out',
    status: TRANSFER_STATUSES[requireText(root, 'domain:trStatus')] ?? 'pending',
    actionAt: findDate(root, 'domain:acDate'),
    otherRegistrar: isIncoming ? (findText(root, 'domain:acID') ?? null) : requesterId,
    reason: null,
  };
}

/** Reads a poll response, which has one message or none. An unknown kind becomes a notice. */
export function readPollMessages(root: Element, registrarId: string): RegistryMessage[] {
  const queue = findElement(root, 'epp:msgQ');
  const id = queue?.getAttribute('id');
  if (!id || queue?.getAttribute('count') === '0') return [];
  const text = findText(queue, 'epp:msg') ?? '';
  const name = findText(root, 'domain:name')?.toLowerCase();
  if (!name) return [{ id, text, kind: 'notice' }];
  if (!findElement(root, 'domain:trnData')) return [{ id, text, kind: 'domain_changed', name }];
  return [{ id, text, kind: 'transfer', name, transfer: readTransfer(root, registrarId) }];
}
