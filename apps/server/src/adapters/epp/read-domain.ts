import type { Element } from '@xmldom/xmldom';
import type { DomainInfo, DsRecord } from '../../interfaces/registry';
import {
  findDate,
  findElement,
  findElements,
  getElementText,
  requireDate,
  requireInteger,
  requireText,
} from './xml';

export const LOCK_STATUS = 'clientTransferProhibited';

/** The first status that a domain has determines its phase. */
const PHASES_BY_STATUS = [
  ['redemptionPeriod', 'redemption'],
  ['pendingRestore', 'redemption'],
  ['pendingDelete', 'pending_delete'],
  ['pendingCreate', 'pending_create'],
  ['autoRenewPeriod', 'auto_renew_grace'],
] as const;

export interface EppDomain {
  info: DomainInfo;
  updatedAt: Date | null;
  /** EPP and RFC 3915 statuses. */
  statuses: Set<string | null>;
  contacts: { type: string; id: string }[];
  dsRecords: DsRecord[];
  /** Empty when the registry does not disclose it. */
  authCode: string;
}

function readStatuses(root: Element): Set<string | null> {
  const elements = [...findElements(root, 'domain:status'), ...findElements(root, 'rgp:rgpStatus')];
  return new Set(elements.map((element) => element.getAttribute('s')));
}

export function readDomain(root: Element): EppDomain {
  const statuses = readStatuses(root);
  const hosts = [...findElements(root, 'domain:hostObj'), ...findElements(root, 'domain:hostName')];
  return {
    info: {
      name: requireText(root, 'domain:name').toLowerCase(),
      phase: PHASES_BY_STATUS.find(([status]) => statuses.has(status))?.[1] ?? 'active',
      registeredAt: requireDate(root, 'domain:crDate'),
      expiresAt: requireDate(root, 'domain:exDate'),
      transferredAt: findDate(root, 'domain:trDate'),
      nameservers: hosts.map((host) => getElementText(host).toLowerCase()),
      locked: statuses.has(LOCK_STATUS),
      transferPending: statuses.has('pendingTransfer'),
    },
    updatedAt: findDate(root, 'domain:upDate'),
    statuses,
    contacts: findElements(root, 'domain:contact').map((contact) => ({
      type: contact.getAttribute('type') ?? '',
      id: getElementText(contact),
    })),
    dsRecords: findElements(root, 'secDNS:dsData').map((record) => ({
      keyTag: requireInteger(record, 'secDNS:keyTag'),
      algorithm: requireInteger(record, 'secDNS:alg'),
      digestType: requireInteger(record, 'secDNS:digestType'),
      digest: requireText(record, 'secDNS:digest').toUpperCase(),
    })),
    authCode: findElement(root, 'domain:pw')?.textContent ?? '',
  };
}
