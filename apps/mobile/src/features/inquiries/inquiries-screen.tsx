import {
  INQUIRY_STATUS_LABELS,
  INQUIRY_STATUSES,
} from '@domain-manager/core/inquiries/inquiry-status';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { PagedList } from '@/query/paged-list';
import { Button } from '@/ui/button';
import { Chip, ChipBar } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Toolbar } from '@/ui/toolbar';
import { useInquiriesQuery, usePrefetchedThreads } from './inquiry-queries';
import { InquiryRow } from './inquiry-row';
import { useUnreadInquiryCount } from './use-unread-inquiry-count';

export function InquiriesScreen(): ReactNode {
  const params = useLocalSearchParams<{ status?: string; name?: string }>();
  const status = INQUIRY_STATUSES.find((value) => value === params.status);
  const name = params.name || undefined;
  const query = useInquiriesQuery({ status, name });
  const unreadCount = useUnreadInquiryCount();
  usePrefetchedThreads(query.data?.items);

  return (
    <Screen
      title="Inquiries"
      subtitle={unreadCount > 0 ? `${formatCount(unreadCount)} unread` : undefined}
      scroll={false}
      toolbar={
        <Toolbar>
          <ChipBar>
            {name && (
              <Chip
                selected
                label={toDisplayName(name)}
                accessibilityLabel={`Remove the filter ${toDisplayName(name)}`}
                trailingIcon={X}
                onPress={() => router.setParams({ name: undefined })}
              />
            )}
            {[undefined, ...INQUIRY_STATUSES].map((value) => (
              <Chip
                key={value ?? 'all'}
                label={value ? INQUIRY_STATUS_LABELS[value] : 'All'}
                selected={value === status}
                onPress={() => router.setParams({ status: value })}
              />
            ))}
          </ChipBar>
        </Toolbar>
      }
    >
      <PagedList
        query={query}
        renderItem={(inquiry) => <InquiryRow inquiry={inquiry} />}
        emptyState={
          status || name ? (
            <EmptyState icon={Inbox} title="No inquiries match">
              <Button
                label="Show all"
                onPress={() => router.setParams({ status: undefined, name: undefined })}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon={Inbox}
              title="No inquiries yet"
              message="Offers and messages about the names you list for sale arrive here."
            >
              <Button
                variant="primary"
                label="Sell a name"
                onPress={() => router.navigate('/sell')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
