import type { PostalAddress } from '@domain-manager/core/contacts/contact';
import type { DeepKeys } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { FormSelect, FormTextField } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { AdaptiveRow } from '@/ui/layout';
import { COUNTRY_OPTIONS } from './country-options';

export const EMPTY_ADDRESS: PostalAddress = {
  line1: '',
  line2: null,
  city: '',
  region: null,
  postalCode: null,
  countryCode: '',
};

interface AddressFieldsProps<Values> {
  form: SchemaForm<Values>;
  /** The path of a `PostalAddress` in the form's values. */
  name: DeepKeys<Values>;
}

export function AddressFields<Values>({ form, name }: AddressFieldsProps<Values>): ReactNode {
  const getPath = (key: keyof PostalAddress): DeepKeys<Values> =>
    `${name}.${key}` as DeepKeys<Values>;
  return (
    <>
      <FormSelect
        form={form}
        name={getPath('countryCode')}
        label="Country"
        placeholder="Choose a country"
        options={COUNTRY_OPTIONS}
      />
      <FormTextField
        form={form}
        name={getPath('line1')}
        label="Street address"
        autoComplete="address-line1"
      />
      <FormTextField
        form={form}
        name={getPath('line2')}
        label="Flat, suite or floor (optional)"
        autoComplete="address-line2"
      />
      <FormTextField
        form={form}
        name={getPath('city')}
        label="City"
        textContentType="addressCity"
      />
      <AdaptiveRow align="flex-start" gap={12}>
        <FormTextField
          fill
          form={form}
          name={getPath('region')}
          label="State or region"
          textContentType="addressState"
        />
        <FormTextField
          fill
          form={form}
          name={getPath('postalCode')}
          label="Postal code"
          autoComplete="postal-code"
          autoCapitalize="characters"
        />
      </AdaptiveRow>
    </>
  );
}
