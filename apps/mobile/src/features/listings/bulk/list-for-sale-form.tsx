import { DEFAULT_LEASE_MONTH_COUNT } from '@domain-manager/core/listings/listing';
import {
  listingParamsSchema,
  INITIAL_SALE_DEFAULTS,
} from '@domain-manager/core/listings/listing-schemas';
import type { ReactNode } from 'react';
import { ActionForm } from '@/features/bulk/action-form';
import type { BulkActionFormProps } from '@/features/bulk/bulk-action';
import { FormCheckbox } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { FOR_SALE_RECORD_FIELD } from '../listing-options';
import { useSaleDefaultsQuery, type ListingParams } from '../listing-queries';
import { SaleTermsFields, type ListingFormValues } from '../sale-terms-fields';

export function ListForSaleForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<ListingParams>): ReactNode {
  // An untouched form adopts the seller's defaults when they have loaded.
  const defaults = useSaleDefaultsQuery().data ?? INITIAL_SALE_DEFAULTS;
  const { method, currency, minOfferMinor } = initialParams ?? defaults;
  const defaultValues: ListingFormValues = {
    method,
    currency,
    priceMinor: initialParams?.priceMinor ?? null,
    minOfferMinor: minOfferMinor ?? null,
    leaseMonthCount: initialParams?.leaseMonthCount ?? DEFAULT_LEASE_MONTH_COUNT,
    showsLandingPage: !initialParams || Boolean(initialParams.showsLandingPage),
    publishesForSaleRecord: !initialParams || Boolean(initialParams.publishesForSaleRecord),
  };
  const form = useSchemaForm({
    schema: listingParamsSchema,
    defaultValues,
    // A blank or unticked field leaves that setting of an existing listing as it is.
    toInput: (values) => ({
      ...values,
      priceMinor: values.priceMinor ?? undefined,
      minOfferMinor: values.minOfferMinor ?? undefined,
      leaseMonthCount: values.method === 'lease_to_own' ? values.leaseMonthCount : undefined,
      showsLandingPage: values.showsLandingPage ? 'unless_in_use' : undefined,
      publishesForSaleRecord: values.publishesForSaleRecord || undefined,
    }),
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <SaleTermsFields form={form} priceHint="Leave blank to keep each name’s price." />
      <FormCheckbox
        form={form}
        name="showsLandingPage"
        label="Show the sale page at each name"
        description="Names with a website, mail or other nameservers are listed without this."
      />
      <FormCheckbox form={form} name="publishesForSaleRecord" {...FOR_SALE_RECORD_FIELD} />
    </ActionForm>
  );
}
