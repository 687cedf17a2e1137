import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useIsOffline } from '@/query/connectivity';
import { QueryBoundary } from '@/query/query-boundary';
import { DomainName } from '@/ui/domain-name';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Toolbar } from '@/ui/toolbar';
import { useThreadQuery, type InquiryThread } from './inquiry-queries';
import { InquiryStatusBadge } from './inquiry-status-badge';
import { ReplyComposer } from './reply-composer';
import { ThreadBody } from './thread-body';
import { ThreadMenu } from './thread-menu';

function describeListing({
  priceMinor,
  minOfferMinor,
  currency,
}: InquiryThread['listing']): string {
  const asking =
    priceMinor === null ? 'No asking price' : `Asking ${formatAskingPrice(priceMinor, currency)}`;
  return minOfferMinor === null
    ? asking
    : `${asking} · min. ${formatAskingPrice(minOfferMinor, currency)}`;
}

/** A failure only leaves the inquiry unread, so it shows no error. */
function useMarkAsRead(thread: InquiryThread | undefined): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { mutate: markAsRead } = useMutation({
    mutationFn: (id: string) => api.post('/v1/inquiries/{id}/read', { params: { path: { id } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['inquiries'] }),
  });
  useEffect(() => {
    if (thread?.unread && isFocused && !isOffline) markAsRead(thread.id);
  }, [thread, isFocused, isOffline, markAsRead]);
}

export function InquiryThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useThreadQuery(id);
  const thread = query.data;
  useMarkAsRead(thread);
  // With large text the summary scrolls with the messages, which a toolbar would leave no room for.
  const { hasLargeText } = useTheme();
  const summary = thread && (
    <Row wrap justify="space-between" gap={4}>
      <Text variant="base" color="secondary" selectable>
        {thread.buyerEmail}
      </Text>
      <Text variant="base" color="secondary">
        {describeListing(thread.listing)}
      </Text>
    </Row>
  );

  return (
    <Screen
      title={thread ? toDisplayName(thread.name) : 'Inquiry'}
      titleContent={
        thread && <DomainName role="heading" aria-level={1} variant="heading" name={thread.name} />
      }
      backHref="/inquiries"
      scroll={false}
      width="wide"
      actions={
        thread && (
          <>
            <InquiryStatusBadge status={thread.status} />
            <ThreadMenu thread={thread} />
          </>
        )
      }
      toolbar={thread && !hasLargeText && <Toolbar header={summary} />}
      footer={thread && <ReplyComposer inquiryId={id} />}
    >
      <QueryBoundary inset query={query}>
        {(data) => <ThreadBody thread={data} header={hasLargeText && summary} />}
      </QueryBoundary>
    </Screen>
  );
}
