import { describeRecord } from '@domain-manager/core/dns/describe-records';
import type { DnsRecord } from '@domain-manager/core/dns/dns-record';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Text } from '@/ui/text';
import { DOMAIN_QUERY_KEYS } from './dns-queries';
import { RecordFields } from './record-fields';
import { getRecordFormValues, parseRecordForm, recordFormSchema } from './record-form';

interface RecordSheetProps {
  name: string;
  /** The record to edit. Without it, the sheet adds one. */
  record?: DnsRecord & { id: string };
  onClose: () => void;
}

export function RecordSheet({ name, record, onClose }: RecordSheetProps): ReactNode {
  const [isDeleting, setIsDeleting] = useState(false);
  const saveRecord = useApiMutation({
    mutationFn: (body: DnsRecord) =>
      record
        ? api.put('/v1/domains/{name}/dns-records/{id}', {
            params: { path: { name, id: record.id } },
            body,
          })
        : api.post('/v1/domains/{name}/dns-records', { params: { path: { name } }, body }),
    invalidates: DOMAIN_QUERY_KEYS,
    successMessage: 'Record saved',
    onSuccess: onClose,
  });
  const deleteRecord = useApiMutation({
    mutationFn: (id: string) =>
      api.delete('/v1/domains/{name}/dns-records/{id}', { params: { path: { name, id } } }),
    invalidates: DOMAIN_QUERY_KEYS,
    successMessage: 'Record deleted',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: recordFormSchema.transform((values, context) => parseRecordForm(values, context, name)),
    defaultValues: getRecordFormValues(record),
    onSubmit: (body) => saveRecord.mutateAsync(body),
  });

  return (
    <FormSheet
      form={form}
      title={record ? 'Edit record' : 'Add record'}
      onClose={onClose}
      footer={
        record && (
          <Button
            variant="danger"
            label="Delete record"
            requiresNetwork
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <RecordFields form={form} />
      {record && isDeleting && (
        <ConfirmDialog
          title="Delete this record?"
          confirmLabel="Delete"
          destructive
          loading={deleteRecord.isPending}
          onConfirm={() => deleteRecord.mutate(record.id)}
          onClose={() => setIsDeleting(false)}
        >
          <Text variant="mono" color="secondary" numberOfLines={4}>
            {describeRecord(record)}
          </Text>
        </ConfirmDialog>
      )}
    </FormSheet>
  );
}
