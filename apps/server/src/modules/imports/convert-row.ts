import type { PortfolioRow } from '@domain-manager/core/imports/portfolio-fields';
import type { SaleMethod } from '@domain-manager/core/listings/listing';
import { DEFAULT_CURRENCY, type Currency } from '@domain-manager/core/money/currency';
import { areNameserversEqual } from '@domain-manager/core/names/nameservers';
import type { Domain, DomainFields } from '../domains/domain';
import type { StoredRegistration } from '../external-domains/rdap/registration';
import type { InactiveListing } from '../listings/save-inactive-listings';

export interface ImportDefaults {
  now: Date;
  registrar: string | null;
  currency: Currency;
  groupIdByName: Map<string, string>;
  portfolioIdByName: Map<string, string>;
}

/** Keeps a stored instant on the same UTC date. Noon UTC has that date in nearly every time zone. */
function toInstant(
  date: string | null | undefined,
  stored: Date | null | undefined,
): Date | undefined {
  if (!date) return undefined;
  return stored?.toISOString().startsWith(date) ? stored : new Date(`${date}T12:00:00Z`);
}

/** Renewal prices are stored without a currency, so one in another currency cannot be kept. */
export function hasForeignRenewalPrice(row: PortfolioRow, defaultCurrency: Currency): boolean {
  const currency = row.renewalCurrency ?? row.currency ?? defaultCurrency;
  return typeof row.renewalPriceMinor === 'number' && currency !== DEFAULT_CURRENCY;
}

/** The owner's own records, which an import sets on any name. Undefined leaves a field as it is. */
export function getOwnerFields(
  row: PortfolioRow,
  defaults: ImportDefaults,
  domain?: Domain,
): Partial<DomainFields> {
  const acquisitionPriceMinor = row.acquisitionPriceMinor ?? undefined;
  return {
    groupId: defaults.groupIdByName.get(row.group ?? ''),
    portfolioId: defaults.portfolioIdByName.get(row.portfolio ?? ''),
    notes: row.notes ?? undefined,
    acquiredAt: toInstant(row.acquiredOn, domain?.acquiredAt),
    acquisitionPriceMinor,
    acquisitionCurrency:
      acquisitionPriceMinor === undefined
        ? undefined
        : (row.acquisitionCurrency ?? row.currency ?? defaults.currency),
  };
}

/** Removes what RDAP has reported, which is fresher than a file. A later expiry is a renewal. */
export function omitReportedFacts(
  row: PortfolioRow,
  domain: Domain,
  { registrar, nameservers, statuses }: StoredRegistration,
): PortfolioRow {
  const storedExpiry = domain.expiresAt?.toISOString() ?? '';
  return {
    ...row,
    ...(registrar && { registrar }),
    ...(nameservers && { nameservers: null }),
    ...(statuses && { locked: null }),
    ...(domain.registeredAt && { registeredOn: null }),
    ...(row.expiresOn && row.expiresOn < storedExpiry && { expiresOn: null }),
  };
}

/** The facts that an import sets only on a name at another registrar. */
export function getRegistrarFields(
  row: PortfolioRow,
  defaults: ImportDefaults,
  domain?: Domain,
): Partial<DomainFields> {
  const expiresAt = toInstant(row.expiresOn, domain?.expiresAt);
  const hasNewExpiry = expiresAt !== undefined && expiresAt !== domain?.expiresAt;
  const nameservers = row.nameservers ?? undefined;
  return {
    registrar: row.registrar ?? defaults.registrar ?? undefined,
    registeredAt: toInstant(row.registeredOn, domain?.registeredAt),
    autoRenew: row.autoRenew ?? undefined,
    locked: row.locked ?? undefined,
    nameservers:
      domain && nameservers && areNameserversEqual(nameservers, domain.nameservers)
        ? undefined
        : nameservers,
    renewalPriceMinor: hasForeignRenewalPrice(row, defaults.currency)
      ? undefined
      : (row.renewalPriceMinor ?? undefined),
    ...(hasNewExpiry && { expiresAt, status: expiresAt < defaults.now ? 'expired' : 'active' }),
  };
}

function getSaleMethod(row: PortfolioRow): SaleMethod | null {
  if (row.leaseToOwn) return 'lease_to_own';
  return row.method ?? (row.priceMinor && row.leaseToOwn === false ? 'buy_now' : null);
}

export function getInactiveListing(
  row: PortfolioRow,
  defaults: ImportDefaults,
  domainId: string,
): InactiveListing | undefined {
  if (!row.priceMinor && !row.minOfferMinor && !row.floorPriceMinor) return undefined;
  return {
    domainId,
    method: getSaleMethod(row),
    currency: row.currency ?? defaults.currency,
    priceMinor: row.priceMinor ?? null,
    minOfferMinor: row.minOfferMinor ?? null,
    floorPriceMinor: row.floorPriceMinor ?? null,
    leaseMonthCount: row.maxLeaseMonths ?? null,
  };
}
