import type {
  DomainContacts,
  DomainInfo,
  DsRecord,
  HostedDnsRecord,
  RegistryMessage,
  TransferInfo,
} from '@domain-manager/server/interfaces/registry';

// Times are epoch milliseconds, so a record round-trips through JSON unchanged.

export interface StoredDomain {
  /** False once the name has left for another registrar. */
  sponsored: boolean;
  phase: DomainInfo['phase'];
  phaseEndsAt?: number;
  registeredAt: number;
  expiresAt: number;
  transferredAt?: number;
  nameservers: readonly string[];
  locked: boolean;
  authCode?: string;
  contacts?: DomainContacts;
  dsRecords?: readonly DsRecord[];
  dnsRecords?: readonly HostedDnsRecord[];
}

export interface StoredTransfer extends Pick<TransferInfo, 'direction' | 'status'> {
  actionAt: number;
  /** What a pending transfer becomes at `actionAt`. */
  defaultOutcome: 'completed' | 'rejected';
}

/** Everything that the stand-in stores about one name. */
export interface NameRecord {
  domain?: StoredDomain;
  transfer?: StoredTransfer;
  /** Unacknowledged poll messages, oldest first. */
  messages?: { id: string; transfer: StoredTransfer }[];
}

export function toDomainInfo(name: string, domain: StoredDomain, record: NameRecord): DomainInfo {
  return {
    name,
    phase: domain.phase,
    registeredAt: new Date(domain.registeredAt),
    expiresAt: new Date(domain.expiresAt),
    transferredAt: domain.transferredAt ? new Date(domain.transferredAt) : null,
    nameservers: [...domain.nameservers],
    locked: domain.locked,
    transferPending: record.transfer?.status === 'pending',
  };
}

export function toTransferInfo({ direction, status, actionAt }: StoredTransfer): TransferInfo {
  const wasRefused = direction === 'in' && status === 'rejected';
  return {
    direction,
    status,
    actionAt: new Date(actionAt),
    otherRegistrar: 'Example Registrar',
    reason: wasRefused ? 'The current registrar rejected the transfer.' : null,
  };
}

export function toMessages(name: string, { messages = [] }: NameRecord): RegistryMessage[] {
  return messages.map(({ id, transfer }) => ({
    id: `${name}/${id}`,
    kind: 'transfer',
    text: `Transfer ${transfer.status}.`,
    name,
    transfer: toTransferInfo(transfer),
  }));
}

/** Returns the time from which a poll has something to report for the name. */
export function getPollTime({ messages, transfer }: NameRecord): number | null {
  if (messages?.length) return 0;
  return transfer?.status === 'pending' ? transfer.actionAt : null;
}
