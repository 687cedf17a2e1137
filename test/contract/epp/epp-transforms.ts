import { utc } from '@date-fns/utc';
import { addYears, differenceInDays } from 'date-fns';
import { getWholesaleCosts } from '../wholesale-costs';
import { formatFields, refuseIf, selectAll, selectTexts } from './epp-frames';
import {
  CLIENT_ID,
  endTransfer,
  formatTransfer,
  getDomain,
  getSponsoredDomain,
  seedDomain,
  startTransfer,
} from './epp-state';

const TRANSFER_OUTCOMES = {
  approve: 'clientApproved',
  reject: 'clientRejected',
  cancel: 'clientCancelled',
};

function readYears(command) {
  return Number(selectTexts(command, 'period')[0] ?? 1);
}

/** Like some real registries, the server accepts a command that acknowledges no fee. */
function verifyFee({ name, command, extension }, feeCommand) {
  const [fee] = selectTexts(extension, 'fee');
  refuseIf(fee && Number(fee) !== getWholesaleCosts(name, readYears(command))[feeCommand], 2004);
}

/** Reads the hosts, contacts and statuses of `element`, and refuses unknown objects. */
function readLinks(state, element) {
  const nameservers = selectTexts(element, 'hostObj');
  const contactIds = [...selectTexts(element, 'contact'), ...selectTexts(element, 'registrant')];
  refuseIf(
    nameservers.some((hostname) => !state.hosts.has(hostname)),
    2303,
  );
  refuseIf(
    contactIds.some((id) => !state.contacts.has(id)),
    2303,
  );
  return {
    nameservers,
    contacts: selectAll(element, 'contact').map(
      (contact) => `${contact.getAttribute('type')} ${contact.textContent}`,
    ),
    statuses: selectAll(element, 'status').map((status) => status.getAttribute('s')),
  };
}

function restoreDomain(request, domain, operation) {
  verifyFee(request, 'restore');
  refuseIf(
    domain.rgpStatus !== (operation === 'request' ? 'redemptionPeriod' : 'pendingRestore'),
    2304,
  );
  if (operation === 'request') domain.rgpStatus = 'pendingRestore';
  else Object.assign(domain, { rgpStatus: undefined, statuses: [] });
  return {};
}

export const transformHandlers = {
  'host:create'({ state, name }) {
    refuseIf(state.hosts.has(name), 2302);
    refuseIf(name.endsWith('.com'), 2003, 'A host inside the zone needs an address');
    state.hosts.add(name);
    return {};
  },
  'contact:create'({ state, command }) {
    const [id] = selectTexts(command, 'id');
    refuseIf(state.contacts.has(id), 2302);
    const [postalInfo] = selectAll(command, 'postalInfo');
    refuseIf(
      postalInfo.getAttribute('type') === 'int' && /\P{ASCII}/u.test(postalInfo.textContent),
      2005,
    );
    const privacy = selectAll(command, 'disclose')[0]?.getAttribute('flag') === '0';
    state.contacts.set(id, { email: selectTexts(command, 'email')[0], privacy });
    return {};
  },
  'domain:create'(request) {
    const { state, name, command } = request;
    refuseIf(state.domains.has(name), 2302);
    verifyFee(request, 'create');
    const crDate = new Date();
    const exDate = addYears(crDate, readYears(command), { in: utc });
    seedDomain(state, name, {
      ...readLinks(state, command),
      registrant: selectTexts(command, 'registrant')[0],
      authCode: selectTexts(command, 'pw')[0],
      registeredAt: crDate,
      expiresAt: exDate,
    });
    return { data: `<d:creData>${formatFields('d', { name, crDate, exDate })}</d:creData>` };
  },
  'domain:update'(request) {
    const { state, name, command, extension } = request;
    const domain = getSponsoredDomain(state, name);
    const [restore] = selectAll(extension, 'restore');
    if (restore) return restoreDomain(request, domain, restore.getAttribute('op'));
    refuseIf(
      domain.statuses.includes('pendingDelete') || domain.transfer?.trStatus === 'pending',
      2304,
    );

    const [added, removed] = ['add', 'rem', 'chg'].map((part) =>
      readLinks(state, selectAll(command, part)[0]),
    );
    const lists = Object.keys(added).map((key) => {
      refuseIf(
        added[key].some((item) => domain[key].includes(item)),
        2306,
        `Duplicate ${key}`,
      );
      refuseIf(
        removed[key].some((item) => !domain[key].includes(item)),
        2306,
        `Absent ${key}`,
      );
      return [key, [...domain[key].filter((item) => !removed[key].includes(item)), ...added[key]]];
    });
    Object.assign(domain, Object.fromEntries(lists));
    domain.registrant = selectTexts(command, 'registrant')[0] ?? domain.registrant;
    domain.authCode = selectTexts(command, 'pw')[0] ?? domain.authCode;
    if (selectTexts(extension, 'all')[0] === 'true') domain.dsRecords = [];
    for (const { childNodes } of selectAll(extension, 'dsData')) {
      domain.dsRecords.push(
        Object.fromEntries(
          Array.from(childNodes).map((node) => [node.localName, node.textContent]),
        ),
      );
    }
    return {};
  },
  'domain:renew'(request) {
    const { state, name, command } = request;
    const domain = getSponsoredDomain(state, name);
    verifyFee(request, 'renew');
    refuseIf(domain.statuses.includes('pendingDelete'), 2304);
    refuseIf(
      !domain.expiresAt.toISOString().startsWith(selectTexts(command, 'curExpDate')[0]),
      2306,
    );
    domain.expiresAt = addYears(domain.expiresAt, readYears(command), { in: utc });
    return {
      data: `<d:renData>${formatFields('d', { name, exDate: domain.expiresAt })}</d:renData>`,
    };
  },
  'domain:delete'({ state, name }) {
    Object.assign(getSponsoredDomain(state, name), {
      statuses: ['pendingDelete'],
      rgpStatus: 'redemptionPeriod',
    });
    return { resultCode: 1001 };
  },
  'domain:transfer'(request) {
    const { state, name, command } = request;
    const domain = getDomain(state, name);
    const operation = command.getAttribute('op');
    const isPending = domain.transfer?.trStatus === 'pending';
    if (operation === 'request') {
      verifyFee(request, 'transfer');
      refuseIf(!domain.authCode || selectTexts(command, 'pw')[0] !== domain.authCode, 2202);
      refuseIf(isPending, 2300);
      refuseIf(domain.statuses.includes('clientTransferProhibited'), 2304);
      refuseIf(
        differenceInDays(new Date(), domain.transferredAt ?? domain.registeredAt) < 60,
        2106,
      );
      startTransfer(domain, CLIENT_ID);
      return { resultCode: 1001, data: formatTransfer(domain) };
    }
    refuseIf(operation === 'query' ? !domain.transfer : !isPending, 2301);
    if (operation !== 'query') {
      refuseIf(domain.transfer[operation === 'cancel' ? 'reID' : 'acID'] !== CLIENT_ID, 2201);
      endTransfer(domain, TRANSFER_OUTCOMES[operation]);
    }
    return { data: formatTransfer(domain) };
  },
};
