import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import type { ReactNode } from 'react';
import { CURRENCY_OPTIONS } from '@/ui/currency-options';
import { FormMoneyField, FormSelect, FormTextField } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';

export interface CostValues {
  acquisitionPriceMinor: number | null;
  acquisitionCurrency: string;
  acquiredOn: string;
  externalRenewalsMinor: number | null;
  renewalPriceMinor: number | null;
}

export function CostFields({
  form,
  showsRenewalPrice,
}: {
  form: SchemaForm<CostValues>;
  showsRenewalPrice: boolean;
}): ReactNode {
  const currency = form.values.acquisitionCurrency;
  return (
    <>
      <FormMoneyField
        form={form}
        name="acquisitionPriceMinor"
        label="Purchase price"
        currency={currency}
      />
      <FormSelect
        form={form}
        name="acquisitionCurrency"
        label="Currency"
        options={CURRENCY_OPTIONS}
      />
      <FormTextField
        form={form}
        name="acquiredOn"
        label="Purchase date"
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
      />
      <FormMoneyField
        form={form}
        name="externalRenewalsMinor"
        label="Renewals paid elsewhere"
        hint="The total so far. We add the renewals that you pay here."
        currency={currency}
      />
      {showsRenewalPrice && (
        <FormMoneyField
          form={form}
          name="renewalPriceMinor"
          label="Renewal price per year"
          hint="Only for a name at another registrar. Without one, we estimate with our price."
          currency={DEFAULT_CURRENCY}
        />
      )}
    </>
  );
}
