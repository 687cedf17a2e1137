import { findPriceWarning } from '@domain-manager/core/listings/price-rules';
import type { Money } from '@domain-manager/core/money/currency';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { useSaveListing, type Listing, type ListingParams } from './listing-queries';

interface ListingSubmissionOptions {
  name: string;
  listing: Listing | null;
  cost: Money | null;
  onSaved: () => void;
}

/** Saves a listing. A single edit takes effect at once, so a price that looks mistyped is confirmed first. */
export function useListingSubmission({ name, listing, cost, onSaved }: ListingSubmissionOptions): {
  submitListing: (params: ListingParams) => Promise<unknown>;
  confirmDialog: ReactNode;
} {
  const saveListing = useSaveListing(name, onSaved);
  const [unconfirmed, setUnconfirmed] = useState<{ params: ListingParams; warning: string }>();
  return {
    async submitListing(params) {
      const warning = findPriceWarning(listing, params, cost);
      if (warning) setUnconfirmed({ params, warning });
      else await saveListing.mutateAsync(params);
    },
    confirmDialog: unconfirmed && (
      <ConfirmDialog
        title="Is this price right?"
        message={`${unconfirmed.warning}. It applies as soon as you save.`}
        confirmLabel="Save this price"
        loading={saveListing.isPending}
        onConfirm={() => saveListing.mutate(unconfirmed.params)}
        onClose={() => setUnconfirmed(undefined)}
      />
    ),
  };
}
