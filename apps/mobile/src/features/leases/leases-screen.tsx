import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { AmountRow } from '@/features/sales/amount-row';
import { PagedList } from '@/query/paged-list';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { useLeasesQuery } from './lease-queries';
import { describeLeaseProgress, LeaseStatusBadge } from './lease-status';

export function LeasesScreen(): ReactNode {
  const query = useLeasesQuery();
  return (
    <Screen title="Leases" backHref="/account" scroll={false}>
      <PagedList
        query={query}
        renderItem={(lease) => (
          <AmountRow
            name={lease.name}
            subtitle={`${lease.role === 'buyer' ? 'Buying' : 'Selling'} · ${describeLeaseProgress(lease)}`}
            amount={formatAskingPrice(lease.priceMinor, lease.currency)}
            detail={<LeaseStatusBadge lease={lease} />}
            href={`/leases/${lease.id}`}
          />
        )}
        emptyState={
          <EmptyState
            icon={CalendarClock}
            title="No leases"
            message="Names that you buy or sell in monthly payments appear here."
          >
            <Button label="Browse the marketplace" onPress={() => router.push('/marketplace')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
