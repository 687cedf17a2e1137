import { formatCount } from '@domain-manager/core/text/format-count';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useContactsQuery } from '@/features/contacts/contact-queries';
import { ContactSheet } from '@/features/contacts/contact-sheet';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { DomainName } from '@/ui/domain-name';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { describePush, getPushBadge, type DomainPush } from './describe-push';

const SUCCESS_MESSAGES = {
  accept: 'Added to your domains',
  decline: 'Move declined',
  cancel: 'Move cancelled',
};

/** Moving 10,000 names with their DNS records takes longer than the default timeout. */
const ANSWER_TIMEOUT_MS = 60_000;

export function PushSheet({ push, onClose }: { push: DomainPush; onClose: () => void }): ReactNode {
  const params = { path: { id: push.id } };
  const namesQuery = useQuery({
    queryKey: ['transfers', 'pushes', push.id],
    queryFn: ({ signal }) => api.get('/v1/domain-pushes/{id}/names', { params, signal }),
  });
  const needsContact = useContactsQuery().data?.length === 0;
  const [isAddingContact, setIsAddingContact] = useState(false);
  const answerPush = useApiMutation({
    mutationFn: (answer: keyof typeof SUCCESS_MESSAGES) =>
      api.post(`/v1/domain-pushes/{id}/${answer}`, { params, timeoutMs: ANSWER_TIMEOUT_MS }),
    invalidates: [['transfers'], ['domains']],
    successMessage: (_, answer) => SUCCESS_MESSAGES[answer],
    onSuccess: onClose,
  });
  const nameCount = formatCount(push.domainCount, 'name');

  const footer =
    push.direction === 'out' ? (
      <Button
        variant="danger"
        label="Cancel move"
        requiresNetwork
        loading={answerPush.isPending}
        onPress={() => answerPush.mutate('cancel')}
      />
    ) : (
      <>
        <Text variant="caption" color="secondary" align="center">
          Accepting is free. Auto-renew will be on and charge your default card.
        </Text>
        <Button
          variant="primary"
          label={needsContact ? 'Add owner details' : `Accept ${nameCount}`}
          requiresNetwork
          loading={answerPush.isPending}
          disabled={!namesQuery.data}
          onPress={() => (needsContact ? setIsAddingContact(true) : answerPush.mutate('accept'))}
        />
        <Button
          label="Decline"
          requiresNetwork
          disabled={answerPush.isPending}
          onPress={() => answerPush.mutate('decline')}
        />
      </>
    );

  const { label, tone } = getPushBadge(push);
  return (
    <Sheet
      title={`Move of ${nameCount}`}
      scroll={false}
      onClose={onClose}
      footer={push.status === 'pending' && footer}
    >
      <Column padding={16}>
        <Notice tone={tone} title={label} message={describePush(push)} />
      </Column>
      <QueryBoundary inset query={namesQuery}>
        {({ names }) => (
          <VirtualList
            data={names}
            renderItem={({ item }) => (
              <ListRow bordered title={<DomainName showPunycode name={item} />} />
            )}
          />
        )}
      </QueryBoundary>
      {isAddingContact && <ContactSheet onClose={() => setIsAddingContact(false)} />}
    </Sheet>
  );
}
