import { BUILT_IN_TEMPLATES } from '@domain-manager/core/dns/built-in-templates';
import { describeRecord } from '@domain-manager/core/dns/describe-records';
import { applyTemplateParamsSchema } from '@domain-manager/core/dns/dns-template-schema';
import { DEFAULT_FORWARDING_TYPE } from '@domain-manager/core/dns/forwarding';
import { forwardingParamsSchema } from '@domain-manager/core/dns/forwarding-schema';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListX from 'lucide-react-native/icons/list-x';
import Replace from 'lucide-react-native/icons/replace';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { ActionForm } from '@/features/bulk/action-form';
import { defineBulkAction, type BulkActionFormProps } from '@/features/bulk/bulk-action';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { RadioList } from '@/ui/radio-list';
import { ForwardingFields } from '../forwarding-fields';
import { TemplateFields } from '../template-fields';
import { AddRecordForm, DeleteRecordForm, ReplaceRecordForm } from './record-forms';

const FORWARDING_STATE_OPTIONS = [
  { value: true, label: 'Turn forwarding on' },
  { value: false, label: 'Turn forwarding off' },
];

function TemplateForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<z.output<typeof applyTemplateParamsSchema>>): ReactNode {
  const form = useSchemaForm({
    schema: applyTemplateParamsSchema,
    defaultValues: { templateId: '', parameter: '', ...initialParams },
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <TemplateFields form={form} />
    </ActionForm>
  );
}

function ForwardingForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<z.output<typeof forwardingParamsSchema>>): ReactNode {
  const [isEnabled, setIsEnabled] = useState(initialParams?.forwardingUrl !== null);
  const form = useSchemaForm({
    schema: forwardingParamsSchema,
    defaultValues: {
      forwardingUrl: initialParams?.forwardingUrl ?? '',
      forwardingType: initialParams?.forwardingType ?? DEFAULT_FORWARDING_TYPE,
      forwardingKeepsPath: initialParams?.forwardingKeepsPath ?? false,
    },
    toInput: (values) => (isEnabled ? values : { forwardingUrl: null }),
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <RadioList
        label="Forwarding"
        hideLabel
        options={FORWARDING_STATE_OPTIONS}
        value={isEnabled}
        onChange={setIsEnabled}
      />
      {isEnabled && <ForwardingFields form={form} />}
    </ActionForm>
  );
}

function DnssecForm({ onSubmit }: BulkActionFormProps<{ records: [] }>): ReactNode {
  const form = useSchemaForm({
    schema: z.object({}),
    defaultValues: {},
    onSubmit: () => onSubmit({ records: [] }),
  });
  return (
    <ActionForm form={form}>
      <Notice message="This removes each name's DS records. Keep the current nameservers for two days afterwards, until cached copies have expired." />
    </ActionForm>
  );
}

const DNS_ACTION = { category: 'DNS', isMonospace: true } as const;

export const dnsBulkActions = [
  defineBulkAction({
    ...DNS_ACTION,
    name: 'add_dns_record',
    icon: ListPlus,
    title: 'Add a DNS record',
    description: 'Existing records stay',
    Form: AddRecordForm,
    describeParams: ({ record }) => describeRecord(record),
  }),
  defineBulkAction({
    ...DNS_ACTION,
    name: 'replace_dns_record',
    icon: Replace,
    title: 'Replace a DNS record',
    description: 'Swap records of the same host and type',
    Form: ReplaceRecordForm,
    describeParams: ({ record }) => describeRecord(record),
  }),
  defineBulkAction({
    ...DNS_ACTION,
    name: 'delete_dns_record',
    icon: ListX,
    title: 'Delete DNS records',
    description: 'By host and type',
    Form: DeleteRecordForm,
    describeParams: ({ type, host, valuePrefix }) =>
      `${type} ${host}${valuePrefix && ` ${valuePrefix}…`}`,
  }),
  defineBulkAction({
    ...DNS_ACTION,
    name: 'apply_dns_template',
    icon: LayoutTemplate,
    title: 'Apply a DNS template',
    description: 'Set up mail or a website in one step',
    Form: TemplateForm,
    describeParams: ({ templateId }) =>
      BUILT_IN_TEMPLATES.find(({ id }) => id === templateId)?.name ?? 'Your own template',
  }),
  defineBulkAction({
    ...DNS_ACTION,
    name: 'set_forwarding',
    icon: CornerUpRight,
    title: 'Set forwarding',
    description: 'Send visitors to another web address',
    Form: ForwardingForm,
    describeParams: ({ forwardingUrl }) => forwardingUrl ?? 'Off',
  }),
  defineBulkAction({
    category: 'DNS',
    name: 'set_ds_records',
    icon: ShieldOff,
    title: 'Turn DNSSEC off',
    description: 'Needed before signed names change nameservers',
    Form: DnssecForm,
    describeParams: () => 'No DS records',
  }),
];
