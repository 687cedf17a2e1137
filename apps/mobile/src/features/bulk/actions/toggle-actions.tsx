import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormRadioList } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { ActionForm } from '../action-form';
import { defineBulkAction, type BulkActionFormProps } from '../bulk-action';

type Params = Record<string, boolean>;

const schema = z.object({ isEnabled: z.boolean() });

interface ToggleFormProps extends BulkActionFormProps<Params> {
  field: string;
  label: string;
  options: { value: boolean; label: string; description: string }[];
}

function ToggleForm({
  field,
  label,
  options,
  initialParams,
  onSubmit,
}: ToggleFormProps): ReactNode {
  const form = useSchemaForm({
    schema,
    defaultValues: { isEnabled: initialParams?.[field] ?? true },
    onSubmit: ({ isEnabled }) => onSubmit({ [field]: isEnabled }),
  });
  return (
    <ActionForm form={form}>
      <FormRadioList form={form} name="isEnabled" label={label} options={options} />
    </ActionForm>
  );
}

const AUTO_RENEW_OPTIONS = [
  { value: true, label: 'On', description: 'We charge your default card 30 days before expiry.' },
  { value: false, label: 'Off', description: 'The names expire unless you renew them yourself.' },
];

const LOCK_OPTIONS = [
  {
    value: true,
    label: 'Locked',
    description: 'Nobody can transfer the names to another registrar.',
  },
  {
    value: false,
    label: 'Unlocked',
    description: 'Choose this only for names that you are moving away.',
  },
];

export const toggleBulkActions = [
  defineBulkAction<Params>({
    name: 'set_auto_renew',
    category: 'Settings',
    icon: RefreshCw,
    title: 'Set auto-renew',
    description: 'Keep names, or let them expire',
    Form: (props) => (
      <ToggleForm {...props} field="autoRenew" label="Auto-renew" options={AUTO_RENEW_OPTIONS} />
    ),
    describeParams: ({ autoRenew }) => `Auto-renew ${autoRenew ? 'on' : 'off'}`,
  }),
  defineBulkAction<Params>({
    name: 'set_lock',
    category: 'Settings',
    icon: Lock,
    title: 'Set registrar lock',
    description: 'Block or allow transfers away',
    Form: (props) => (
      <ToggleForm {...props} field="locked" label="Registrar lock" options={LOCK_OPTIONS} />
    ),
    describeParams: ({ locked }) => (locked ? 'Locked' : 'Unlocked'),
  }),
];
