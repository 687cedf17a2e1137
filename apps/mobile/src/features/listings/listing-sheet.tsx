import { LANDING_THEME_LABELS } from '@domain-manager/core/listings/landing-themes';
import {
  DEFAULT_LEASE_MONTH_COUNT,
  formatAskingPrice,
} from '@domain-manager/core/listings/listing';
import { listingParamsSchema } from '@domain-manager/core/listings/listing-schemas';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { getPurchaseOptions } from '@domain-manager/core/sales/purchase-options';
import { calculateSaleProceeds } from '@domain-manager/core/sales/sale-fee';
import type { ReactNode } from 'react';
import { useTransferPrice } from '@/features/transfers/transfer-quote-queries';
import { FormCheckbox, FormMoneyField, FormSelect, FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Divider } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { FOR_SALE_RECORD_FIELD, THEME_OPTIONS } from './listing-options';
import { useSaleFeeQuery, type DomainSale } from './listing-queries';
import { SaleTermsFields, type ListingFormValues } from './sale-terms-fields';
import { useListingSubmission } from './use-listing-submission';

function getFormValues({
  listing,
  defaults,
  usesOurNameservers,
  usage,
}: DomainSale): ListingFormValues {
  if (listing?.active) return listing;
  return {
    ...defaults,
    priceMinor: null,
    leaseMonthCount: DEFAULT_LEASE_MONTH_COUNT,
    headline: null,
    theme: null,
    floorPriceMinor: null,
    autoAccept: false,
    autoCounterMinor: null,
    ...listing,
    showsLandingPage: usesOurNameservers && usage === null,
    publishesForSaleRecord: usesOurNameservers,
  };
}

function describeLandingChoice({ usesOurNameservers, isForwarded, usage }: DomainSale): string {
  if (!usesOurNameservers) return 'This works only when the domain uses our nameservers.';
  if (isForwarded) return 'Turn forwarding off first.';
  return usage === null
    ? 'Anyone who types the name sees that it is for sale.'
    : `This name is in use (${usage}). The sale page would replace its website, but not its mail.`;
}

function describeTransferPrice(priceMinor: number | null): string {
  const price = priceMinor === null ? 'the usual price' : formatMoney(priceMinor, DEFAULT_CURRENCY);
  return `When it sells, you pay ${price} to transfer it in.`;
}

interface ListingSheetProps {
  name: string;
  sale: DomainSale;
  onClose: () => void;
}

export function ListingSheet({ name, sale, onClose }: ListingSheetProps): ReactNode {
  const { listing, cost, defaults } = sale;
  const { submitListing, confirmDialog } = useListingSubmission({
    name,
    listing,
    cost,
    onSaved: onClose,
  });
  const form = useSchemaForm({
    schema: listingParamsSchema,
    defaultValues: getFormValues(sale),
    onSubmit: submitListing,
  });
  const { currency, priceMinor, floorPriceMinor, autoAccept, autoCounterMinor } = form.values;
  const { data: feePolicy } = useSaleFeeQuery();
  const transferPriceMinor = useTransferPrice(name, sale.isExternal);
  const proceedsHint =
    feePolicy && priceMinor
      ? `You receive ${formatAskingPrice(calculateSaleProceeds(priceMinor, feePolicy).netMinor, currency)} after our fee.`
      : undefined;
  const hasOfferRules = floorPriceMinor != null || autoAccept || autoCounterMinor != null;

  return (
    <FormSheet
      form={form}
      title={listing?.active ? 'Edit listing' : 'List for sale'}
      submitLabel={listing?.active ? 'Save' : 'Publish listing'}
      onClose={onClose}
    >
      <SaleTermsFields form={form} priceHint={proceedsHint} />
      {sale.isExternal && <Notice message={describeTransferPrice(transferPriceMinor)} />}
      <Divider />
      <Section title="Sale page" gap={12}>
        <FormTextField
          form={form}
          name="headline"
          label="Headline (optional)"
          placeholder={defaults.headline ?? 'What is this name good for?'}
        />
        <FormSelect
          form={form}
          name="theme"
          label="Theme"
          options={[
            { value: null, label: `Your default (${LANDING_THEME_LABELS[defaults.theme]})` },
            ...THEME_OPTIONS,
          ]}
        />
        <FormCheckbox
          form={form}
          name="showsLandingPage"
          label={`Show it at ${toDisplayName(name)}`}
          description={describeLandingChoice(sale)}
        />
        {sale.usesOurNameservers && (
          <FormCheckbox form={form} name="publishesForSaleRecord" {...FOR_SALE_RECORD_FIELD} />
        )}
      </Section>
      {(getPurchaseOptions(form.values).canOffer || hasOfferRules) && (
        <>
          <Divider />
          <Section title="Automatic replies" gap={12}>
            <FormMoneyField
              form={form}
              name="floorPriceMinor"
              label="Floor price (optional)"
              hint="The least you would take. Buyers never see it."
              currency={currency}
            />
            {hasOfferRules && (
              <>
                <FormCheckbox
                  form={form}
                  name="autoAccept"
                  label="Accept offers at or above the floor"
                />
                <FormMoneyField
                  form={form}
                  name="autoCounterMinor"
                  label="Counter lower offers with (optional)"
                  currency={currency}
                />
              </>
            )}
          </Section>
        </>
      )}
      {confirmDialog}
    </FormSheet>
  );
}
