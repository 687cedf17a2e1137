import { snakeCase } from 'es-toolkit';
import { sql } from 'kysely';
import type { Domain, DomainQuery } from './domain';

const TIMESTAMP_FIELDS = [
  'updatedAt',
  'expiresAt',
  'registeredAt',
  'transferredAt',
  'leftAt',
  'transferHoldUntil',
  'acquiredAt',
] as const;

const FIELDS = [
  ...TIMESTAMP_FIELDS,
  ...(['id', 'userId', 'name', 'unicodeName', 'tld', 'status', 'hidden', 'predecessorId'] as const),
  ...(['registrar', 'autoRenew', 'locked', 'contactId', 'privacy', 'ownershipVerified'] as const),
  ...(['nameservers', 'dnsZoneId', 'dnsSerial'] as const),
  ...(['forwardingUrl', 'forwardingType', 'forwardingKeepsPath'] as const),
  ...(['groupId', 'portfolioId', 'notes', 'forSale', 'priceMinor', 'currency'] as const),
  ...(['underLease', 'frozen', 'suspended', 'renewalPriceMinor', 'renewalKey'] as const),
  ...(['acquisitionPriceMinor', 'acquisitionCurrency', 'externalRenewalsMinor'] as const),
];

const ALIASED_COLUMNS = FIELDS.map((field) => `domains.${snakeCase(field)} AS "${field}"`).join();

/** A column that is missing from FIELDS makes the return type of `fetchDomains` a type error. */
const DOMAIN_JSON = sql.raw<Pick<Domain, (typeof FIELDS)[number]>>(
  `(SELECT row_to_json(fields) FROM (SELECT ${ALIASED_COLUMNS}) AS fields)`,
);

/** Runs `query` for whole rows. One JSON value per row decodes several times faster than 40 columns. */
export async function fetchDomains(query: DomainQuery): Promise<Domain[]> {
  const rows = await query.select(DOMAIN_JSON.as('domain')).execute();
  return rows.map(({ domain }) => {
    for (const field of TIMESTAMP_FIELDS) {
      const timestamp = domain[field];
      if (timestamp !== null) domain[field] = new Date(timestamp);
    }
    return domain;
  });
}
