import { utc } from '@date-fns/utc';
import { addDays, addYears } from 'date-fns';
import { formatFields, refuseIf } from './epp-frames';

export const CLIENT_ID = 'our-registrar';
export const OTHER_CLIENT_ID = 'other-registrar';

export function createEppState() {
  return {
    domains: new Map(),
    hosts: new Set(),
    contacts: new Map(),
    messages: [],
    messageCount: 0,
  };
}

export function seedDomain(state, name, fields = {}) {
  const registeredAt = addDays(new Date(), -100);
  const domain = {
    name,
    sponsor: CLIENT_ID,
    registeredAt,
    expiresAt: addYears(registeredAt, 1, { in: utc }),
    nameservers: [],
    statuses: [],
    contacts: [],
    dsRecords: [],
    authCode: '',
    ...fields,
  };
  for (const hostname of domain.nameservers) state.hosts.add(hostname);
  state.domains.set(name, domain);
  return domain;
}

export function getDomain(state, name) {
  refuseIf(!state.domains.has(name), 2303);
  return state.domains.get(name);
}

export function getSponsoredDomain(state, name) {
  const domain = getDomain(state, name);
  refuseIf(domain.sponsor !== CLIENT_ID, 2201);
  return domain;
}

export function formatTransfer({ name, transfer }) {
  return `<d:trnData>${formatFields('d', { name, ...transfer })}</d:trnData>`;
}

export function queueMessage(state, data) {
  state.messages.push({ id: `m:${++state.messageCount}`, data });
}

export function startTransfer(domain, requester) {
  const reDate = new Date();
  const acDate = addDays(reDate, 5);
  domain.transfer = { trStatus: 'pending', reID: requester, reDate, acID: domain.sponsor, acDate };
}

export function endTransfer(domain, trStatus) {
  domain.transfer.trStatus = trStatus;
  if (!trStatus.endsWith('Approved')) return;
  Object.assign(domain, {
    sponsor: domain.transfer.reID,
    transferredAt: new Date(),
    expiresAt: addYears(domain.expiresAt, 1, { in: utc }),
    authCode: '',
  });
}
