import {
  saleDefaultsSchema,
  type SaleDefaults,
} from '@domain-manager/core/listings/listing-schemas';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { ButtonRow } from '@/ui/button-row';
import { Chip } from '@/ui/chip';
import { CURRENCY_OPTIONS } from '@/ui/currency-options';
import { Field } from '@/ui/field';
import {
  FormError,
  FormMoneyField,
  FormRadioList,
  FormSelect,
  FormTextField,
  SubmitButton,
} from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Divider, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { UnsavedChangesGuard } from '@/ui/unsaved-changes-guard';
import { LandingPreview } from './landing-preview';
import { METHOD_OPTIONS, THEME_OPTIONS } from './listing-options';
import { SALE_DEFAULTS_QUERY_KEY, useSaleDefaultsQuery } from './listing-queries';
import { PriceRow } from './sale-terms-fields';

function SaleDefaultsForm({ defaults }: { defaults: SaleDefaults }): ReactNode {
  const saveDefaults = useApiMutation({
    mutationFn: (body: SaleDefaults) => api.put('/v1/sale-defaults', { body }),
    invalidates: [SALE_DEFAULTS_QUERY_KEY],
    successMessage: 'Sale defaults saved',
  });
  const form = useSchemaForm({
    schema: saleDefaultsSchema,
    defaultValues: defaults,
    onSubmit: (body) => saveDefaults.mutateAsync(body),
  });

  return (
    <>
      <Section title="New listings" description="Existing listings keep their own terms." gap={16}>
        <FormRadioList
          form={form}
          name="method"
          label="Sale method"
          options={METHOD_OPTIONS}
          requiresNetwork
        />
        <PriceRow
          priceField={
            <FormMoneyField
              form={form}
              name="minOfferMinor"
              label="Minimum offer (optional)"
              currency={form.values.currency}
              fill
              requiresNetwork
            />
          }
          currencyField={
            <FormSelect
              form={form}
              name="currency"
              label="Currency"
              options={CURRENCY_OPTIONS}
              requiresNetwork
            />
          }
        />
      </Section>
      <Divider />
      <Section
        title="Sale page"
        description="Applies to every listing that has no theme or headline of its own."
        gap={16}
      >
        <FormTextField
          form={form}
          name="headline"
          label="Headline (optional)"
          placeholder="A name for your next project."
          requiresNetwork
        />
        <Field label="Theme">
          <Row wrap>
            {THEME_OPTIONS.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                selected={form.values.theme === value}
                requiresNetwork
                onPress={() => form.api.setFieldValue('theme', value)}
              />
            ))}
          </Row>
        </Field>
        <LandingPreview defaults={form.values} />
      </Section>
      <FormError form={form} />
      <ButtonRow>
        <SubmitButton form={form} label="Save defaults" disabled={!form.isDirty} />
      </ButtonRow>
      <UnsavedChangesGuard enabled={form.isDirty} />
    </>
  );
}

export function SaleDefaultsScreen(): ReactNode {
  return (
    <Screen title="Sale defaults" backHref="/sell">
      <QueryBoundary query={useSaleDefaultsQuery()}>
        {(defaults) => <SaleDefaultsForm key={JSON.stringify(defaults)} defaults={defaults} />}
      </QueryBoundary>
    </Screen>
  );
}
