import {
  DEFAULT_FORWARDING_TYPE,
  FORWARDING_TYPE_LABELS,
  type Forwarding,
} from '@domain-manager/core/dns/forwarding';
import { FORWARDING_TYPES, type ForwardingType } from '@domain-manager/core/domains/domain-row';
import type { ReactNode } from 'react';
import { FormCheckbox, FormRadioList, FormTextField } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';

interface ForwardingFormValues {
  forwardingUrl: string;
  forwardingType: ForwardingType;
  forwardingKeepsPath: boolean;
}

const TYPE_DESCRIPTIONS: Record<ForwardingType, string> = {
  '301': 'Browsers and search engines remember the new address.',
  '302': 'Best if you may change it later.',
  masked: 'Your domain stays in the address bar. Some sites block this.',
};

const TYPE_OPTIONS = FORWARDING_TYPES.map((value) => ({
  value,
  label: FORWARDING_TYPE_LABELS[value],
  description: TYPE_DESCRIPTIONS[value],
}));

export function getForwardingFormValues(forwarding: Forwarding | null): ForwardingFormValues {
  return {
    forwardingUrl: forwarding?.url ?? '',
    forwardingType: forwarding?.type ?? DEFAULT_FORWARDING_TYPE,
    forwardingKeepsPath: forwarding?.keepsPath ?? false,
  };
}

export function ForwardingFields({ form }: { form: SchemaForm<ForwardingFormValues> }): ReactNode {
  return (
    <>
      <FormTextField
        form={form}
        name="forwardingUrl"
        label="Forward to"
        placeholder="https://example.com"
        hint="Applies with and without www. Mail is not affected."
        inputMode="url"
        requiresNetwork
        {...VERBATIM_INPUT_PROPS}
      />
      <FormRadioList
        form={form}
        name="forwardingType"
        label="Type"
        options={TYPE_OPTIONS}
        requiresNetwork
      />
      <FormCheckbox
        form={form}
        name="forwardingKeepsPath"
        label="Keep the path"
        description="A visit to /about opens /about at the new address."
        requiresNetwork
      />
    </>
  );
}
