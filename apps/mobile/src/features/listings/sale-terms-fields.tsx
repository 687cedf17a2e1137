import { formatAskingPrice, type ListingTerms } from '@domain-manager/core/listings/listing';
import {
  calculateFirstInstallment,
  MAX_LEASE_MONTH_COUNT,
  MIN_LEASE_MONTH_COUNT,
} from '@domain-manager/core/sales/lease-schedule';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CURRENCY_OPTIONS } from '@/ui/currency-options';
import { FormMoneyField, FormRadioList, FormSelect } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { AdaptiveRow } from '@/ui/layout';
import { createStyles } from '@/ui/theme';
import { METHOD_OPTIONS } from './listing-options';
import type { ListingParams } from './listing-queries';

export type ListingFormValues = ListingParams &
  Pick<ListingTerms, 'priceMinor' | 'minOfferMinor' | 'leaseMonthCount'>;

const LEASE_MONTH_OPTIONS = Array.from(
  { length: MAX_LEASE_MONTH_COUNT - MIN_LEASE_MONTH_COUNT + 1 },
  (_, index) => {
    const value = MIN_LEASE_MONTH_COUNT + index;
    return { value, label: `${value} months` };
  },
);

interface PriceRowProps {
  priceField: ReactNode;
  currencyField: ReactNode;
}

export function PriceRow({ priceField, currencyField }: PriceRowProps): ReactNode {
  const styles = useStyles();
  return (
    <AdaptiveRow gap={12} align="flex-start">
      {priceField}
      <View style={styles.currency}>{currencyField}</View>
    </AdaptiveRow>
  );
}

interface SaleTermsFieldsProps {
  form: SchemaForm<ListingFormValues>;
  priceHint?: string;
}

export function SaleTermsFields({ form, priceHint }: SaleTermsFieldsProps): ReactNode {
  const { method, currency, priceMinor, leaseMonthCount } = form.values;
  const takesOnlyOffers = method === 'make_offer';
  return (
    <>
      <FormRadioList form={form} name="method" label="Sale method" options={METHOD_OPTIONS} />
      <PriceRow
        priceField={
          <FormMoneyField
            form={form}
            name="priceMinor"
            label={takesOnlyOffers ? 'Asking price (optional)' : 'Price'}
            hint={priceHint}
            currency={currency}
            fill
          />
        }
        currencyField={
          <FormSelect form={form} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
        }
      />
      {method === 'lease_to_own' && (
        <FormSelect
          form={form}
          name="leaseMonthCount"
          label="Lease length"
          hint={
            priceMinor
              ? `${formatAskingPrice(calculateFirstInstallment(priceMinor, leaseMonthCount), currency)} a month`
              : undefined
          }
          options={LEASE_MONTH_OPTIONS}
        />
      )}
      <FormMoneyField
        form={form}
        name="minOfferMinor"
        label="Minimum offer (optional)"
        hint={
          takesOnlyOffers ? 'Lower offers do not reach you.' : 'Set one to take offers as well.'
        }
        currency={currency}
      />
    </>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  currency: hasLargeText ? { flex: 1 } : { width: 104 },
}));
