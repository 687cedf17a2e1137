import type { DomainService } from '@domain-manager/core/dns/built-in-templates';
import { formatRecordCount } from '@domain-manager/core/dns/describe-records';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/query/query-boundary';
import { FormRadioList, FormSelect, FormTextField } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';
import { useDnsTemplates } from './dns-queries';

const CHOICE_LABELS: Record<DomainService, string> = {
  website: 'Where is your website?',
  mail: 'Who provides your mailbox?',
};

export function TemplateFields({
  form,
  service,
}: {
  form: SchemaForm<{ templateId: string; parameter: string }>;
  service?: DomainService;
}): ReactNode {
  const { templates, query } = useDnsTemplates();
  const selectedTemplate = templates.find(({ id }) => id === form.values.templateId);
  const options = templates
    .filter((template) => !service || template.service === service)
    .map(({ id, name, description, records }) => ({
      value: id,
      label: name,
      description: description ?? `Your template with ${formatRecordCount(records.length)}.`,
    }));
  // The list collapses after a choice, which leaves room for the preview.
  const TemplateChoice = selectedTemplate ? FormSelect : FormRadioList;
  return (
    <>
      <ErrorBanner query={query} />
      <TemplateChoice
        form={form}
        name="templateId"
        label={service ? CHOICE_LABELS[service] : 'Template'}
        options={options}
      />
      {selectedTemplate?.parameter && (
        <FormTextField
          form={form}
          name="parameter"
          {...selectedTemplate.parameter}
          {...VERBATIM_INPUT_PROPS}
        />
      )}
    </>
  );
}
