import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import { getExpiryColor } from '@/features/domains/describe-domain';
import { RenewButton } from '@/features/renewals/renew-button';
import { isRegisteredHere } from '@/features/renewals/renewal-queries';
import { RenewalStatus } from '@/features/renewals/renewal-status';
import { formatDate, formatRelativeDays } from '@/ui/format-date';
import { KeyValueRow } from '@/ui/key-value-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SettingSwitchRow } from './setting-switch-row';
import type { DomainViewProps } from './use-domain-detail';

export function RegistrationSection({ row, domain }: DomainViewProps): ReactNode {
  const expiryColor = getExpiryColor(row);
  return (
    <Section
      title="Registration"
      gap={0}
      action={
        isRegisteredHere(row) && (
          <RenewButton
            variant="link"
            label={row.status === 'redemption' ? 'Restore now' : 'Renew now'}
            selection={{ names: [row.name] }}
          />
        )
      }
    >
      <KeyValueRow
        label={row.status === 'expired' || row.status === 'redemption' ? 'Expired' : 'Expires'}
        value={row.expiresAt === null ? 'Unknown' : formatDate(row.expiresAt)}
        color={expiryColor}
      >
        {row.expiresAt !== null && (
          <Text color={expiryColor ?? 'secondary'}>{formatRelativeDays(row.expiresAt)}</Text>
        )}
      </KeyValueRow>
      {domain?.registeredAt && (
        <KeyValueRow label="Registered" value={formatDate(domain.registeredAt)} />
      )}
      {row.registrar !== null && <KeyValueRow label="Registrar" value={row.registrar} />}
      {domain?.renewalCurrency && domain.renewalPriceMinor !== null && (
        <KeyValueRow
          label="Renewal price"
          value={`${formatMoney(domain.renewalPriceMinor, domain.renewalCurrency)} a year`}
        />
      )}
      {row.status !== 'redemption' && (
        <SettingSwitchRow row={row} domain={domain} field="autoRenew" />
      )}
      {isRegisteredHere(row) && <RenewalStatus row={row} />}
    </Section>
  );
}
