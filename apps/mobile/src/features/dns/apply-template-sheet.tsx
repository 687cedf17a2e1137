import {
  BUILT_IN_TEMPLATES,
  type DomainService,
} from '@domain-manager/core/dns/built-in-templates';
import { formatRecordCount } from '@domain-manager/core/dns/describe-records';
import { applyTemplateParamsSchema } from '@domain-manager/core/dns/dns-template-schema';
import { planTemplate } from '@domain-manager/core/dns/dns-templates';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import {
  DOMAIN_QUERY_KEYS,
  TEMPLATES_QUERY_KEY,
  useDnsTemplates,
  type DomainZone,
} from './dns-queries';
import { ZonePlanPreview } from './record-preview';
import { TemplateFields } from './template-fields';

const SHEET_LABELS = {
  any: { title: 'Use a template', submit: 'Apply template', success: 'Template applied' },
  website: { title: 'Connect a website', submit: 'Connect website', success: 'Website connected' },
  mail: { title: 'Connect e-mail', submit: 'Connect e-mail', success: 'E-mail settings saved' },
};

interface ApplyTemplateSheetProps {
  zone: DomainZone;
  /** Offers only the built-in templates that set up this service. */
  service?: DomainService;
  /** Shown below the templates until one is chosen. */
  alternatives?: ReactNode;
  onClose: () => void;
}

export function ApplyTemplateSheet({
  zone,
  service,
  alternatives,
  onClose,
}: ApplyTemplateSheetProps): ReactNode {
  const labels = SHEET_LABELS[service ?? 'any'];
  const [isDeleting, setIsDeleting] = useState(false);
  const { templates } = useDnsTemplates();
  const applyTemplate = useApiMutation({
    mutationFn: (body: { templateId: string; parameter?: string }) =>
      api.post('/v1/domains/{name}/zone/template', {
        params: { path: { name: zone.origin } },
        body,
      }),
    invalidates: DOMAIN_QUERY_KEYS,
    successMessage: labels.success,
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
  const plan = isComplete ? planTemplate(zone, template, parameter) : undefined;
  // With `service`, records are shown only when existing ones are affected.
  const hidesRecords = service && plan?.ok && plan.removed.length === 0;
  return (
    <FormSheet
      // A choice alone is not worth a question on closing; typed text is.
      form={{ ...form, isDirty: parameter !== '' }}
      title={labels.title}
      submitLabel={labels.submit}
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
      <TemplateFields form={form} service={service} />
      {!template && alternatives}
      {service && template?.targetSuffixes && (
        <Notice
          message={`Also add this name in your ${template.name} account. It can take an hour to start working.`}
        />
      )}
      {plan && !hidesRecords && <ZonePlanPreview plan={plan} />}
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
