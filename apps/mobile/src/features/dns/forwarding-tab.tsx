import { isAddressRecord } from '@domain-manager/core/dns/dns-record';
import { MANAGED_RECORD_HINTS } from '@domain-manager/core/dns/find-record-conflict';
import { FORWARDING_TYPE_LABELS } from '@domain-manager/core/dns/forwarding';
import { forwardingParamsSchema } from '@domain-manager/core/dns/forwarding-schema';
import { selectReplacedWebRecords } from '@domain-manager/core/dns/web-records';
import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { api } from '@/api/client';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { SCROLLER_TAB_INDEX } from '@/ui/focus-management';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { FormScrollView } from '@/ui/form-scroll-view';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { UnsavedChangesGuard } from '@/ui/unsaved-changes-guard';
import { DOMAIN_QUERY_KEYS, useZoneQuery, type DomainZone } from './dns-queries';
import { ForwardingFields, getForwardingFormValues } from './forwarding-fields';
import { RecordPreview } from './record-preview';
import { ZoneNotice } from './zone-notice';

function ForwardingForm({ zone }: { zone: DomainZone }): ReactNode {
  const { forwarding } = zone;
  const showsSalePage = zone.records.some(
    (record) => record.managedBy === 'listing' && isAddressRecord(record),
  );
  const saveForwarding = useApiMutation({
    mutationFn: (body: z.output<typeof forwardingParamsSchema>) =>
      api.patch('/v1/domains/{name}', { params: { path: { name: zone.origin } }, body }),
    invalidates: DOMAIN_QUERY_KEYS,
    successMessage: (_domain, { forwardingUrl }) =>
      forwardingUrl ? 'Forwarding saved' : 'Forwarding turned off',
  });
  const form = useSchemaForm({
    schema: forwardingParamsSchema,
    defaultValues: getForwardingFormValues(forwarding),
    onSubmit: (body) => saveForwarding.mutateAsync(body),
  });

  return (
    <>
      {!forwarding && (
        <Text color="secondary">Send visitors of this name to another web address.</Text>
      )}
      {forwarding && zone.isServed && (
        <Notice
          tone="success"
          title="Forwarding is on"
          message={`Visitors go to ${forwarding.url}`}
        />
      )}
      {showsSalePage && (
        <Notice title="This name shows its sale page" message={MANAGED_RECORD_HINTS.listing} />
      )}
      <ForwardingFields form={form} />
      <RecordPreview verb="Replaces" records={selectReplacedWebRecords(zone.records)} />
      <FormError form={form} />
      <Column gap={8}>
        <ButtonRow>
          <SubmitButton
            form={form}
            label={forwarding ? 'Save changes' : 'Turn on forwarding'}
            disabled={forwarding !== null && !form.isDirty}
          />
          {forwarding && (
            <Button
              variant="danger"
              label="Turn off forwarding"
              requiresNetwork
              disabled={saveForwarding.isPending}
              onPress={() => saveForwarding.mutate({ forwardingUrl: null })}
            />
          )}
        </ButtonRow>
      </Column>
      <UnsavedChangesGuard enabled={form.isDirty} />
    </>
  );
}

/** The part of the forwarding settings that the replica's row holds. */
function StoredForwarding({
  domain: { forwardingUrl, forwardingType },
}: {
  domain: DomainRow;
}): ReactNode {
  if (forwardingUrl === null) return <KeyValueRow label="Forwarding" value="Off" />;
  return (
    <>
      <KeyValueRow label="Forward to" value={forwardingUrl} />
      {forwardingType && (
        <KeyValueRow label="Type" value={FORWARDING_TYPE_LABELS[forwardingType]} />
      )}
    </>
  );
}

export function ForwardingTab({ domain }: { domain: DomainRow }): ReactNode {
  const query = useZoneQuery(domain.name);
  return (
    <FormScrollView tabIndex={SCROLLER_TAB_INDEX}>
      <Column padding={16} gap={16}>
        <QueryBoundary query={query} offlineState={<StoredForwarding domain={domain} />}>
          {(zone) => (
            <>
              <ZoneNotice
                zone={zone}
                consequence="Forwarding has no effect until the domain uses our nameservers."
              />
              {zone.readOnlyReason === null && (
                <ForwardingForm key={JSON.stringify([zone.origin, zone.forwarding])} zone={zone} />
              )}
            </>
          )}
        </QueryBoundary>
      </Column>
    </FormScrollView>
  );
}
