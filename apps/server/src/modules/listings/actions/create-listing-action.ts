import { describeListingTerms } from '@domain-manager/core/listings/listing';
import type { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import { createUpsertCall, getHostedRecordTypes } from '../../dns/hosted-zones';
import {
  CHANGED_SINCE,
  type ChangeScope,
  type DomainAction,
  type DomainChange,
} from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
import {
  getOwnershipRestriction,
  getRegistrarRestriction,
  type Refusal,
} from '../../domains/restrictions';
import { getExternalListingRestriction } from '../../external-domains/sale-restrictions';
import { DELISTED_FIELDS, LISTING_FIELD_NAMES, type ListingFields } from '../listing';
import { planListingRecords } from '../plan-listing-records';
import { getPurchasableAt, notifyOfPriceHolds } from '../price-holds';
import { writeListings, type ListingWrite } from '../write-listings';
import { loadListingState, type ListingState } from './listing-state';
import { planListingChange, type ListingValue } from './plan-listing-change';

/** Returns the next state of a domain's listing, or why it cannot change. */
type ListingUpdater = (listing: ListingFields, domain: Domain) => ListingFields | Refusal;

interface ListingActionDefinition<Params> {
  name: string;
  paramsSchema: z.ZodType<Params>;
  changesOnlyPrices?: boolean;
  /** Runs once per batch. */
  createUpdater(
    params: Params,
    scope: ChangeScope,
    domains: Domain[],
  ): ListingUpdater | Promise<ListingUpdater>;
}

export function getListingRestriction(domain: Domain, context: Context): Refusal | undefined {
  if (domain.registrar !== null) return getExternalListingRestriction(context, domain);
  return getRegistrarRestriction(domain, ['active']) ?? getOwnershipRestriction(domain);
}

/** Derives the write from the state that the change was planned against. */
function createWrite(
  { domain, after }: DomainChange<ListingValue>,
  state: ListingState,
): ListingWrite {
  const previous = state.getListing(domain);
  const listing = { ...previous, ...after };
  const zone = state.getZone(domain);
  const change = planListingRecords(state.context, zone, listing, after.ownRecords);
  if (!change.ok) throw new Error(`The planned records of ${domain.name} fail with ${change.code}`);
  return { domain, zone, change, previous, listing };
}

export function createListingAction<Params>({
  name,
  paramsSchema,
  changesOnlyPrices = false,
  createUpdater,
}: ListingActionDefinition<Params>): DomainAction<
  Params,
  ListingValue,
  ListingState & { updateListing: ListingUpdater }
> {
  return {
    name,
    title: 'Listing',
    paramsSchema,
    apiTokenScope: 'listings',
    getRestriction: getListingRestriction,
    loadState: async (scope, domains, params) => ({
      ...(await loadListingState(scope, domains, changesOnlyPrices)),
      updateListing: await createUpdater(params, scope, domains),
    }),
    planChange(domain, _params, state) {
      const result = state.updateListing(state.getListing(domain), domain);
      return 'code' in result
        ? { outcome: 'refused', ...result }
        : planListingChange(state, domain, result);
    },
    planRevert(domain, { before, after }, state) {
      const listing = state.getListing(domain);
      const isChanged = LISTING_FIELD_NAMES.some(
        (field) => field in after && after[field] !== listing[field],
      );
      if (isChanged) return CHANGED_SINCE;
      const restoredListing = { ...listing, ...before, ...(!before.active && DELISTED_FIELDS) };
      return planListingChange(state, domain, restoredListing, before.ownRecords);
    },
    createRegistryCall: (change, state) =>
      getHostedRecordTypes(state.context, change.domain) &&
      createUpsertCall(state.context, createWrite(change, state)),
    async applyChanges(scope, changes, state) {
      const writes = changes.map((change) => {
        const write = createWrite(change, state);
        write.listing.purchasableAt = getPurchasableAt(
          scope,
          write.previous,
          write.listing,
          change.warning,
        );
        return write;
      });
      await writeListings(scope, writes);
      await notifyOfPriceHolds(scope, changes);
    },
    describeValue: (value) => (value.active ? describeListingTerms(value) : 'Not for sale'),
  };
}
