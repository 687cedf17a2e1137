import { dsRecordSchema } from '@domain-manager/core/dns/ds-record-schema';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { AdaptiveRow } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';
import { DOMAIN_QUERY_KEYS } from './dns-queries';
import { parseIntegerText } from './record-form';

export type DsRecord = z.output<typeof dsRecordSchema>;

interface DsRecordSheetProps {
  name: string;
  records: DsRecord[];
  /** The record to edit. Without it, the sheet adds one. */
  record?: DsRecord;
  onClose: () => void;
}

export function DsRecordSheet({ name, records, record, onClose }: DsRecordSheetProps): ReactNode {
  const [isDeleting, setIsDeleting] = useState(false);
  const otherRecords = records.filter(({ digest }) => digest !== record?.digest);
  const saveRecords = useApiMutation({
    mutationFn: (newRecords: DsRecord[]) =>
      api.put('/v1/domains/{name}/ds-records', {
        params: { path: { name } },
        body: { records: newRecords },
      }),
    invalidates: DOMAIN_QUERY_KEYS,
    successMessage: 'DS records saved',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: dsRecordSchema,
    defaultValues: {
      keyTag: String(record?.keyTag ?? ''),
      algorithm: String(record?.algorithm ?? 13),
      digestType: String(record?.digestType ?? 2),
      digest: record?.digest ?? '',
    },
    toInput: ({ keyTag, algorithm, digestType, digest }) => ({
      keyTag: parseIntegerText(keyTag),
      algorithm: parseIntegerText(algorithm),
      digestType: parseIntegerText(digestType),
      digest,
    }),
    onSubmit: (newRecord) => saveRecords.mutateAsync([...otherRecords, newRecord]),
  });

  return (
    <FormSheet
      form={form}
      title={record ? 'Edit DS record' : 'Add DS record'}
      onClose={onClose}
      footer={
        record && (
          <Button
            variant="danger"
            label="Delete DS record"
            requiresNetwork
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <Notice
        tone="warning"
        message="Copy these values exactly from your DNS provider. A wrong value takes the website and mail offline."
      />
      <AdaptiveRow gap={12} align="flex-start">
        <FormTextField form={form} name="keyTag" label="Key tag" inputMode="numeric" fill />
        <FormTextField form={form} name="algorithm" label="Algorithm" inputMode="numeric" fill />
        <FormTextField form={form} name="digestType" label="Digest type" inputMode="numeric" fill />
      </AdaptiveRow>
      <FormTextField
        form={form}
        name="digest"
        label="Digest"
        multiline
        monospace
        {...VERBATIM_INPUT_PROPS}
      />
      {isDeleting && (
        <ConfirmDialog
          title="Delete this DS record?"
          message={
            otherRecords.length === 0
              ? 'This turns DNSSEC off. Wait two days before you change the nameservers or stop signing the zone.'
              : undefined
          }
          confirmLabel="Delete"
          destructive
          loading={saveRecords.isPending}
          onConfirm={() => saveRecords.mutate(otherRecords)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
