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
import { ItemActionBar, SelectButton } from '@/features/item-actions/item-action-bar';
import { SelectableRow } from '@/features/item-actions/selectable-row';
import { useItemSelection } from '@/features/item-actions/use-item-selection';
import { PagedList } from '@/query/paged-list';
import { Button } from '@/ui/button';
import { Chip, ChipBar } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Toolbar } from '@/ui/toolbar';
import { INQUIRY_ITEM_TYPE } from './inquiry-actions';
import {
  fetchInquiries,
  useInquiriesQuery,
  usePrefetchedThreads,
  type InquirySummary,
} from './inquiry-queries';
import { InquiryRow } from './inquiry-row';
import { useUnreadInquiryCount } from './use-unread-inquiry-count';

export function InquiriesScreen(): ReactNode {
  const params = useLocalSearchParams<{ status?: string; name?: string }>();
  const status = INQUIRY_STATUSES.find((value) => value === params.status);
  const name = params.name || undefined;
  const query = useInquiriesQuery({ status, name });
  const unreadCount = useUnreadInquiryCount();
  // Without `loadedItems`, an answer refers to the offer that was selected, not to a later one.
  const selection = useItemSelection<InquirySummary>({ filterKey: `${status} ${name}` });
  const totalCount = query.data?.totalCount ?? 0;
  const hasNoInquiries = query.data?.totalCount === 0 && !status && !name;
  usePrefetchedThreads(query.data?.items);

  return (
    <Screen
      title="Inquiries"
      subtitle={unreadCount > 0 ? `${formatCount(unreadCount)} unread` : undefined}
      scroll={false}
      actions={(totalCount > 1 || selection.isActive) && <SelectButton selection={selection} />}
      footer={
        selection.isActive && (
          <ItemActionBar
            type={INQUIRY_ITEM_TYPE}
            selection={selection}
            totalCount={totalCount}
            fetchPage={(page) => fetchInquiries({ status, name, ...page })}
          />
        )
      }
      toolbar={
        !hasNoInquiries && (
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
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(inquiry) => (
          <SelectableRow
            label={`${toDisplayName(inquiry.name)} from ${inquiry.buyerEmail}`}
            isSelected={selection.isSelected(inquiry)}
            onToggle={() => selection.toggleItem(inquiry)}
          >
            <InquiryRow
              inquiry={inquiry}
              onPress={() =>
                selection.isActive
                  ? selection.toggleItem(inquiry)
                  : router.push(`/inquiries/${inquiry.id}`)
              }
            />
          </SelectableRow>
        )}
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
