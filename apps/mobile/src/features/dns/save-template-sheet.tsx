import { templateNameSchema } from '@domain-manager/core/dns/dns-template-schema';
import { createTemplateRecords } from '@domain-manager/core/dns/dns-templates';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { TEMPLATES_QUERY_KEY, type DomainZone } from './dns-queries';
import { RecordPreview } from './record-preview';

const formSchema = z.object({ name: templateNameSchema });

export function SaveTemplateSheet({
  zone,
  onClose,
}: {
  zone: DomainZone;
  onClose: () => void;
}): ReactNode {
  const saveTemplate = useApiMutation({
    mutationFn: (name: string) =>
      api.post('/v1/dns-templates', { body: { name, domainName: zone.origin } }),
    invalidates: [TEMPLATES_QUERY_KEY],
    successMessage: 'Template saved',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => saveTemplate.mutateAsync(name),
  });
  return (
    <FormSheet form={form} title="Save as template" onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label="Template name"
        hint="Apply it to one domain, or to many with Bulk update."
      />
      <RecordPreview verb="Saves" records={createTemplateRecords(zone)} />
    </FormSheet>
  );
}
