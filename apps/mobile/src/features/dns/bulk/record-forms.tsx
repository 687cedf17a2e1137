import type { DnsRecord } from '@domain-manager/core/dns/dns-record';
import {
  addDnsRecordParamsSchema,
  deleteDnsRecordParamsSchema,
  replaceDnsRecordParamsSchema,
} from '@domain-manager/core/dns/dns-record-schema';
import { getTxtVersionTag } from '@domain-manager/core/dns/plan-zone-change';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { ActionForm } from '@/features/bulk/action-form';
import type { BulkActionFormProps } from '@/features/bulk/bulk-action';
import { FormSelect, FormTextField } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';
import { HOST_FIELD, RECORD_TYPE_OPTIONS, RecordFields } from '../record-fields';
import { getRecordFormValues, parseRecordForm, recordFormSchema } from '../record-form';

const paramsFormSchema = recordFormSchema.transform(
  (values, context): z.input<typeof replaceDnsRecordParamsSchema> => {
    const record = parseRecordForm(values, context);
    const valuePrefix = values.valuePrefix || (getTxtVersionTag(record.value) ?? '');
    return { record, valuePrefix: record.type === 'TXT' ? valuePrefix : '' };
  },
);

export function AddRecordForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<{ record: DnsRecord }>): ReactNode {
  const form = useSchemaForm({
    schema: paramsFormSchema.pipe(addDnsRecordParamsSchema),
    defaultValues: getRecordFormValues(initialParams?.record),
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <RecordFields form={form} />
    </ActionForm>
  );
}

export function ReplaceRecordForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<z.output<typeof replaceDnsRecordParamsSchema>>): ReactNode {
  const form = useSchemaForm({
    schema: paramsFormSchema.pipe(replaceDnsRecordParamsSchema),
    defaultValues: {
      ...getRecordFormValues(initialParams?.record),
      valuePrefix: initialParams?.valuePrefix ?? '',
    },
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <RecordFields form={form} />
      {form.values.type === 'TXT' ? (
        <FormTextField
          form={form}
          name="valuePrefix"
          label="Replace text that starts with"
          placeholder={getTxtVersionTag(form.values.content) ?? undefined}
          hint="Other TXT records, such as verification codes, are kept."
          monospace
          {...VERBATIM_INPUT_PROPS}
        />
      ) : (
        <Notice message={`This becomes the only ${form.values.type} record on that host.`} />
      )}
    </ActionForm>
  );
}

export function DeleteRecordForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<z.output<typeof deleteDnsRecordParamsSchema>>): ReactNode {
  const form = useSchemaForm({
    schema: deleteDnsRecordParamsSchema,
    defaultValues: initialParams ?? { type: 'A', host: '', valuePrefix: '' },
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <FormSelect form={form} name="type" label="Type" options={RECORD_TYPE_OPTIONS} />
      <FormTextField form={form} name="host" {...HOST_FIELD} />
      <FormTextField
        form={form}
        name="valuePrefix"
        label="Only values that start with (optional)"
        hint={`Leave blank to delete every ${form.values.type} record on that host.`}
        monospace
        {...VERBATIM_INPUT_PROPS}
      />
    </ActionForm>
  );
}
