import { toDisplayName } from '@domain-manager/core/names/display-name';
import { addMinutes } from 'date-fns';
import type { ChangeScope, DomainChange } from '../domains/changes/domain-action';
import { createNotifications } from '../notifications/create-notifications';
import type { ListingFields, StoredListing } from './listing';
import { listingSettings } from './settings';

function isManualEdit({ actor, jobId }: ChangeScope): boolean {
  return actor === 'user' && jobId === null;
}

/**
 * Returns when a listing can next be bought. A price with a warning is held unless the seller typed
 * it for this one name. The seller ends a hold by correcting the price; an API token cannot.
 */
export function getPurchasableAt(
  scope: ChangeScope,
  previous: StoredListing,
  listing: ListingFields,
  warning: string | undefined,
): Date | null {
  const { context, actor } = scope;
  if (warning && !isManualEdit(scope)) {
    return addMinutes(context.clock.now(), context.getSettings(listingSettings).PRICE_HOLD_MINUTES);
  }
  const isCorrection = isManualEdit(scope)
    ? listing.priceMinor !== previous.priceMinor
    : actor === 'user' && (listing.priceMinor ?? 0) > 2 * (previous.priceMinor ?? 0);
  return isCorrection ? null : previous.purchasableAt;
}

export async function notifyOfPriceHolds(
  scope: ChangeScope,
  changes: DomainChange[],
): Promise<void> {
  const heldChanges = isManualEdit(scope) ? [] : changes.filter(({ warning }) => warning);
  if (heldChanges.length === 0) return;
  const { context, transaction, userId } = scope;
  const minuteCount = context.getSettings(listingSettings).PRICE_HOLD_MINUTES;
  await createNotifications(
    context,
    transaction,
    heldChanges.map(({ domain, warning }) => ({
      userId,
      // The seller cannot mute this category, and the price may come from a stolen token.
      category: 'security',
      title: `Check the price of ${toDisplayName(domain.name)}`,
      body: `${warning}. Nobody can buy it for ${minuteCount} minutes, so you can correct a mistake.`,
      link: `/domains/${domain.name}?tab=sale`,
      domainName: domain.name,
      digest: { title: `{count} low prices are on hold for ${minuteCount} minutes`, link: '/sell' },
    })),
  );
}
