import type { ZoneRecord } from '@domain-manager/core/dns/dns-record';
import { findListingIssues } from '@domain-manager/core/listings/find-listing-issues';
import { findPriceWarning } from '@domain-manager/core/listings/price-rules';
import type { Money } from '@domain-manager/core/money/currency';
import { convertZonePlan } from '../../dns/actions/create-record-action';
import type { ChangePlan } from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
import { LISTING_FIELD_NAMES, type ListingFields } from '../listing';
import { planListingRecords } from '../plan-listing-records';
import type { ListingState } from './listing-state';

/** One side of a change: the summary fields, any other field that differs, and the owner's records. */
export type ListingValue = Pick<ListingFields, 'active' | 'method' | 'currency' | 'priceMinor'> &
  Partial<ListingFields> & { ownRecords?: ZoneRecord[] };

/** Tells whether the change could let the name sell at all, or for less than before. */
function relaxesSaleTerms(previous: ListingFields, listing: ListingFields): boolean {
  if (!listing.active) return false;
  return (
    !previous.active ||
    previous.currency !== listing.currency ||
    (previous.method !== listing.method && listing.method !== 'make_offer') ||
    (listing.method === 'lease_to_own' && listing.leaseMonthCount > previous.leaseMonthCount) ||
    (listing.autoAccept && !previous.autoAccept) ||
    (['priceMinor', 'floorPriceMinor', 'autoCounterMinor'] as const).some(
      (name) => (listing[name] ?? Infinity) < (previous[name] ?? Infinity),
    )
  );
}

function findWarning(
  previous: ListingFields,
  listing: ListingFields,
  cost: Money | null,
): string | undefined {
  if (!listing.active) return undefined;
  // Relisting at an unchanged price still puts that price on the market.
  const relistingWarning = previous.active ? null : findPriceWarning(null, listing, cost);
  return findPriceWarning(previous, listing, cost) ?? relistingWarning ?? undefined;
}

function createValue(
  listing: ListingFields,
  changedNames: (keyof ListingFields)[],
  records: ZoneRecord[] = [],
): ListingValue {
  const { active, method, currency, priceMinor } = listing;
  const value: ListingValue & Record<string, unknown> = { active, method, currency, priceMinor };
  for (const name of changedNames) value[name as string] = listing[name];
  const ownRecords = records.filter(({ managedBy }) => !managedBy);
  if (ownRecords.length > 0) value.ownRecords = ownRecords;
  return value;
}

/** Validates `listing` as the next state of the domain's listing. */
export function planListingChange(
  state: ListingState,
  domain: Domain,
  listing: ListingFields,
  restoredRecords?: ZoneRecord[],
): ChangePlan<ListingValue> {
  const { context } = state;
  const previous = state.getListing(domain);
  const changedNames = LISTING_FIELD_NAMES.filter((name) => previous[name] !== listing[name]);
  if (changedNames.length === 0) return { outcome: 'unchanged' };

  if (listing.active && !previous.active && !state.mayList) {
    const message = 'Verify your e-mail address before you list a name.';
    return { outcome: 'refused', code: 'email_not_verified', message };
  }
  const [issue] = listing.active ? findListingIssues(listing) : [];
  if (issue) return { outcome: 'refused', code: 'validation_failed', message: issue.message };

  const zonePlan = planListingRecords(context, state.getZone(domain), listing, restoredRecords);
  const recordPlan = convertZonePlan(context, domain, zonePlan);
  if (recordPlan.outcome === 'refused') return recordPlan;
  const recordChange = recordPlan.outcome === 'change' ? recordPlan : undefined;

  return {
    outcome: 'change',
    before: createValue(previous, changedNames, recordChange?.before),
    after: createValue(listing, changedNames, recordChange?.after),
    warning: findWarning(previous, listing, state.getCost(domain)),
    cutsOff: recordChange?.cutsOff,
    requiresRecentAuthentication: relaxesSaleTerms(previous, listing),
  };
}
