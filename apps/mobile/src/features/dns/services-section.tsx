import type { DomainService } from '@domain-manager/core/dns/built-in-templates';
import { isAddressRecord, isNullMx } from '@domain-manager/core/dns/dns-record';
import { findServiceProvider } from '@domain-manager/core/dns/find-service-provider';
import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { summarizeNameservers } from '@domain-manager/core/names/nameservers';
import { useState, type ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { ApplyTemplateSheet } from './apply-template-sheet';
import { useZoneQuery, type DomainZone } from './dns-queries';
import { VerificationCodeSheet } from './verification-code-sheet';

type OpenTab = (tab: 'dns' | 'forwarding' | 'sale') => void;

const SERVICE_LABELS: Record<DomainService, string> = { website: 'Website', mail: 'E-mail' };

const MANAGED_WEBSITES = {
  forwarding: { description: 'Forwarded', tab: 'forwarding' },
  listing: { description: 'Sale page', tab: 'sale' },
} as const;

function ServiceRow({
  zone,
  service,
  onOpenTab,
}: {
  zone: DomainZone;
  service: DomainService;
  onOpenTab: OpenTab;
}): ReactNode {
  const [isConnecting, setIsConnecting] = useState(false);
  const label = SERVICE_LABELS[service];
  const manager = zone.records.find(
    (record) => record.managedBy && isAddressRecord(record),
  )?.managedBy;
  const managedWebsite = service === 'website' && manager ? MANAGED_WEBSITES[manager] : undefined;
  const provider = managedWebsite?.description ?? findServiceProvider(zone.records, service);
  const isTurnedOff = service === 'mail' && zone.records.some(isNullMx);
  const verb = provider ? 'Change' : 'Connect';

  function openTab(tab: 'dns' | 'forwarding'): void {
    setIsConnecting(false);
    onOpenTab(tab);
  }

  return (
    <KeyValueRow label={label} value={provider ?? (isTurnedOff ? 'Off' : 'None')}>
      <Button
        variant="link"
        label={verb}
        accessibilityLabel={`${verb} the ${label.toLowerCase()}`}
        requiresNetwork
        disabled={zone.readOnlyReason !== null}
        onPress={() => (managedWebsite ? onOpenTab(managedWebsite.tab) : setIsConnecting(true))}
      />
      {isConnecting && (
        <ApplyTemplateSheet
          zone={zone}
          service={service}
          onClose={() => setIsConnecting(false)}
          alternatives={
            <Card divided>
              {service === 'website' && (
                <ListRow
                  title="Send visitors to another address"
                  subtitle="Such as your profile or shop on another site."
                  onPress={() => openTab('forwarding')}
                />
              )}
              <ListRow
                title="My provider is not listed"
                subtitle="Enter the DNS records from its instructions."
                onPress={() => openTab('dns')}
              />
            </Card>
          }
        />
      )}
    </KeyValueRow>
  );
}

/** The Overview section that describes and changes the zone without DNS terms. */
export function ServicesSection({
  row,
  onOpenTab,
}: {
  row: DomainRow;
  onOpenTab: OpenTab;
}): ReactNode {
  const query = useZoneQuery(row.name);
  const [isAddingCode, setIsAddingCode] = useState(false);
  return (
    <Section title="Website and e-mail" gap={0}>
      <QueryBoundary
        query={query}
        skeleton={<Skeleton rowCount={2} />}
        offlineState="These settings load when you are connected again."
      >
        {(zone) =>
          zone.isServed ? (
            <>
              <ServiceRow zone={zone} service="website" onOpenTab={onOpenTab} />
              <ServiceRow zone={zone} service="mail" onOpenTab={onOpenTab} />
              <Row>
                <Button
                  variant="link"
                  label="Add a provider's verification code"
                  requiresNetwork
                  disabled={zone.readOnlyReason !== null}
                  onPress={() => setIsAddingCode(true)}
                />
              </Row>
            </>
          ) : (
            <Text variant="base" color="secondary">
              {zone.readOnlyReason ??
                `You change these at the company that runs this name's nameservers${row.nameservers.length > 0 ? `: ${summarizeNameservers(row.nameservers)}` : ''}.`}
            </Text>
          )
        }
      </QueryBoundary>
      {isAddingCode && (
        <VerificationCodeSheet name={row.name} onClose={() => setIsAddingCode(false)} />
      )}
    </Section>
  );
}
