import {
  DNS_RECORD_TYPES,
  hasPriority,
  type DnsRecordType,
} from '@domain-manager/core/dns/dns-record';
import type { ReactNode } from 'react';
import { FormSelect, FormTextField } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Row } from '@/ui/layout';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';
import type { RecordFormValues } from './record-form';

const TYPE_TEXTS: Record<DnsRecordType, { purpose: string; label: string; placeholder: string }> = {
  A: {
    purpose: 'Points to a server’s IPv4 address',
    label: 'IPv4 address',
    placeholder: '192.0.2.1',
  },
  AAAA: {
    purpose: 'Points to a server’s IPv6 address',
    label: 'IPv6 address',
    placeholder: '2001:db8::1',
  },
  CNAME: { purpose: 'Points to another name', label: 'Target', placeholder: 'sites.example.com' },
  MX: {
    purpose: 'Says where mail is delivered',
    label: 'Mail server',
    placeholder: 'mail.example.com',
  },
  TXT: {
    purpose: 'Holds text, such as a verification code',
    label: 'Text',
    placeholder: 'v=spf1 mx -all',
  },
  NS: {
    purpose: 'Hands a subdomain to other nameservers',
    label: 'Nameserver',
    placeholder: 'ns1.example.com',
  },
  SRV: {
    purpose: 'Locates a service, such as chat or calls',
    label: 'Target',
    placeholder: 'sip.example.com',
  },
  CAA: {
    purpose: 'Limits who may issue certificates',
    label: 'Value',
    placeholder: 'letsencrypt.org',
  },
};

export const RECORD_TYPE_OPTIONS = DNS_RECORD_TYPES.map((type) => ({
  value: type,
  label: type,
  description: TYPE_TEXTS[type].purpose,
}));

export const HOST_FIELD = {
  ...VERBATIM_INPUT_PROPS,
  label: 'Host',
  placeholder: '@',
  hint: 'Such as www or mail. Use @ for the domain itself.',
} as const;

const NUMBER_FIELD = { inputMode: 'numeric', fill: true } as const;

export function RecordFields({ form }: { form: SchemaForm<RecordFormValues> }): ReactNode {
  const { type } = form.values;
  const { purpose, label, placeholder } = TYPE_TEXTS[type];
  return (
    <>
      <FormSelect
        form={form}
        name="type"
        label="Type"
        hint={purpose}
        options={RECORD_TYPE_OPTIONS}
      />
      <FormTextField
        form={form}
        name="host"
        {...HOST_FIELD}
        {...(type === 'SRV' && { placeholder: '_sip._tcp', hint: 'The service and its protocol.' })}
      />
      {type === 'CAA' && (
        <Row gap={12} align="flex-start">
          <FormTextField
            form={form}
            name="tag"
            label="Tag"
            hint="issue, issuewild or iodef"
            fill
            {...VERBATIM_INPUT_PROPS}
          />
          <FormTextField
            form={form}
            name="flags"
            label="Flags"
            hint="Usually 0"
            {...NUMBER_FIELD}
          />
        </Row>
      )}
      <FormTextField
        form={form}
        name="content"
        label={label}
        placeholder={placeholder}
        multiline={type === 'TXT'}
        monospace
        {...VERBATIM_INPUT_PROPS}
      />
      {type === 'SRV' && (
        <Row gap={12} align="flex-start">
          <FormTextField
            form={form}
            name="port"
            label="Port"
            placeholder="5060"
            {...NUMBER_FIELD}
          />
          <FormTextField form={form} name="weight" label="Weight" {...NUMBER_FIELD} />
        </Row>
      )}
      <Row gap={12} align="flex-start">
        {hasPriority(type) && (
          <FormTextField
            form={form}
            name="priority"
            label="Priority"
            hint="Lowest is tried first"
            {...NUMBER_FIELD}
          />
        )}
        <FormTextField
          form={form}
          name="ttl"
          label="TTL"
          suffix="seconds"
          hint="How long it is cached"
          {...NUMBER_FIELD}
        />
      </Row>
    </>
  );
}
