import { formatRecordCount } from '@domain-manager/core/dns/describe-records';
import { applyTemplateParamsSchema } from '@domain-manager/core/dns/dns-template-schema';
import { BUILT_IN_TEMPLATES, planTemplate } from '@domain-manager/core/dns/dns-templates';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import {
  DOMAIN_QUERY_KEYS,
  TEMPLATES_QUERY_KEY,
  useDnsTemplates,
  type DomainZone,
} from './dns-queries';
import { ZonePlanPreview } from './record-preview';
import { TemplateFields } from './template-fields';

export function ApplyTemplateSheet({
  zone,
  onClose,
}: {
  zone: DomainZone;
  onClose: () => void;
}): ReactNode {
  const [isDeleting, setIsDeleting] = useState(false);
  const { templates } = useDnsTemplates();
  const applyTemplate = useApiMutation({
    mutationFn: (body: { templateId: string; parameter?: string }) =>
      api.post('/v1/domains/{name}/zone/template', {
        params: { path: { name: zone.origin } },
        body,
      }),
    invalidates: DOMAIN_QUERY_KEYS,
    successMessage: 'Template applied',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: applyTemplateParamsSchema,
    defaultValues: { templateId: '', parameter: '' },
    onSubmit: (body) => applyTemplate.mutateAsync(body),
  });
  const deleteTemplate = useApiMutation({
    mutationFn: (id: string) => api.delete('/v1/dns-templates/{id}', { params: { path: { id } } }),
    invalidates: [TEMPLATES_QUERY_KEY],
    successMessage: 'Template deleted',
    onSuccess() {
      setIsDeleting(false);
      form.api.reset();
    },
  });

  const { templateId, parameter } = form.values;
  const template = templates.find(({ id }) => id === templateId);
  const isComplete = template && (!template.parameter || parameter.trim() !== '');
  return (
    <FormSheet
      // A choice alone is not worth a question on closing; typed text is.
      form={{ ...form, isDirty: parameter !== '' }}
      title="Use a template"
      submitLabel="Apply template"
      onClose={onClose}
      footer={
        template &&
        !BUILT_IN_TEMPLATES.includes(template) && (
          <Button
            variant="danger"
            label="Delete template"
            requiresNetwork
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <TemplateFields form={form} />
      {isComplete && <ZonePlanPreview plan={planTemplate(zone, template, parameter)} />}
      {template && isDeleting && (
        <ConfirmDialog
          title={`Delete ${template.name}?`}
          message={`The template has ${formatRecordCount(template.records.length)}. Domains that used it keep theirs.`}
          confirmLabel="Delete"
          destructive
          loading={deleteTemplate.isPending}
          onConfirm={() => deleteTemplate.mutate(template.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
