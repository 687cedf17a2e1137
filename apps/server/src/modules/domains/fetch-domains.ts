import { defineJsonRow } from '../../infrastructure/database/json-row';
import type { Domain, DomainQuery } from './domain';

/** A column that is missing here makes the return type of `fetchDomains` a type error. */
const DOMAIN_ROW = defineJsonRow('domains', {
  timestampFields: [
    ...(['updatedAt', 'expiresAt', 'registeredAt', 'transferredAt'] as const),
    ...(['leftAt', 'transferHoldUntil', 'acquiredAt'] as const),
  ],
  otherFields: [
    ...(['id', 'userId', 'name', 'unicodeName', 'tld', 'status', 'hidden'] as const),
    ...(['registrar', 'autoRenew', 'locked', 'contactId', 'privacy', 'ownershipVerified'] as const),
    ...(['nameservers', 'dnsZoneId', 'dnsSerial', 'predecessorId'] as const),
    ...(['forwardingUrl', 'forwardingType', 'forwardingKeepsPath'] as const),
    ...(['groupId', 'portfolioId', 'notes', 'forSale', 'priceMinor', 'currency'] as const),
    ...(['underLease', 'frozen', 'suspended', 'renewalPriceMinor', 'renewalKey'] as const),
    ...(['acquisitionPriceMinor', 'acquisitionCurrency', 'externalRenewalsMinor'] as const),
  ],
});

/** Runs `query` for whole rows. */
export async function fetchDomains(query: DomainQuery): Promise<Domain[]> {
  const rows = await query.select(DOMAIN_ROW.expression.as('domain')).execute();
  return rows.map(({ domain }) => DOMAIN_ROW.decodeRow(domain));
}
