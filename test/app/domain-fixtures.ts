import { encodeSnapshot } from '@/features/domains/replica/encode-snapshot';

export function createDomainRow(name, fields = {}) {
  return {
    name,
    unicodeName: null,
    tld: name.slice(name.indexOf('.') + 1),
    status: 'active',
    expiresAt: '2099-03-14T12:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    autoRenew: true,
    locked: true,
    nameservers: ['ns1.example.com', 'ns2.example.com'],
    forwardingUrl: null,
    forwardingType: null,
    groupId: null,
    portfolioId: null,
    forSale: false,
    priceMinor: null,
    currency: null,
    registrar: null,
    ...fields,
  };
}

export function createList(items) {
  return { items, totalCount: items.length, nextCursor: null };
}

/** `stubApi` handlers for an account that holds `rows`. */
export function createDomainHandlers(rows) {
  return {
    'GET /v1/domains': createList(rows),
    'GET /v1/domain-replica': encodeSnapshot(rows, 'cursor-1'),
    'GET /v1/groups': createList([]),
    'GET /v1/portfolios': createList([]),
    'GET /v1/saved-filters': createList([]),
    'GET /v1/nameserver-sets': {
      ...createList([]),
      defaultNameservers: ['ns1.example.com', 'ns2.example.com'],
    },
  };
}
