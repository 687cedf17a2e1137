import type { ZoneRecord } from '@domain-manager/core/dns/dns-record';
import type { Zone, ZonePlan } from '@domain-manager/core/dns/plan-zone-change';
import { createWebRecords, planManagedRecords } from '@domain-manager/core/dns/web-records';
import { createForSaleRecords } from '@domain-manager/core/listings/for-sale-records';
import type { Context } from '../../infrastructure/context';
import { dnsSettings } from '../dns/settings';
import { getListingPageUrl, type ListingFields } from './listing';

/** Plans the records that `listing` needs. An undo passes the owner's records that it restores. */
export function planListingRecords(
  context: Context,
  zone: Zone,
  listing: ListingFields,
  restoredRecords: ZoneRecord[] = [],
): ZonePlan {
  const records = [...restoredRecords];
  if (listing.showsLandingPage) {
    records.push(...createWebRecords(context.getSettings(dnsSettings).WEB_ADDRESSES, 'listing'));
  }
  if (listing.publishesForSaleRecord) {
    records.push(...createForSaleRecords(listing, getListingPageUrl(context, zone.origin)));
  }
  return planManagedRecords(zone, 'listing', records);
}
