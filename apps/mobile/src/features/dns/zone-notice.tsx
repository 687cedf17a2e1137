import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Notice } from '@/ui/notice';
import { DOMAIN_QUERY_KEYS, type DomainZone } from './dns-queries';

interface ZoneNoticeProps {
  zone: DomainZone;
  /** What does not work while the nameservers point elsewhere. */
  consequence: string;
}

export function hasZoneNotice(zone: DomainZone): boolean {
  return zone.readOnlyReason !== null || zone.isTransferringIn || !zone.isServed;
}

/** Explains why the zone cannot be edited or has no effect. */
export function ZoneNotice({ zone, consequence }: ZoneNoticeProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const switchNameservers = useApiMutation({
    mutationFn: () =>
      api.patch('/v1/domains/{name}', {
        params: { path: { name: zone.origin } },
        body: { nameservers: zone.ourNameservers },
      }),
    invalidates: DOMAIN_QUERY_KEYS,
    successMessage: 'Nameservers changed',
    onSuccess: () => setIsConfirming(false),
  });

  if (zone.readOnlyReason !== null) return <Notice message={zone.readOnlyReason} />;
  if (zone.isTransferringIn) {
    return (
      <Notice message="You can prepare this now. It takes effect once the transfer is complete and the domain uses our nameservers." />
    );
  }
  if (zone.isServed) return null;
  return (
    <Notice tone="warning" title="The nameservers point elsewhere" message={consequence}>
      <ButtonRow>
        <Button label="Use our nameservers" requiresNetwork onPress={() => setIsConfirming(true)} />
      </ButtonRow>
      {isConfirming && (
        <ConfirmDialog
          title="Use our nameservers?"
          message="Only the records in the DNS tab will apply. If a website or mail is set up at your current provider, add or import its records first."
          confirmLabel="Change nameservers"
          loading={switchNameservers.isPending}
          onConfirm={() => switchNameservers.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}
