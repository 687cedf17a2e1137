import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { SecretValue } from '@/features/proof/secret-value';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { formatDate } from '@/ui/format-date';
import { AdaptiveRow, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';

const QUERY_KEY = ['calendar-feed'];

const SUBSCRIPTION_STEPS = {
  'Google Calendar': 'On the website: Other calendars, then From URL',
  'Apple Calendar': 'Calendars, then Add Subscription Calendar',
  Outlook: 'Add calendar, then Subscribe from web',
};

export function CalendarFeedScreen(): ReactNode {
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => api.get('/v1/calendar-feed', { signal }),
  });
  return (
    <Screen title="Calendar feed" backHref="/account">
      <Text color="secondary">
        See the expiry dates of all your names in your own calendar. It updates when you add or
        renew a name.
      </Text>
      <QueryBoundary
        query={query}
        skeleton={<Skeleton rowCount={2} />}
        offlineState="Your link loads when you are connected again."
      >
        {({ createdAt }) => <LinkSection createdAt={createdAt} />}
      </QueryBoundary>
      <Section title="Where to paste the link">
        <Card divided>
          {Object.entries(SUBSCRIPTION_STEPS).map(([title, subtitle]) => (
            <ListRow key={title} title={title} subtitle={subtitle} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

function LinkSection({ createdAt }: { createdAt: string | null }): ReactNode {
  const [pendingAction, setPendingAction] = useState<'replace' | 'revoke'>();
  const closeDialog = (): void => setPendingAction(undefined);
  const createLink = useApiMutation({
    mutationFn: () => api.post('/v1/calendar-feed'),
    invalidates: [QUERY_KEY],
    onSuccess: closeDialog,
  });
  const revokeLink = useApiMutation({
    mutationFn: () => api.delete('/v1/calendar-feed'),
    invalidates: [QUERY_KEY],
    successMessage: 'Calendar feed turned off',
    onSuccess: closeDialog,
  });

  if (createdAt === null) {
    return (
      <Section
        title="Your private link"
        description="Anyone who has the link can see your names and their expiry dates. You can turn it off at any time."
      >
        <Row>
          <Button
            variant="primary"
            label="Create link"
            requiresNetwork
            loading={createLink.isPending}
            onPress={() => createLink.mutate()}
          />
        </Row>
      </Section>
    );
  }

  const isRevoking = pendingAction === 'revoke';
  const mutation = isRevoking ? revokeLink : createLink;
  return (
    <Section
      title="Your private link"
      description={
        createLink.data
          ? 'Copy it now and keep it to yourself. It is shown only once.'
          : `On since ${formatDate(createdAt)}. If you lost or shared the link, replace it.`
      }
    >
      {createLink.data && <SecretValue name="calendar link" value={createLink.data.url} />}
      <AdaptiveRow>
        <Button label="Replace link" requiresNetwork onPress={() => setPendingAction('replace')} />
        <Button
          variant="danger"
          label="Turn off"
          requiresNetwork
          onPress={() => setPendingAction('revoke')}
        />
      </AdaptiveRow>
      {pendingAction && (
        <ConfirmDialog
          title={isRevoking ? 'Turn off the calendar feed?' : 'Replace the link?'}
          message="Calendars that use the current link stop updating."
          confirmLabel={isRevoking ? 'Turn off feed' : 'Replace'}
          destructive={isRevoking}
          loading={mutation.isPending}
          onConfirm={() => mutation.mutate()}
          onClose={closeDialog}
        />
      )}
    </Section>
  );
}
