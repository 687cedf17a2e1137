import type { ReactNode } from 'react';
import { useUpdateDomain } from '@/features/domains/domain-queries';
import { KeyValueRow } from '@/ui/key-value-row';
import { Switch } from '@/ui/switch';
import { Text } from '@/ui/text';
import type { DomainViewProps } from './use-domain-detail';

const SETTINGS = {
  autoRenew: {
    label: 'Auto-renew',
    onLabel: 'On',
    offLabel: 'Off',
    onHint: null,
    offHint: 'You will lose this name unless you renew it yourself.',
  },
  locked: {
    label: 'Registrar lock',
    onLabel: 'Locked',
    offLabel: 'Unlocked',
    onHint: 'Stops anyone moving this name to another company.',
    offHint: 'Anyone with the auth code can move this name to another registrar.',
  },
};

export function SettingSwitchRow({
  row,
  domain,
  field,
}: DomainViewProps & { field: keyof typeof SETTINGS }): ReactNode {
  const { label, onLabel, offLabel, onHint, offHint } = SETTINGS[field];
  const updateDomain = useUpdateDomain(row.name);
  const value = (updateDomain.isPending ? updateDomain.variables[field] : undefined) ?? row[field];
  const restriction = domain?.restrictions[field];
  const hint = restriction ?? (value ? onHint : offHint);
  return (
    <>
      <KeyValueRow label={label} value={value ? onLabel : offLabel}>
        <Switch
          hideLabel
          label={label}
          value={value}
          requiresNetwork
          disabled={Boolean(restriction)}
          onChange={(newValue) => {
            if (!updateDomain.isPending) updateDomain.mutate({ [field]: newValue });
          }}
        />
      </KeyValueRow>
      {hint !== null && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </>
  );
}
