import { utc } from '@date-fns/utc';
import { TLD_CODES } from '@domain-manager/core/tlds/tld-codes';
import { addYears } from 'date-fns';
import { getWholesaleCosts } from '../wholesale-costs';

const MAX_CHECK_NAME_COUNT = 50;
const MAX_PAGE_SIZE = 100;

export class StatusError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

export function refuseIf(condition, status, message) {
  if (condition) throw new StatusError(status, message);
}

export function seedDomain(state, fields, years = 1) {
  const createDate = new Date();
  const domain = {
    createDate,
    expireDate: addYears(createDate, years, { in: utc }),
    autorenewEnabled: true,
    locked: false,
    privacyEnabled: false,
    contacts: {},
    nameservers: [],
    ...fields,
  };
  state.entries.set(domain.domainName, { domain, records: [], dnssec: [] });
  return domain;
}

function getEntry({ state, name }) {
  refuseIf(!state.entries.has(name), 404, 'Not Found');
  return state.entries.get(name);
}

function getTransfer({ state, name }) {
  refuseIf(!state.transfers.has(name), 404, 'Not Found');
  return state.transfers.get(name);
}

function createPage(key, items, query) {
  const pageSize = Math.min(Number(query.perPage), MAX_PAGE_SIZE);
  const page = Number(query.page);
  const to = Math.min(page * pageSize, items.length);
  const from = Math.min((page - 1) * pageSize + 1, to);
  const lastPage = Math.ceil(items.length / pageSize);
  const nextPage = page < lastPage ? page + 1 : undefined;
  return {
    [key]: items.slice((page - 1) * pageSize, to),
    totalCount: items.length,
    from,
    to,
    lastPage,
    nextPage,
  };
}

function createOrder({ state, body }, name, operation) {
  const { premium, [operation]: totalPaid } = getWholesaleCosts(name, body.years);
  const isPriceChecked = premium || body.purchasePrice !== undefined;
  refuseIf(
    isPriceChecked && body.purchasePrice !== totalPaid,
    400,
    'Purchase price does not match',
  );
  return { order: ++state.lastId, totalPaid };
}

function isRegistered(state, name) {
  return state.entries.has(name) || state.foreignAuthCodes.has(name);
}

function checkName(state, domainName) {
  const [, sld, tld] = /(.*?)\.(.*)/.exec(domainName);
  if (isRegistered(state, domainName)) return { domainName, sld, tld, purchasable: false };
  const { premium, create, renew } = getWholesaleCosts(domainName, tld === 'ai' ? 2 : 1);
  return {
    domainName,
    sld,
    tld,
    purchasable: true,
    premium,
    purchasePrice: create,
    renewalPrice: renew,
  };
}

function createPriceEntry(tld, duration) {
  const { create, renew, transfer, restore } = getWholesaleCosts(tld, duration);
  const costs = {
    registration: create,
    renewal: renew,
    transferIn: transfer,
    domainRestoration: restore,
  };
  const prices = Object.entries(costs).flatMap(([operation, cost]) =>
    ['', 'Retail', 'Original'].map((tier) => [
      `${operation}${tier}Price`,
      tld === 'ai' && duration < 2 ? null : cost,
    ]),
  );
  return { tld, duration, ...Object.fromEntries(prices) };
}

function updateDomain(request) {
  return Object.assign(getEntry(request).domain, request.body);
}

function deleteItem(items, isMatch) {
  refuseIf(!items.some(isMatch), 404, 'Not Found');
  items.splice(items.findIndex(isMatch), 1);
}

/** Keys are the methods and path templates of Name.com's OpenAPI document, below /core/v1. */
export const routes = {
  'GET /hello': () => ({
    motd: 'Hello',
    serverName: 'test',
    serverTime: new Date(),
    username: 'reseller',
  }),
  'GET /tldpricing'({ query }) {
    const page = createPage(
      'pricing',
      TLD_CODES.map((tld) => createPriceEntry(tld, Number(query.duration))),
      query,
    );
    return { ...page, nextPage: page.nextPage ?? null };
  },
  'POST /domains:checkAvailability'({ state, body }) {
    refuseIf(body.domainNames.length > MAX_CHECK_NAME_COUNT, 422, 'Too many names');
    return { results: body.domainNames.map((name) => checkName(state, name)).reverse() };
  },
  'GET /domains': ({ state, query }) =>
    createPage(
      'domains',
      [...state.entries.values()].map((entry) => entry.domain),
      query,
    ),
  'POST /domains'(request) {
    const { domain, years } = request.body;
    refuseIf(isRegistered(request.state, domain.domainName), 400, 'Domain is not available');
    return {
      ...createOrder(request, domain.domainName, 'create'),
      domain: seedDomain(request.state, domain, years),
    };
  },
  'GET /domains/{domainName}': (request) => getEntry(request).domain,
  'PATCH /domains/{domainName}': updateDomain,
  'POST /domains/{domainName}:setNameservers': updateDomain,
  'POST /domains/{domainName}:setContacts': updateDomain,
  'GET /domains/{domainName}:getAuthCode': (request) => ({
    authCode: `code-${getEntry(request).domain.domainName}`,
  }),
  'GET /domains/{domainName}:getPricing'({ name, query }) {
    const { premium, create, renew, transfer } = getWholesaleCosts(name, query.years);
    return { premium, purchasePrice: create, renewalPrice: renew, transferPrice: transfer };
  },
  'POST /domains/{domainName}:renew'(request) {
    const { domain } = getEntry(request);
    const order = createOrder(request, request.name, 'renew');
    domain.expireDate = addYears(domain.expireDate, request.body.years, { in: utc });
    return { ...order, domain };
  },
  'GET /domains/{domainName}/dnssec': (request) => ({ dnssec: getEntry(request).dnssec }),
  'POST /domains/{domainName}/dnssec'(request) {
    const record = { ...request.body, domainName: request.name };
    getEntry(request).dnssec.push(record);
    return record;
  },
  'DELETE /domains/{domainName}/dnssec/{digest}': (request) =>
    deleteItem(getEntry(request).dnssec, ({ digest }) => digest === request.itemId),
  'GET /domains/{domainName}/records': (request) =>
    createPage('records', getEntry(request).records, request.query),
  'POST /domains/{domainName}/records'(request) {
    const { records } = getEntry(request);
    const record = {
      ...request.body,
      host: request.body.host.replace('@', ''),
      id: ++request.state.lastId,
    };
    const hasConflict = records.some(
      ({ host, type }) => host === record.host && [type, record.type].includes('CNAME'),
    );
    refuseIf(hasConflict, 400, 'Conflicting record');
    records.push(record);
    return record;
  },
  'DELETE /domains/{domainName}/records/{id}': (request) =>
    deleteItem(getEntry(request).records, ({ id }) => id === Number(request.itemId)),
  'POST /transfers'(request) {
    const { domainName, authCode } = request.body;
    const order = createOrder(request, domainName, 'transfer');
    const isAuthorized = request.state.foreignAuthCodes.get(domainName) === authCode;
    request.state.transfers.set(domainName, {
      domainName,
      status: isAuthorized ? 'pending' : 'pending_new_auth_code',
    });
    return { ...order, transfer: { domainName, status: 'submitting_transfer' } };
  },
  'GET /transfers/{domainName}': getTransfer,
  'POST /transfers/{domainName}:cancel'(request) {
    const transfer = getTransfer(request);
    refuseIf(
      ['completed', 'canceled', 'pending_transfer'].includes(transfer.status),
      409,
      'Not cancelable',
    );
    return Object.assign(transfer, { status: 'canceled' });
  },
  'POST /transfers/external/out/{domainName}:cancel'(request) {
    const entry = getEntry(request);
    refuseIf(!entry.isLeaving, 409, 'Not in a pending transfer state');
    entry.isLeaving = false;
    return { domainName: request.name, status: 'canceled' };
  },
};
