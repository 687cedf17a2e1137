import { describeNames } from '@domain-manager/core/orders/describe-names';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { PagedList } from '@/query/paged-list';
import { usePagedQuery } from '@/query/use-paged-query';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { TransferRow } from '../transfer-row';
import { describePush, getPushBadge } from './describe-push';
import { PushSheet } from './push-sheet';

export function PushList(): ReactNode {
  const query = usePagedQuery({
    queryKey: ['transfers', 'pushes'],
    fetchPage: (cursor, signal) =>
      api.get('/v1/domain-pushes', { params: { query: { cursor } }, signal }),
  });
  const [openedId, setOpenedId] = useState<string>();
  const openedPush = query.data?.items.find(({ id }) => id === openedId);
  return (
    <>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={Users}
            title="No moves yet"
            message="To give a name to someone with an account here, open it and choose Move to another account. To receive names, confirm your e-mail address."
          />
        }
        renderItem={(push) => (
          <TransferRow
            direction={push.direction}
            title={
              <Text weight="medium">{describeNames(push.firstDomainName, push.domainCount)}</Text>
            }
            badge={getPushBadge(push)}
            description={describePush(push)}
            onPress={() => setOpenedId(push.id)}
          />
        )}
      />
      {openedPush && <PushSheet push={openedPush} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}
