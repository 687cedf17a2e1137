import type { RenewalDecision } from '@domain-manager/core/reports/suggest-renewal';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ActionForm } from '@/features/bulk/action-form';
import { defineBulkAction, type BulkActionFormProps } from '@/features/bulk/bulk-action';
import { FormRadioList } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';

export interface DecisionParams {
  decision?: RenewalDecision;
  renewNames?: string[];
  dropNames?: string[];
}

const schema = z.object({ decision: z.enum(['renew', 'drop']) });

const OPTIONS = [
  {
    value: 'renew',
    label: 'Renew',
    description:
      'Auto-renew goes on. We charge your default card once a name is within 30 days of expiry.',
  },
  {
    value: 'drop',
    label: 'Drop',
    description: 'Auto-renew goes off. A name stays yours until it expires.',
  },
] as const;

function DecisionForm({ initialParams, onSubmit }: BulkActionFormProps<DecisionParams>): ReactNode {
  const form = useSchemaForm({
    schema,
    defaultValues: { decision: initialParams?.decision ?? 'renew' },
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <FormRadioList
        form={form}
        name="decision"
        label="At the next expiry"
        options={[...OPTIONS]}
      />
    </ActionForm>
  );
}

export const decisionBulkAction = defineBulkAction<DecisionParams>({
  name: 'decide_renewal',
  category: 'Settings',
  icon: Scale,
  title: 'Renew or drop',
  description: 'Decide, and take names off the queue in Insights',
  Form: DecisionForm,
  describeParams: (params) =>
    OPTIONS.filter(({ value }) => params.decision === value || params[`${value}Names`]?.length)
      .map(({ label, description }) => `${label}: ${description}`)
      .join(' '),
});
