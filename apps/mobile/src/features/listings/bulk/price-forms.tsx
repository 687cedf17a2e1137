import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import {
  adjustPriceParamsSchema,
  setPriceParamsSchema,
} from '@domain-manager/core/listings/listing-schemas';
import {
  adjustPrice,
  PRICE_ROUNDINGS,
  type PriceRounding,
} from '@domain-manager/core/listings/price-rules';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { ActionForm } from '@/features/bulk/action-form';
import type { BulkActionFormProps } from '@/features/bulk/bulk-action';
import { CURRENCY_OPTIONS } from '@/ui/currency-options';
import { FormMoneyField, FormRadioList, FormSelect, FormTextField } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { useSaleDefaultsQuery } from '../listing-queries';
import { PriceRow } from '../sale-terms-fields';

const EXAMPLE_PRICE_MINOR = 248_000;

export const ROUNDING_LABELS: Record<PriceRounding, string> = {
  nearest_1: 'To a whole number',
  nearest_10: 'To the nearest 10',
  nearest_100: 'To the nearest 100',
  ending_99: 'To end in 99',
};

const ROUNDING_OPTIONS = PRICE_ROUNDINGS.map((value) => ({ value, label: ROUNDING_LABELS[value] }));

// A phone's decimal keypad has no minus key.
const SIGN_OPTIONS = [
  { value: 1, label: 'Raise prices' },
  { value: -1, label: 'Lower prices' },
];

function parsePercent({ sign, percent }: { sign: number; percent: string }): number {
  const [, digits = ''] = /^\s*(\d+(?:[.,]\d{1,2})?)\s*%?\s*$/.exec(percent) ?? [];
  return sign * Number(digits.replace(',', '.'));
}

export function SetPriceForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<z.output<typeof setPriceParamsSchema>>): ReactNode {
  const defaultCurrency = useSaleDefaultsQuery().data?.currency ?? DEFAULT_CURRENCY;
  const form = useSchemaForm({
    schema: setPriceParamsSchema,
    defaultValues: {
      priceMinor: initialParams?.priceMinor ?? null,
      currency: initialParams?.currency ?? defaultCurrency,
    },
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <PriceRow
        priceField={
          <FormMoneyField
            form={form}
            name="priceMinor"
            label="Price"
            currency={form.values.currency}
            fill
          />
        }
        currencyField={
          <FormSelect form={form} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
        }
      />
    </ActionForm>
  );
}

export function AdjustPriceForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<z.output<typeof adjustPriceParamsSchema>>): ReactNode {
  const form = useSchemaForm({
    schema: adjustPriceParamsSchema,
    defaultValues: {
      sign: Math.sign(initialParams?.percent ?? 1),
      percent: initialParams ? String(Math.abs(initialParams.percent)) : '',
      rounding: initialParams?.rounding ?? 'nearest_1',
    },
    toInput: (values) => ({ percent: parsePercent(values), rounding: values.rounding }),
    onSubmit,
  });
  const percent = parsePercent(form.values);
  const [exampleBefore, exampleAfter] = [
    EXAMPLE_PRICE_MINOR,
    adjustPrice(EXAMPLE_PRICE_MINOR, percent, form.values.rounding),
  ].map((amountMinor) => formatAskingPrice(amountMinor, DEFAULT_CURRENCY));
  return (
    <ActionForm form={form}>
      <FormRadioList form={form} name="sign" label="Direction" hideLabel options={SIGN_OPTIONS} />
      <FormTextField form={form} name="percent" label="Percentage" suffix="%" inputMode="decimal" />
      <FormSelect
        form={form}
        name="rounding"
        label="Rounding"
        hint={percent === 0 ? undefined : `For example, ${exampleBefore} becomes ${exampleAfter}.`}
        options={ROUNDING_OPTIONS}
      />
    </ActionForm>
  );
}
