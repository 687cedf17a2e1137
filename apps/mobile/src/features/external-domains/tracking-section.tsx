import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { formatDateTime } from '@/ui/format-date';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { useTrackingQuery, type Tracking } from './tracking-queries';
import { UntrackDialog } from './untrack-dialog';
import { VerifyOwnershipSheet } from './verify-ownership-sheet';

const LOOKUP_MESSAGES: Partial<Record<Tracking['lookupOutcome'], string>> = {
  not_found:
    'The registry has no record of this name. Check with its registrar that it is still yours.',
  unsupported: "The registry doesn't publish this name's details, so you see what you imported.",
  rate_limited: 'The registry asked us to wait. We will try again soon.',
  failed: "The registry didn't answer. We will try again in an hour.",
};

function TrackingState({ tracking }: { tracking: Tracking }): ReactNode {
  const { refreshedAt, ownershipVerified, saleRestriction, undeliveredSaleId } = tracking;
  const lookupMessage = LOOKUP_MESSAGES[tracking.lookupOutcome];
  return (
    <>
      {undeliveredSaleId !== null && (
        <Notice
          tone="warning"
          title="A buyer has paid"
          message="Transfer the name in to complete the sale."
          action={
            <Button label="View sale" onPress={() => router.push(`/sales/${undeliveredSaleId}`)} />
          }
        />
      )}
      <Column>
        <KeyValueRow
          label="Last refreshed"
          value={refreshedAt ? formatDateTime(refreshedAt) : 'Never'}
        />
        <KeyValueRow label="Ownership" value={ownershipVerified ? 'Verified' : 'Not verified'} />
      </Column>
      {lookupMessage !== undefined && <Notice message={lookupMessage} />}
      {ownershipVerified && saleRestriction !== null && (
        <Notice tone="warning" message={saleRestriction} />
      )}
    </>
  );
}

/** The part of the Overview that only a name at another registrar has. */
export function TrackingSection({ name }: { name: string }): ReactNode {
  const query = useTrackingQuery(name);
  const [openDialog, setOpenDialog] = useState<'verify' | 'untrack'>();
  const dialogProps = { selection: { names: [name] }, onClose: () => setOpenDialog(undefined) };
  const refreshName = useApiMutation({
    mutationFn: () =>
      api.post('/v1/domains/{name}/tracking/refresh', { params: { path: { name } } }),
    invalidates: [['domains'], ['external-domains']],
  });
  return (
    <Section
      title="Tracking"
      gap={8}
      action={
        <Button
          variant="link"
          label="Refresh"
          requiresNetwork
          loading={refreshName.isPending}
          onPress={() => refreshName.mutate()}
        />
      }
    >
      <QueryBoundary query={query}>
        {(tracking) => <TrackingState tracking={tracking} />}
      </QueryBoundary>
      <ButtonRow>
        {query.data?.ownershipVerified === false && (
          <Button
            label="Verify ownership"
            requiresNetwork
            onPress={() => setOpenDialog('verify')}
          />
        )}
        <Button label="Stop tracking" requiresNetwork onPress={() => setOpenDialog('untrack')} />
      </ButtonRow>
      {openDialog === 'verify' && <VerifyOwnershipSheet {...dialogProps} />}
      {openDialog === 'untrack' && (
        <UntrackDialog {...dialogProps} onUntracked={() => router.dismissTo('/domains')} />
      )}
    </Section>
  );
}
